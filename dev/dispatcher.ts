// The stand-in back office, running by itself. It keeps no state, so it carries on after a restart.

import type { Point } from '@domain/geo';
import type { Tracking } from '@domain/order';
import { isFinished, type OrderStatus, STATUS_FLOW } from '@domain/status';

import { emitPosition, moveEta, nextStatus, setStatus } from './backOffice';
import { backOfficeClient } from './clients';
import { repeat } from './until';

interface Pace {
  /** How long an order stays in each status. One that is left out passes on the next round. */
  stayMs: Partial<Record<OrderStatus, number>>;
  roundMs: number;
}

/** Half a minute to cancel, and a ride long enough for several polls to see the courier move. */
export const DEMO_PACE: Pace = {
  stayMs: { placed: 30_000, accepted: 12_000, cooking: 18_000, en_route: 60_000 },
  roundMs: 1000,
};

interface OpenOrder {
  id: string;
  venue_id: string;
  status: OrderStatus;
  status_history: Tracking['statusHistory'];
  /** A deleted account's order has lost its point. */
  address_snapshot: Partial<Point>;
}

async function ride(order: OpenOrder, share: number): Promise<void> {
  const { data: venue } = await backOfficeClient()
    .from('venues')
    .select('lat, lng')
    .eq('id', order.venue_id)
    .maybeSingle<Point>()
    .throwOnError();
  if (!venue) return;
  const door = { ...venue, ...order.address_snapshot };
  await emitPosition(order.id, {
    lat: venue.lat + (door.lat - venue.lat) * share,
    lng: venue.lng + (door.lng - venue.lng) * share,
  });
}

async function attend(order: OpenOrder, { stayMs }: Pace): Promise<void> {
  const stayedMs = Date.now() - Date.parse(order.status_history.at(-1)?.at ?? '');
  const dueMs = stayMs[order.status] ?? 0;
  const next = nextStatus(order.status);

  if (dueMs > 0 && stayedMs < dueMs) {
    if (order.status === 'en_route') await ride(order, stayedMs / dueMs);
  } else if (next) {
    await setStatus(order.id, next).catch((error: Error) => {
      // The customer cancelled first.
      if (error.message !== 'illegal_transition') throw error;
    });
    if (next === 'en_route') {
      await moveEta(order.id, new Date(Date.now() + (stayMs.en_route ?? 0)));
      await ride(order, 0);
    }
  }
}

/** Walks every open order to its door, until the signal aborts. */
export function runBackOffice(pace: Pace, signal: AbortSignal): Promise<void> {
  const round = async (): Promise<void> => {
    const { data } = await backOfficeClient()
      .from('orders')
      .select('id, venue_id, status, status_history, address_snapshot')
      .in(
        'status',
        STATUS_FLOW.filter((status) => !isFinished(status)),
      )
      .throwOnError();
    await Promise.all(data.map((order: OpenOrder) => attend(order, pace)));
  };
  return repeat(round, pace.roundMs, signal);
}
