import { orderDraftSchema } from '../_shared/domain/order.ts';
import { quoteOrder } from '../_shared/domain/quote.ts';
import { readFacts } from '../_shared/facts.ts';
import { serveJson } from '../_shared/http.ts';

serveJson(orderDraftSchema, async (draft, request) =>
  quoteOrder(draft, await readFacts(request, draft)),
);
