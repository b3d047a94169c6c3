import { explainRefusal } from '@/lib/explain';
import { t } from '@/lib/i18n';
import { unreviewed } from '@/lib/unreviewed';
import { type Address, deliveryAddressSchema } from '@domain/address';
import type { Venue } from '@domain/catalogue';
import {
  askedLineSchema,
  hasChanged,
  type Line,
  lineKey,
  orderable,
  type ReviewedLine,
} from '@domain/lines';
import type { OrderDraft, Placement } from '@domain/order';
import { phoneSchema } from '@domain/phone';
import type { PromoCode } from '@domain/promo';
import { changeRefusal, minimumRefusal, type Quote } from '@domain/quote';
import type { Refusal } from '@domain/refusal';
import { type Totals, totalsOf } from '@domain/totals';

import { changeSchema, type Choices } from './form';

export interface Basket {
  venue: Venue;
  lines: Line[];
  address: Address;
  promo: PromoCode | null;
}

export interface Plan {
  lines: (Line & ReviewedLine)[];
  /** Some line differs from what the customer saw, and needs their confirmation. */
  changed: boolean;
  totals: Totals;
  maxPoints: number;
  promoRefusal: Refusal | undefined;
  /** Why the order cannot be placed as it stands. */
  obstacle: string | null;
  order: Omit<Placement, 'idempotencyKey'>;
}

/** These are worked out afresh here, since the quote on hand may be for an earlier cart. */
const JUDGED_HERE: Refusal['code'][] = ['lines_changed', 'below_minimum'];

const PROMO_REFUSAL_CODES: Refusal['code'][] = [
  'promo_invalid',
  'promo_first_order_only',
  'promo_in_use',
  'too_many_promo_attempts',
];

export const isPromoRefusal = ({ code }: Refusal): boolean => PROMO_REFUSAL_CODES.includes(code);

/** What the server is asked to quote. Points, payment and the door change without a call. */
export const draftOf = ({ venue, lines, address, promo }: Basket): OrderDraft => ({
  venueId: venue.id,
  address: { line: address.line, lat: address.lat, lng: address.lng, exact: address.exact },
  lines: askedLineSchema.array().parse(lines),
  promoCode: promo?.code,
  pointsUsed: 0,
  paymentMethod: 'cash',
});

function reviewed(line: Line, quote: Quote | undefined): Line & ReviewedLine {
  const fresh = quote?.lines.find((quoted) => lineKey(quoted) === lineKey(line));
  return {
    ...unreviewed(line),
    ...(fresh && { unitPrice: fresh.unitPrice, problem: fresh.problem }),
  };
}

/** Everything checkout shows and would send, by the rules that the server will apply. */
export function planCheckout(basket: Basket, quote: Quote | undefined, choices: Choices): Plan {
  const lines = basket.lines.map((line) => reviewed(line, quote));
  const blockers = (quote?.blockers ?? []).filter(
    (blocker) => !JUDGED_HERE.includes(blocker.code) && (basket.promo || !isPromoRefusal(blocker)),
  );
  const promoRefusal = blockers.find(isPromoRefusal);
  const promo = quote?.promo?.code === basket.promo?.code ? quote?.promo : basket.promo;
  const percent = promoRefusal ? 0 : promo?.percent;

  const maxPoints = Math.min(
    quote?.pointsBalance ?? 0,
    totalsOf(orderable(lines), percent).pointsCap,
  );
  const totals = totalsOf(orderable(lines), percent, Math.min(choices.requestedPoints, maxPoints));

  const phone = phoneSchema.safeParse(choices.phone);
  const change = changeSchema.safeParse(choices.paymentMethod === 'cash' ? choices.changeFrom : '');
  const order = {
    ...draftOf(basket),
    address: deliveryAddressSchema.parse(basket.address),
    pointsUsed: totals.pointsUsed,
    paymentMethod: choices.paymentMethod,
    changeFrom: change.data ? Number(change.data) : null,
    phone: phone.data || null,
    expectedTotal: totals.total,
  };

  const refusal =
    blockers[0] ??
    minimumRefusal(quote?.venue ?? basket.venue, totals.subtotal) ??
    changeRefusal(order, totals.total);
  const obstacles = [
    refusal && explainRefusal(refusal),
    !phone.success && t('checkout.checkPhone'),
    !change.success && t('checkout.checkChange'),
    choices.promoText.trim() !== '' && t('checkout.applyOrClear'),
  ];
  const obstacle = obstacles.find((text) => typeof text === 'string') ?? null;

  return {
    lines,
    changed: lines.some(hasChanged),
    totals,
    maxPoints,
    promoRefusal,
    obstacle,
    order,
  };
}
