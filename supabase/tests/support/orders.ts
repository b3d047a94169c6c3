import { randomUUID } from 'node:crypto';

import { type Choices, placementOf, sendPlacement } from '@/dev/placement';
import type { Customer } from '@/dev/signIn';
import { buildLine } from '@domain/lines';
import { defaultOptionIds } from '@domain/options';
import type { Order, Placement } from '@domain/order';
import { totalsOf } from '@domain/totals';

import { sql } from './database';
import type { TestVenue } from './venues';

/** Quantities by dish name. */
type Basket = Record<string, number>;

/** 2,000 ₽ from the standard menu. */
const TWO_PIES: Basket = { Pie: 2 };

export type OrderPlan = Choices & { basket?: Basket };

export const FIRST_ORDER_CODE = { promoCode: 'FIRST10', promoPercent: 10 };

export function placementAt(menu: TestVenue, plan: OrderPlan = {}): Placement {
  const { basket = TWO_PIES, ...choices } = plan;
  const lines =
    choices.lines ??
    Object.entries(basket).map(([name, qty]) =>
      buildLine(menu.dish(name), defaultOptionIds(menu.dish(name)), qty),
    );
  return placementOf(menu.venue, lines, choices);
}

/** Through `place-order`. A refusal is thrown as `Refused`. */
export const placeOrder = (customer: Customer, menu: TestVenue, plan?: OrderPlan): Promise<Order> =>
  sendPlacement(customer, placementAt(menu, plan));

/** A long history at once: delivered orders of one first dish each, a day apart, with their points. */
export async function addPastOrders(
  customer: Customer,
  menu: TestVenue,
  count: number,
): Promise<void> {
  const lines = menu.items.slice(0, 1).map((item) => buildLine(item, defaultOptionIds(item), 1));
  const { subtotal, deliveryFee, total } = totalsOf(lines);
  const address = { ...placementOf(menu.venue, lines).address, city: menu.venue.city };
  await sql`
    insert into orders (
      profile_id, venue_id, address_snapshot, lines, subtotal, delivery_fee, total,
      payment_method, status, created_at, eta_at
    )
    select ${customer.id}, ${menu.venue.id}, ${sql.json(address)}, ${sql.json(lines)},
      ${subtotal}, ${deliveryFee}, ${total}, 'cash', 'delivered', day, day + interval '1 hour'
    from generate_series(${count}::int, 1, -1) age, lateral (select now() - age * interval '1 day') past (day)`;
}

/** A new unadvertised code, ready to spread into an order's plan. */
export async function createPromo(
  promoPercent: number,
  { firstOrderOnly = false } = {},
): Promise<typeof FIRST_ORDER_CODE> {
  const promoCode = `TEST${randomUUID().slice(0, 8).toUpperCase()}`;
  await sql`
    insert into promo_codes (code, percent, first_order_only)
    values (${promoCode}, ${promoPercent}, ${firstOrderOnly})`;
  return { promoCode, promoPercent };
}

export async function expirePromo(code: string): Promise<void> {
  await sql`update promo_codes set valid_until = now() - interval '1 minute' where code = ${code}`;
}

export async function orderCount({ id }: Customer): Promise<number> {
  return (await sql`select from orders where profile_id = ${id}`).length;
}
