import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { useSaveContact } from '@/hooks/profile';
import { explain } from '@/lib/explain';
import { formatPhone } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { type Contact, contactSchema, type Profile } from '@domain/account';

export function ContactForm({ profile }: { profile: Profile }): ReactElement {
  const saving = useSaveContact();
  const { control, handleSubmit } = useForm<Contact>({
    resolver: zodResolver(contactSchema),
    values: { displayName: profile.displayName ?? '', phone: formatPhone(profile.phone ?? '') },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit((contact) =>
    saving.mutate(contact, { onSuccess: () => showNotice(t('profile.saved')) }),
  );

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('profile.name')}
        icon="person-outline"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="phone"
        label={t('profile.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      {saving.error && <Callout tone="danger" text={explain(saving.error)} />}
      <Button label={t('common.save')} busy={saving.isPending} onPress={submit} />
    </>
  );
}
