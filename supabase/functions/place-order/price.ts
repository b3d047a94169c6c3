import { buildLine } from '../_shared/domain/lines.ts';
import type { Placement } from '../_shared/domain/order.ts';
import { quoteOrder } from '../_shared/domain/quote.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import type { Facts } from '../_shared/facts.ts';

/** The `orders` row for a placement. Refuses anything but exactly what the customer saw. */
export function priceOrder(placement: Placement, facts: Facts): Record<string, unknown> {
  const quote = quoteOrder(placement, facts);
  const [blocker] = quote.blockers;
  if (blocker) throw new Refused(blocker);
  if (quote.total !== placement.expectedTotal) {
    throw new Refused({ code: 'total_changed', lines: quote.lines, total: quote.total });
  }

  return {
    profile_id: facts.customer.id,
    idempotency_key: placement.idempotencyKey,
    venue_id: facts.venue.id,
    address_snapshot: { ...placement.address, city: facts.city },
    phone: placement.phone || null,
    lines: placement.lines.flatMap(({ itemId, optionIds, qty }) =>
      facts.items.filter(({ id }) => id === itemId).map((item) => buildLine(item, optionIds, qty)),
    ),
    subtotal: quote.subtotal,
    promo_code: quote.promo?.code,
    promo_discount: quote.promoDiscount,
    points_used: quote.pointsUsed,
    delivery_fee: quote.deliveryFee,
    total: quote.total,
    points_to_earn: quote.pointsToEarn,
    payment_method: placement.paymentMethod,
    change_from: placement.paymentMethod === 'cash' ? placement.changeFrom : null,
  };
}
