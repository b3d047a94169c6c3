import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { useDiscardConfirmation } from '@/hooks/backNavigation';
import { useSaveContact } from '@/hooks/profile';
import { explain } from '@/lib/explain';
import { formatPhone } from '@/lib/format';
import { t } from '@/lib/i18n';
import { showNotice } from '@/lib/notice';
import { type Contact, contactSchema, type Profile } from '@domain/account';

function toFormValues({ displayName, phone }: Pick<Profile, keyof Contact>): Contact {
  return { displayName: displayName ?? '', phone: formatPhone(phone ?? '') };
}

export function ContactForm({ profile }: { profile: Profile }): ReactElement {
  const saving = useSaveContact();
  const { control, formState, handleSubmit, reset } = useForm<Contact>({
    resolver: zodResolver(contactSchema),
    values: toFormValues(profile),
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardConfirmation(formState.isDirty);

  const submit = handleSubmit((contact) =>
    saving.mutate(contact, {
      onSuccess() {
        reset(toFormValues(contact), { keepDirtyValues: false });
        showNotice(t('profile.saved'));
      },
    }),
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
