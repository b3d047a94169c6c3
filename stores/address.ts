import * as z from 'zod';

import { type Address, addressSchema } from '@domain/address';

import { createStored } from './stored';

export const useAddressChoice = createStored(
  'address',
  z.object({
    chosen: addressSchema.nullable(),
    /** The address that was chosen when the session expired. */
    previousId: z.string().optional(),
  }),
  { chosen: null },
);

export const useChosenAddress = (): Address | null => useAddressChoice(({ chosen }) => chosen);

export const chooseAddress = (chosen: Address | null): void =>
  useAddressChoice.setState({ chosen });

/** Keeps the choice in step with the saved addresses: edited, merged into a twin, or deleted. */
export function refreshChosenAddress(saved: Address[], keptAs: Record<string, string> = {}): void {
  const { chosen, previousId } = useAddressChoice.getState();
  const id = chosen ? (keptAs[chosen.id] ?? chosen.id) : previousId;
  const current =
    saved.find((address) => address.id === id) ?? saved.find(({ isDefault }) => isDefault) ?? null;
  if (JSON.stringify(current) !== JSON.stringify(chosen)) chooseAddress(current);
}
