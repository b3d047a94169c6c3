import { randomUUID } from 'node:crypto';

import type { Venue } from '@domain/catalogue';
import type { AskedLine } from '@domain/lines';
import { type Order, orderSchema, type Placement } from '@domain/order';
import { totalsOf } from '@domain/totals';

import { callFunction } from './clients';
import type { Customer } from './signIn';

/** With a `promoCode`, give the `promoPercent` that the customer expects from it. */
export type Choices = Partial<Placement> & { promoPercent?: number };

/** What checkout would send: by default a new key, cash, and a door 550 m north of the venue. */
export function placementOf(venue: Venue, lines: AskedLine[], choices: Choices = {}): Placement {
  const { promoPercent, ...chosen } = choices;
  return {
    idempotencyKey: randomUUID(),
    venueId: venue.id,
    address: { line: 'Тверская улица, 7', lat: venue.lat + 0.005, lng: venue.lng, exact: true },
    lines: lines.map(({ itemId, optionIds, qty, unitPrice }) => ({
      itemId,
      optionIds,
      qty,
      unitPrice,
    })),
    pointsUsed: 0,
    paymentMethod: 'cash',
    expectedTotal: totalsOf(lines, promoPercent, chosen.pointsUsed).total,
    ...chosen,
  };
}

export const sendPlacement = async ({ client }: Customer, placement: Placement): Promise<Order> =>
  orderSchema.parse(await callFunction(client, 'place-order', placement));

export const cancelOrder = async ({ client }: Customer, orderId: string): Promise<Order> =>
  orderSchema.parse(await callFunction(client, 'cancel-order', { orderId }));
