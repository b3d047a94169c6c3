import { setTimeout as sleep } from 'node:timers/promises';

import { profileOf } from '@/supabase/tests/support/customers';
import { FIRST_ORDER_CODE, placementAt } from '@/supabase/tests/support/orders';
import { refusalOf } from '@/supabase/tests/support/outcomes';
import type { TestVenue } from '@/supabase/tests/support/venues';
import type { Order } from '@domain/order';
import { Refused } from '@domain/refusal';

import { cancelOrder, sendPlacement } from '../placement';
import type { Customer } from '../signIn';

/** One order as its customer remembers it. */
export interface Receipt {
  order: Order;
  /** The order id in each reply to its key. */
  repliedIds: string[];
  cancelled: boolean;
}

export interface Evening {
  kitchen: TestVenue;
  receipts: Receipt[];
  failedCalls: number;
  signal: AbortSignal;
}

/** Tries again after an outage, or while the customer has too many orders open. */
async function insist<T>(evening: Evening, call: () => Promise<T>): Promise<T> {
  for (;;) {
    evening.signal.throwIfAborted();
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof Refused)) evening.failedCalls++;
      else if (error.refusal.code !== 'too_many_open_orders') throw error;
      await sleep(500);
    }
  }
}

/** Whether the cancellation came in time. The longer the doubt, the likelier the venue is first. */
async function regret(
  evening: Evening,
  customer: Customer,
  { id }: Order,
  doubtMs: number,
): Promise<boolean> {
  await sleep(doubtMs);
  return !(await refusalOf(insist(evening, () => cancelOrder(customer, id))));
}

/** Every 5th order is tapped twice, every 7th sent again as if its reply was lost, every 4th regretted. */
export async function dine(evening: Evening, customer: Customer, orders: number): Promise<void> {
  for (let turn = 1; turn <= orders; turn++) {
    const { pointsBalance } = await insist(evening, () => profileOf(customer));
    const placement = placementAt(evening.kitchen, {
      basket: { Pie: 1, Borscht: 1 + (turn % 3) },
      pointsUsed: Math.min(pointsBalance, 100),
      ...(turn === 1 && FIRST_ORDER_CODE),
    });
    const send = (): Promise<Order> => insist(evening, () => sendPlacement(customer, placement));

    const [order, ...repeats] = await Promise.all([send(), ...(turn % 5 === 0 ? [send()] : [])]);
    if (turn % 7 === 0) repeats.push(await send());
    const cancelled = turn % 4 === 0 && (await regret(evening, customer, order, turn * 50));
    evening.receipts.push({
      order,
      repliedIds: [order, ...repeats].map(({ id }) => id),
      cancelled,
    });
  }
}
