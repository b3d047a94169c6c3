import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchQuote } from '@/lib/api/orders';
import { queryClient } from '@/lib/queryClient';
import type { OrderDraft } from '@domain/order';
import type { Quote } from '@domain/quote';

import { accountKey, useAccountScope } from './accountQuery';

const REQUOTE_MS = 30_000;

/** The server's view of a draft. It is never reused by a later checkout. */
export const useQuote = (draft: OrderDraft): UseQueryResult<Quote> =>
  useQuery({
    ...useAccountScope('quote', draft),
    queryFn: () => fetchQuote(draft),
    placeholderData: keepPreviousData,
    refetchInterval: REQUOTE_MS,
    staleTime: 0,
    gcTime: 0,
  });

export const requote = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: accountKey('quote') });
