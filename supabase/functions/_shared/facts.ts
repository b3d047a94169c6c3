import { callAsCustomer } from './database.ts';
import type { Profile } from './domain/account.ts';
import type { Order, OrderDraft, Placement } from './domain/order.ts';
import type { OrderFacts } from './domain/quote.ts';

/** The digest lets the commit notice that the venue, its dishes or the code have changed since. */
export type Facts = OrderFacts & { customer: Profile; offerDigest: string };

/** What a draft is judged against, or the order that its key has already placed. */
export function readFacts(request: Request, draft: Placement): Promise<Facts | { placed: Order }>;
export function readFacts(request: Request, draft: OrderDraft): Promise<Facts>;
export function readFacts(
  request: Request,
  draft: Partial<Placement> & OrderDraft,
): Promise<unknown> {
  return callAsCustomer(request, 'order_facts', {
    venue_id: draft.venueId,
    item_ids: draft.lines.map((line) => line.itemId),
    lat: draft.address.lat,
    lng: draft.address.lng,
    promo_code: draft.promoCode || null,
    idempotency_key: draft.idempotencyKey ?? null,
  });
}
