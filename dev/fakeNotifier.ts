import { fetchOpenOrders, fetchOrder } from '@/lib/api/orders';
import type { Notifier, StatusEvent } from '@/lib/notifier';
import type { Order } from '@domain/order';

const WATCH_INTERVAL_MS = 4000;

async function emitChanges(before: Order[], emit: (event: StatusEvent) => void): Promise<Order[]> {
  const open = await fetchOpenOrders();
  for (const { id, status } of before) {
    const order = open.find((candidate) => candidate.id === id) ?? (await fetchOrder(id));
    if (order && order.status !== status) {
      emit({ orderId: id, orderNumber: order.number, status: order.status });
    }
  }
  return open;
}

/** Plays the part of a push service by watching the customer's open orders. */
export const fakeNotifier: Notifier = {
  register: async () => true,
  onStatus(handler) {
    let open: Order[] = [];
    const timer = setInterval(async () => {
      open = await emitChanges(open, handler).catch(() => open);
    }, WATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
