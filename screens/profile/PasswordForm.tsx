import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PasswordField } from '@/components/PasswordField';
import { setPassword } from '@/lib/api/auth';
import { explain } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';

/** Supabase Auth hashes with bcrypt, which takes no more. */
const MAX_PASSWORD_BYTES = 72;

const schema = z.object({
  password: z
    .string()
    .min(8, 'short_password')
    .refine(
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      'too_long',
    ),
});

export function PasswordForm(): ReactElement {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const saving = useMutation({
    mutationFn: setPassword,
    onSuccess() {
      reset();
      showNotice(t('profile.passwordSet'));
    },
  });
  const submit = handleSubmit(({ password }) => saving.mutate(password));

  return (
    <>
      <PasswordField
        control={control}
        name="password"
        label={t('profile.newPassword')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {saving.error && <Callout tone="danger" text={explain(saving.error)} />}
      <Button
        kind="quiet"
        label={t('profile.setPassword')}
        busy={saving.isPending}
        onPress={submit}
      />
    </>
  );
}
