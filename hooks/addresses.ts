import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchAddresses, removeAddress, saveAddresses } from '@/lib/api/addresses';
import { queryClient } from '@/lib/queryClient';
import { refreshChosenAddress } from '@/stores/address';
import { removeGuestAddresses, saveGuestAddress, useGuest } from '@/stores/guest';
import { isSignedIn } from '@/stores/session';
import { type Address, addressSchema } from '@domain/address';

import { accountKey, replaceAccountData, useAccountScope } from './accountQuery';

export const useAccountAddresses = (): UseQueryResult<Address[]> =>
  useQuery({
    ...useAccountScope('addresses'),
    queryFn: fetchAddresses,
    meta: { storedAs: addressSchema.array() },
  });

/** The account's addresses, and any that are still only on this device. */
export function useSavedAddresses(): Address[] {
  const { data } = useAccountAddresses();
  const onDevice = useGuest(({ addresses }) => addresses);
  return useMemo(() => [...(data ?? []), ...onDevice], [data, onDevice]);
}

export const savedAddresses = (): Address[] => [
  ...(queryClient.getQueryData<Address[]>(accountKey('addresses')) ?? []),
  ...useGuest.getState().addresses,
];

async function saveToAccount(addresses: Address[]): Promise<Record<string, string>> {
  const saving = saveAddresses(addresses);
  await replaceAccountData(
    'addresses',
    saving.then((book) => book.addresses),
  );
  removeGuestAddresses(addresses.map(({ id }) => id));
  return (await saving).keptAs;
}

/** Returns the address as it is now kept, which may be an older entry for the same door. */
export async function saveAddress(address: Address): Promise<Address> {
  let keptAs: Record<string, string> = {};
  if (isSignedIn()) keptAs = await saveToAccount([address]);
  else saveGuestAddress(address);

  const saved = savedAddresses();
  refreshChosenAddress(saved, keptAs);
  return saved.find(({ id }) => id === (keptAs[address.id] ?? address.id)) ?? address;
}

export async function deleteAddress({ id }: Address): Promise<void> {
  if (useGuest.getState().addresses.some((address) => address.id === id))
    removeGuestAddresses([id]);
  else await replaceAccountData('addresses', removeAddress(id));
  refreshChosenAddress(savedAddresses());
}

export async function adoptGuestAddresses(): Promise<void> {
  // The account's own default stands; failing one, the first sent becomes it.
  const addresses = [...useGuest.getState().addresses]
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault))
    .map((address) => ({ ...address, isDefault: false }));
  if (addresses.length === 0) return;
  const keptAs = await saveToAccount(addresses);
  refreshChosenAddress(savedAddresses(), keptAs);
}
