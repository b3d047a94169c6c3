import { priceOrder } from './price.ts';
import { callAsServer } from '../_shared/database.ts';
import { type Order, placementSchema } from '../_shared/domain/order.ts';
import { readFacts } from '../_shared/facts.ts';
import { serveJson } from '../_shared/http.ts';

const MAX_ATTEMPTS = 5;

serveJson(placementSchema, async (placement, request) => {
  // The commit declines if the facts have moved. Reading them again gives the exact refusal, or
  // shows that the change was harmless.
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const facts = await readFacts(request, placement);
    if ('placed' in facts) return facts.placed;

    const order = await callAsServer<Order | null>('commit_order', {
      priced: priceOrder(placement, facts),
      offer_digest: facts.offerDigest,
    });
    if (order) return order;
  }
  throw new Error(`The offer of venue ${placement.venueId} kept changing during placement`);
});
