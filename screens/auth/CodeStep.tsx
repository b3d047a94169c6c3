import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Greeting } from '@/components/Greeting';
import { Page } from '@/components/Page';
import { useNow } from '@/hooks/clock';
import { Failure } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';

import { Attempt } from './Attempt';
import { getSecondsUntilResend, requestCode, submitCode } from './codeRequest';

const CODE_LENGTH = 6;

const isWrongCode = (error: Error | null): boolean =>
  error instanceof Failure && error.reason === 'wrong_code';

export function CodeStep({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState('');
  const seconds = getSecondsUntilResend(email, useNow(1000));

  const check = useMutation({
    mutationFn: (digits: string) => submitCode(email, digits),
    onError(error) {
      if (isWrongCode(error)) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: check.reset,
    onSuccess() {
      setCode('');
      showNotice(t('auth.codeResent'));
    },
  });

  const hasWrongCode = isWrongCode(check.error);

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
        error={hasWrongCode ? null : (check.error ?? resend.error)}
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
        error={hasWrongCode ? t('trouble.failure.wrong_code') : undefined}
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
