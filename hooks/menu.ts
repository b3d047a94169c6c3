import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMenu } from '@/lib/api/catalogue';
import { queryClient } from '@/lib/queryClient';
import { type Menu, menuSchema } from '@domain/catalogue';

const FIRST_DISHES = 12;
const storedAs = menuSchema.nullable();

const wholeMenu = (venueId: string) =>
  queryOptions({
    queryKey: ['menu', venueId],
    queryFn: () => fetchMenu(venueId),
    meta: { storedAs },
  });

const menuOpening = (venueId: string) =>
  queryOptions({
    queryKey: ['menuOpening', venueId],
    queryFn: () => fetchMenu(venueId, FIRST_DISHES),
  });

export const useMenu = (venueId: string): UseQueryResult<Menu | null> =>
  useQuery(wholeMenu(venueId));

/** The first screenful of dishes, which arrives as quickly for 2,000 dishes as for 20. */
export function useMenuOpening(venueId: string, enabled: boolean): Menu | undefined {
  const { data } = useQuery({ ...menuOpening(venueId), enabled });
  return (enabled && data) || undefined;
}

/** Starts the request before the menu screen mounts. */
export function prefetchMenuOpening(venueId: string): void {
  if (!queryClient.getQueryData(wholeMenu(venueId).queryKey)) {
    void queryClient.prefetchQuery(menuOpening(venueId));
  }
}

export const refreshMenu = (venueId: string): Promise<void> =>
  queryClient.invalidateQueries(
    { queryKey: wholeMenu(venueId).queryKey },
    { cancelRefetch: false },
  );

/** Today's menu or a failure, never a stored copy. */
export async function fetchFreshMenu(venueId: string): Promise<Menu | null> {
  const menu = await fetchMenu(venueId);
  queryClient.setQueryData(wholeMenu(venueId).queryKey, menu);
  return menu;
}
