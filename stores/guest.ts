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

/** The same rules as `private.keep_address` applies to an account's addresses. */
function mergeDuplicate(address: Address, duplicate: Address): Address {
  const { lat, lng, exact } = duplicate.exact && !address.exact ? duplicate : address;
  return {
    ...address,
    lat,
    lng,
    exact,
    label: address.label === 'other' ? duplicate.label : address.label,
    entrance: address.entrance || duplicate.entrance,
    floor: address.floor || duplicate.floor,
    comment: address.comment || duplicate.comment,
    isDefault: address.isDefault || duplicate.isDefault,
  };
}

/** Replaces the address's earlier version, and any other entry for the same door. */
export function saveGuestAddress(address: Address): void {
  const { addresses } = useGuest.getState();
  const duplicate = addresses.find(
    (saved) => saved.id !== address.id && isSameDoor(saved, address),
  );
  const merged = duplicate ? mergeDuplicate(address, duplicate) : address;
  const byId = new Map([...addresses, merged].map((entry) => [entry.id, entry]));
  const kept = [...byId.values()].filter((entry) => entry !== duplicate);
  keepAddresses(kept, merged.isDefault ? merged : undefined);
}

export const removeGuestAddresses = (ids: string[]): void =>
  keepAddresses(useGuest.getState().addresses.filter(({ id }) => !ids.includes(id)));
