import { randomUUID } from 'node:crypto';

import type { Profile } from '@domain/account';
import type { Menu, MenuItem, VenuePage } from '@domain/catalogue';
import { openingAt } from '@domain/hours';
import { buildLine, type Line, MAX_LINE_QTY } from '@domain/lines';
import { defaultOptionIds, optionProblem } from '@domain/options';
import { totalsOf } from '@domain/totals';

import { deliver } from './backOffice';
import { callSql } from './clients';
import { placementOf, sendPlacement } from './placement';
import { type Customer, setPassword, signInByCode } from './signIn';

const PASSWORD = 'warm-kalach-1';

export const TEST_LOGINS = [
  { email: 'new@kalach.test', password: PASSWORD, points: 0 },
  { email: 'regular@kalach.test', password: PASSWORD, points: 500 },
] as const;

const DOOR = { lat: 55.7585, lng: 37.6118 };
const HOME = { ...DOOR, line: 'Тверская улица, 7', apartment: '12', exact: true };

/** A party's worth of dishes that earns exactly this many points. */
function banquet(items: MenuItem[], points: number): Line[] {
  const basketsBySubtotal = new Map<number, Line[]>([[0, []]]);
  for (const item of items) {
    const optionIds = defaultOptionIds(item);
    if (!item.available || optionProblem(item, optionIds)) continue;

    for (const basket of [...basketsBySubtotal.values()]) {
      for (let qty = 1; qty <= MAX_LINE_QTY / 4; qty++) {
        const lines = [...basket, buildLine(item, optionIds, qty)];
        const { subtotal, pointsToEarn } = totalsOf(lines);
        if (pointsToEarn === points) return lines;
        if (pointsToEarn < points) basketsBySubtotal.set(subtotal, lines);
      }
    }
  }
  throw new Error(`No order from this menu earns ${points} points.`);
}

async function hostBanquet(customer: Customer, points: number): Promise<void> {
  const { client } = customer;
  const home = { ...HOME, id: randomUUID(), label: 'home' };
  await callSql(client, 'save_addresses', { addresses: [home] });

  const nearby = { city: 'moscow', ...DOOR, take: 100 };
  const { venues } = await callSql<VenuePage>(client, 'nearby_venues', nearby);
  const venue = venues.find((one) => one.brand && openingAt(one, Date.now()).state === 'always');
  if (!venue) throw new Error('The demo catalogue is missing. Run `supabase db reset`.');

  const { items } = await callSql<Menu>(client, 'venue_menu', { venue_id: venue.id });
  const choices = { address: HOME, idempotencyKey: 'banquet' };
  const order = await sendPlacement(customer, placementOf(venue, banquet(items, points), choices));
  await deliver(order.id);
}

/** Safe to repeat: accounts that exist keep their orders and points. */
export async function addTestLogins(): Promise<void> {
  for (const { email, password, points } of TEST_LOGINS) {
    const customer = await signInByCode(email);
    await setPassword(customer, password);
    const { firstOrderUsed } = await callSql<Profile>(customer.client, 'my_profile');
    if (points > 0 && !firstOrderUsed) await hostBanquet(customer, points);
  }
}
