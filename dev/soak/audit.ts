import { sql, unbalanced } from '@/supabase/tests/support/database';

import type { Receipt } from './diner';

/** Holds the database against what the customers were told. Every count should be zero. */
export async function audit(receipts: Receipt[]): Promise<Record<string, number>> {
  const orders = await sql<{ id: string; status: string }[]>`select id, status from orders`;
  const profiles = await sql<{ id: string; balance: number }[]>`
    select id, points_balance as balance from profiles`;
  const statuses = new Map(orders.map(({ id, status }) => [id, status]));
  const confirmed = new Set(receipts.map(({ order }) => order.id));
  const owed = (customerId: string): number =>
    receipts
      .filter(({ order, cancelled }) => order.profileId === customerId && !cancelled)
      .reduce((sum, { order }) => sum + order.pointsToEarn - order.pointsUsed, 0);

  return {
    'Orders lost': receipts.filter(({ order }) => !statuses.has(order.id)).length,
    'Orders doubled': orders.filter(({ id }) => !confirmed.has(id)).length,
    'Keys answered with two orders': receipts.filter((r) => new Set(r.repliedIds).size > 1).length,
    'Orders in the wrong status': receipts.filter(
      ({ order, cancelled }) => statuses.get(order.id) !== (cancelled ? 'cancelled' : 'delivered'),
    ).length,
    'Balances unlike their ledger': (await unbalanced(profiles.map(({ id }) => id))).length,
    'Balances unlike their receipts': profiles.filter(({ id, balance }) => balance !== owed(id))
      .length,
  };
}
