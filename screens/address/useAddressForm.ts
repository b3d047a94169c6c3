import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { saveAddress, savedAddresses } from '@/hooks/addresses';
import { useDiscardConfirmation } from '@/hooks/backNavigation';
import { chooseAddress } from '@/stores/address';
import { type Address, ADDRESS_LABELS, addressDetailsSchema, addressSchema } from '@domain/address';

import { joinLine } from './line';
import type { Picker } from './usePicker';

const doorSchema = addressDetailsSchema.extend({ label: z.enum(ADDRESS_LABELS) });
export type Door = z.infer<typeof doorSchema>;

const firstFreeLabel = (): Door['label'] =>
  savedAddresses().some(({ label }) => label === 'home') ? 'other' : 'home';

interface AddressForm {
  form: UseFormReturn<Door>;
  /** Whether the pin is inside a zone and has its street and house. */
  ready: boolean;
  saving: UseMutationResult<Address, Error, Door>;
  submit: () => void;
}

export function useAddressForm(
  { draft, words, pinCity }: Picker,
  edited?: Address,
  onDone?: () => void,
): AddressForm {
  // One id for every try, so that a save whose reply was lost is not stored twice.
  const [id] = useState(() => edited?.id ?? randomUUID());
  const form = useForm<Door>({
    resolver: zodResolver(doorSchema),
    mode: 'onChange',
    defaultValues: {
      apartment: edited?.apartment ?? '',
      entrance: edited?.entrance ?? '',
      floor: edited?.floor ?? '',
      comment: edited?.comment ?? '',
      label: edited?.label ?? firstFreeLabel(),
    },
  });

  const { pin, searching, dragging } = draft;
  const place = { id, city: pinCity, line: joinLine(words), ...pin?.point, exact: pin?.exact };
  const saving = useMutation({
    mutationFn: (door: Door) =>
      saveAddress(
        addressSchema.parse({ ...place, ...door, isDefault: edited?.isDefault ?? false }),
      ),
    onSuccess: (address) => !edited && chooseAddress(address),
  });

  useDiscardConfirmation(form.formState.isDirty && !saving.isSuccess);
  // `onDone` runs after the render that disables the confirmation.
  const handleSaved = useEffectEvent(() => onDone?.());
  useEffect(() => {
    if (saving.isSuccess) handleSaved();
  }, [saving.isSuccess]);

  return {
    form,
    ready: Boolean(pinCity && words.street.trim() && words.house.trim()) && !searching && !dragging,
    saving,
    submit: form.handleSubmit((door) => saving.mutate(door)),
  };
}
