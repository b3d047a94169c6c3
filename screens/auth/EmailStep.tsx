import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Greeting } from '@/components/Greeting';
import { Page } from '@/components/Page';
import { PasswordField } from '@/components/PasswordField';
import { SupportLinks } from '@/components/SupportLinks';
import { signInWithPassword } from '@/lib/api/auth';
import { t } from '@/lib/i18n';

import { Attempt } from './Attempt';
import { requestCode } from './codeRequest';

const byCode = z.object({
  email: z
    .string()
    .overwrite((text) => text.replace(/\s/g, '').toLowerCase())
    .pipe(z.email('bad_email').max(254, 'too_long')),
  password: z.string(),
});
const byPassword = byCode.extend({ password: z.string().min(1, 'required') });
type Credentials = z.infer<typeof byCode>;

export function EmailStep({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent: (email: string) => void;
}): ReactElement {
  const [withPassword, setWithPassword] = useState(false);
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: zodResolver(withPassword ? byPassword : byCode),
    defaultValues: { email, password: '' },
  });
  const attempt = useMutation({
    async mutationFn(typed: Credentials) {
      if (withPassword) return signInWithPassword(typed.email, typed.password);
      await requestCode(typed.email);
      onCodeSent(typed.email);
    },
  });
  const submit = handleSubmit((typed) => attempt.isPending || attempt.mutate(typed));

  const footer = (
    <>
      <Attempt isPending={attempt.isPending} error={attempt.error} />
      <Button
        label={t(withPassword ? 'auth.signIn' : 'auth.sendCode')}
        busy={attempt.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <Page footer={footer}>
      <Greeting
        picture="logo"
        title={t('auth.welcome')}
        message={t(withPassword ? 'auth.passwordHint' : 'auth.codeHint')}
      />
      <FormField
        autoFocus
        control={control}
        name="email"
        label={t('auth.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={withPassword ? 'next' : 'send'}
        onSubmitEditing={() => (withPassword ? setFocus('password') : submit())}
      />
      {withPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      )}
      <Button
        kind="link"
        label={t(withPassword ? 'auth.useCode' : 'auth.usePassword')}
        onPress={() => {
          attempt.reset();
          setWithPassword(!withPassword);
        }}
      />
      <SupportLinks />
    </Page>
  );
}
