import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useProfile } from '@/hooks/profile';
import { formatPhone } from '@/lib/format';
import { saveCheckoutField, useCheckoutInput } from '@/stores/checkout';

import { type Choices, choicesSchema } from './form';

/** The checkout form, initialised from the stored input and saving each edit back to it. */
export function useCheckoutForm(): { form: UseFormReturn<Choices>; values: Choices } {
  const [restoredFields] = useState(() => useCheckoutInput.getState().editedFields);
  const initialValues: Choices = {
    phone: formatPhone(useProfile().data?.phone ?? ''),
    promoText: '',
    requestedPoints: 0,
    paymentMethod: 'cash',
    changeFrom: '',
    ...restoredFields,
  };
  const form = useForm<Choices>({
    resolver: zodResolver(choicesSchema),
    mode: 'onTouched',
    // The profile's phone may load late, and must not replace an edited field.
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });

  const { control, subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name) saveCheckoutField(name, values[name as keyof Choices]);
        },
      }),
    [subscribe],
  );

  return { form, values: { ...initialValues, ...useWatch({ control }) } };
}
