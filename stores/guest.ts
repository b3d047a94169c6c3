import * as z from 'zod';

import { type Address, addressSchema } from '@domain/address';
import { distanceM } from '@domain/geo';

import { createStored } from './stored';

/** What a guest has saved. It stays here until it has joined an account. */
export const useGuest = createStored(
  'guest',
  z.object({ addresses: z.array(addressSchema), favourites: z.array(z.string()) }),
  { addresses: [], favourites: [] },
);

/** Further apart than this, the same words name a street in another district. */
const NAMESAKE_STREET_M = 3000;

const doorKey = ({ city, line, apartment }: Address): string =>
  [city, line, apartment].join('|').toLowerCase().replace(/\s/g, '');

const isSameDoor = (first: Address, second: Address): boolean =>
  doorKey(first) === doorKey(second) && distanceM(first, second) < NAMESAKE_STREET_M;

function keepAddresses(addresses: Address[], preferredDefault?: Address): void {
  const main = preferredDefault ?? addresses.find(({ isDefault }) => isDefault) ?? addresses[0];
  useGuest.setState({
    addresses: addresses.map((address) => ({ ...address, isDefault: address.id === main?.id })),
  });
}

/** Replaces the address's earlier version, and any other entry for the same door. */
export function saveGuestAddress(address: Address): void {
  const { addresses } = useGuest.getState();
  const twin = addresses.find((old) => old.id !== address.id && isSameDoor(old, address));
  const merged = {
    ...address,
    entrance: address.entrance || twin?.entrance,
    floor: address.floor || twin?.floor,
    comment: address.comment || twin?.comment,
  };
  const byId = new Map([...addresses, merged].map((entry) => [entry.id, entry]));
  const kept = [...byId.values()].filter((entry) => entry !== twin);
  keepAddresses(kept, address.isDefault || twin?.isDefault ? merged : undefined);
}

export const removeGuestAddresses = (ids: string[]): void =>
  keepAddresses(useGuest.getState().addresses.filter(({ id }) => !ids.includes(id)));
