import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import * as z from 'zod';

import { useAccountScope } from './accountQuery';

const PAGE_SIZE = 30;

/** Restores the first page only: every page held is fetched again, one after another. */
export const firstPageOf = (page: z.ZodType): z.ZodType =>
  z.object({
    pages: z.array(page).overwrite((pages) => pages.slice(0, 1)),
    pageParams: z.array(z.number().nullable()).overwrite((params) => params.slice(0, 1)),
  });

const allRows = <Row>({ pages }: InfiniteData<Row[]>): Row[] => pages.flat();

/** Pages back through an account's numbered rows, newest first. */
export function useHistory<Row extends { number: number }>(
  resource: string,
  fetchPage: (beforeNumber: number | null, take: number) => Promise<Row[]>,
  row: z.ZodType<Row>,
): UseInfiniteQueryResult<Row[]> {
  return useInfiniteQuery({
    ...useAccountScope(resource),
    queryFn: ({ pageParam }) => fetchPage(pageParam, PAGE_SIZE),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.number,
    select: allRows<Row>,
    meta: { storedAs: firstPageOf(row.array()) },
  });
}

/** For a list's `onEndReached`. After a failure the list's own retry button takes over. */
export function loadMore(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
