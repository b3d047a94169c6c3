import type { OrderStatus } from '@domain/status';

export interface StatusEvent {
  orderId: string;
  orderNumber: number;
  status: OrderStatus;
}

/** Where a push service would plug in. Tracking polls, so it never depends on one. */
export interface Notifier {
  /** Asks for permission, and tells whether it was given. */
  register(): Promise<boolean>;
  /** Returns the way to stop listening. */
  onStatus(handler: (event: StatusEvent) => void): () => void;
}

const silentNotifier: Notifier = {
  register: async () => false,
  onStatus: () => () => undefined,
};

export async function loadNotifier(): Promise<Notifier> {
  // eslint-disable-next-line import/no-restricted-paths -- release builds drop this branch
  if (__DEV__) return (await import('@/dev/fakeNotifier')).fakeNotifier;
  return silentNotifier;
}
