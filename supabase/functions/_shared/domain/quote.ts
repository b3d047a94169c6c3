import * as z from 'zod';

import { type MenuItem, type Venue, venueSchema } from './catalogue.ts';
import { type City, type CityPoint, delivers } from './geo.ts';
import { openingAt } from './hours.ts';
import { hasChanged, orderable, reviewedLineSchema, reviewLines } from './lines.ts';
import type { OrderDraft } from './order.ts';
import { type FirstOrderState, type PromoCode, promoCodeSchema, promoRefusal } from './promo.ts';
import { type Refusal, refusalSchema } from './refusal.ts';
import { amountsSchema, totalsOf } from './totals.ts';

export const quoteSchema = amountsSchema.extend({
  venue: venueSchema,
  lines: z.array(reviewedLineSchema),
  /** The code, if it applies. */
  promo: promoCodeSchema.nullable(),
  pointsCap: z.number(),
  pointsBalance: z.number(),
  /** Everything that stands in the order's way, the most basic first. */
  blockers: z.array(refusalSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

/** What the server knows, against which a draft is judged. */
export interface OrderFacts {
  nowMs: number;
  /** The city whose zone holds the address. */
  city: City | null;
  venue: Venue;
  /** Those of the venue's own items that the draft names. */
  items: MenuItem[];
  promo: PromoCode | null;
  customer: FirstOrderState & { pointsBalance: number };
}

export function venueRefusal(venue: Venue, address: CityPoint, nowMs: number): Refusal | null {
  if (!delivers(venue, address)) return { code: 'out_of_reach' };
  const opening = openingAt(venue, nowMs);
  if (opening.state === 'paused') return { code: 'venue_paused' };
  return opening.state === 'closed' ? { code: 'venue_closed', opensAt: opening.opensAt } : null;
}

export const minimumRefusal = ({ minOrder }: Venue, subtotal: number): Refusal | null =>
  subtotal < minOrder ? { code: 'below_minimum', minOrder, missing: minOrder - subtotal } : null;

export const changeRefusal = (
  { paymentMethod, changeFrom }: Pick<OrderDraft, 'paymentMethod' | 'changeFrom'>,
  total: number,
): Refusal | null =>
  paymentMethod === 'cash' && (changeFrom ?? total) < total
    ? { code: 'change_too_small', total }
    : null;

export function quoteOrder(draft: OrderDraft, facts: OrderFacts): Quote {
  const { nowMs, city, venue, customer } = facts;
  const lines = reviewLines(draft.lines, facts.items);
  const promoRefused = draft.promoCode ? promoRefusal(facts.promo, customer, nowMs) : null;
  const promo = draft.promoCode && !promoRefused ? facts.promo : null;
  const totals = totalsOf(orderable(lines), promo?.percent, draft.pointsUsed);
  const maxPoints = Math.min(customer.pointsBalance, totals.pointsCap);

  const checks: (Refusal | null)[] = [
    city ? venueRefusal(venue, { ...draft.address, city }, nowMs) : { code: 'outside_zone' },
    lines.some(hasChanged) ? { code: 'lines_changed', lines, total: totals.total } : null,
    minimumRefusal(venue, totals.subtotal),
    promoRefused,
    draft.pointsUsed > maxPoints ? { code: 'too_many_points', maxPoints } : null,
    changeRefusal(draft, totals.total),
  ];
  const blockers = checks.filter((refusal) => refusal !== null);
  return { ...totals, venue, lines, promo, pointsBalance: customer.pointsBalance, blockers };
}
