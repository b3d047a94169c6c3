import { QueryClient, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import type * as z from 'zod';

import { Failure } from './failure';
import { readCached, takePreloaded, writeCached } from './storage/cache';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query that names its schema here is kept on the device, for launches and tunnels. */
    queryMeta: { storedAs?: z.ZodType };
  }
}

/** Long enough for the screen to draw the data before it is serialised. */
const STORE_DELAY_MS = 400;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) => error instanceof Failure && failures < 1,
      retryDelay: 500,
    },
    // Fail at once when offline: nothing, least of all an order, is queued for later.
    mutations: { networkMode: 'always' },
  },
});

const queries = queryClient.getQueryCache();

async function mirrorOnDevice(event: QueryCacheNotifyEvent): Promise<void> {
  const { query } = event;
  const schema = query.meta?.storedAs;
  if (!schema) return;
  // Signing out empties the client while reads and writes may still be waiting.
  const isLive = (): boolean => queries.get(query.queryHash) === query;

  if (event.type === 'added') {
    const data =
      takePreloaded(query.queryHash, schema) ?? (await readCached(query.queryHash, schema));
    if (isLive() && query.state.data === undefined) {
      queryClient.setQueryData(query.queryKey, data, { updatedAt: 0 });
    }
  } else if (event.type === 'updated' && event.action.type === 'success') {
    if (query.state.dataUpdatedAt === 0) return;
    setTimeout(() => isLive() && writeCached(query.queryHash, query.state.data), STORE_DELAY_MS);
  }
}

queries.subscribe(mirrorOnDevice);
