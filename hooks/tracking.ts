import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { fetchTracking } from '@/lib/api/orders';
import { queryClient } from '@/lib/queryClient';
import { type Order, trackingSchema } from '@domain/order';
import { isFinished } from '@domain/status';

import { accountKey } from './accountQuery';
import { refreshOrders } from './orders';

const POLL_MS = 10_000;

const sightingSchema = trackingSchema.extend({ seenAt: z.number() });

/** An order's progress, and when we last heard of it. */
type Sighting = z.infer<typeof sightingSchema>;

/** Polls while the order is unfinished and on screen, and at once on coming back. */
export function useTracking(
  order: Order,
  visible: boolean,
): { sighting: Sighting; outdated: boolean } {
  const { data, isError, isPaused } = useQuery({
    queryKey: accountKey('tracking', order.id),
    async queryFn(): Promise<Sighting> {
      const tracking = await fetchTracking(order.id);
      if (tracking.status !== order.status) refreshOrders();
      return { ...tracking, seenAt: Date.now() };
    },
    enabled: ({ state }) =>
      visible && !isFinished(order.status) && !isFinished((state.data ?? order).status),
    staleTime: 0,
    refetchInterval: POLL_MS,
    meta: { storedAs: sightingSchema },
  });

  const { status, statusHistory, etaAt, createdAt } = order;
  const seenAt = Date.parse(statusHistory.at(-1)?.at ?? createdAt);
  // History only grows, so the longer one is the newer.
  const sighting =
    data && data.statusHistory.length >= statusHistory.length
      ? data
      : { status, statusHistory, etaAt, courier: null, seenAt };
  return { sighting, outdated: isError || isPaused };
}

export const refreshTracking = (orderId: string): Promise<void> =>
  queryClient.invalidateQueries(
    { queryKey: accountKey('tracking', orderId) },
    { cancelRefetch: false },
  );
