import { callAsCustomer } from '../_shared/database.ts';
import { orderRefSchema } from '../_shared/domain/order.ts';
import { serveJson } from '../_shared/http.ts';

serveJson(orderRefSchema, ({ orderId }, request) =>
  callAsCustomer(request, 'track_order', { order_id: orderId }),
);
