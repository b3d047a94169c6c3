import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Greeting } from '@/components/Greeting';
import { Page } from '@/components/Page';
import { useNow } from '@/hooks/clock';
import { sendCode, signInWithCode } from '@/lib/api/auth';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';

import { Attempt } from './Attempt';

const CODE_LENGTH = 6;
/** Supabase sends one code a minute to an address. */
const RESEND_SECONDS = 60;

export function CodeStep({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = RESEND_SECONDS - Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  const check = useMutation({ mutationFn: (digits: string) => signInWithCode(email, digits) });
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onMutate: check.reset,
    onSuccess() {
      setSentAt(Date.now());
      setCode('');
      showNotice(t('auth.codeResent'));
    },
  });

  function enter(text: string): void {
    // A pasted code may come with spaces, or with the sentence around it.
    const digits = (/\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '')).slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) check.mutate(digits);
  }

  const footer = (
    <>
      <Attempt
        isPending={check.isPending || resend.isPending}
        error={check.error ?? resend.error}
      />
      <Button
        label={t('auth.signIn')}
        disabled={code.length < CODE_LENGTH}
        busy={check.isPending}
        onPress={() => check.mutate(code)}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <Greeting
        picture="mail"
        title={t('auth.checkMail')}
        message={t('auth.codeSentTo', { email })}
      />
      <Field
        autoFocus
        label={t('auth.code')}
        icon="keypad-outline"
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={enter}
      />
      <Button
        kind="link"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        disabled={seconds > 0}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </Page>
  );
}
