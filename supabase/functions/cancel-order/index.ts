import { callAsCustomer } from '../_shared/database.ts';
import { type Order, orderRefSchema } from '../_shared/domain/order.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { serveJson } from '../_shared/http.ts';

serveJson(orderRefSchema, async ({ orderId }, request) => {
  const order = await callAsCustomer<Order>(request, 'cancel_placed_order', { order_id: orderId });
  if (order.status === 'cancelled') return order;
  throw new Refused({ code: 'not_cancellable', status: order.status });
});
