// What an earlier visit would have left on the device, so that a test can start in the middle.

import { randomUUID } from 'node:crypto';

import { callSql } from '@/dev/clients';
import type { Customer } from '@/dev/signIn';
import type { TestVenue } from '@/supabase/tests/support/venues';
import type { Address } from '@domain/address';
import { buildLine } from '@domain/lines';
import { defaultOptionIds } from '@domain/options';

export interface Device {
  /** Tverskaya 7 unless given. Null is a fresh install. */
  address?: Partial<Address> | null;
  customer?: Customer;
  /** A venue, and quantities by dish name. */
  cart?: [TestVenue, Record<string, number>];
}

export const TVERSKAYA_7 = {
  city: 'moscow',
  line: 'Тверская улица, 7',
  lat: 55.7585,
  lng: 37.6118,
  apartment: '12',
  exact: true,
  label: 'home',
  isDefault: true,
} as const;

/** Storage entries by key. A customer's address is saved to their account too. */
export async function storageOf({
  address,
  customer,
  cart,
}: Device): Promise<Record<string, string>> {
  const chosen = address === null ? null : { id: randomUUID(), ...TVERSKAYA_7, ...address };
  if (customer && chosen) await callSql(customer.client, 'save_addresses', { addresses: [chosen] });

  const stores = {
    address: chosen && { chosen },
    guest: chosen && !customer && { addresses: [chosen], favourites: [] },
    session: customer && { customer: { id: customer.id, email: customer.email } },
    cart: cart && {
      venue: cart[0].venue,
      lines: Object.entries(cart[1]).map(([name, qty]) =>
        buildLine(cart[0].dish(name), defaultOptionIds(cart[0].dish(name)), qty),
      ),
    },
  };
  const entries = Object.entries(stores)
    .filter(([, data]) => data)
    .map(([name, data]) => [`kalach.${name}`, JSON.stringify({ version: 1, data })]);
  if (customer) entries.push(['kalach.auth', JSON.stringify(customer.session)]);
  return Object.fromEntries(entries);
}
