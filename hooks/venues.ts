import { useNavigation } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchUsualDishes,
  fetchVenues,
  searchCatalogue,
  spotOf,
  type VenueFilter,
} from '@/lib/api/catalogue';
import { t } from '@/lib/i18n';
import {
  type DishHit,
  dishHitSchema,
  type SearchResult,
  type VenuePage,
  venuePageSchema,
} from '@domain/catalogue';
import type { CityPoint } from '@domain/geo';

import { useAccountScope } from './accountQuery';
import { firstPageOf } from './paging';

const PAGE_SIZE = 30;
const storedPagesSchema = firstPageOf(venuePageSchema);

function joinPages({ pages }: InfiniteData<VenuePage>): VenuePage {
  // A venue added between two pages pushes another onto both.
  const byId = new Map(pages.flatMap((page) => page.venues).map((venue) => [venue.id, venue]));
  return { total: 0, cuisines: [], ...pages[0], venues: [...byId.values()] };
}

export function useVenues(
  spot: CityPoint,
  filter: VenueFilter = {},
): UseInfiniteQueryResult<VenuePage> {
  return useInfiniteQuery({
    queryKey: ['venues', spotOf(spot), filter],
    queryFn: ({ pageParam }) => fetchVenues(spot, filter, { skip: pageParam, take: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, skip) =>
      skip + PAGE_SIZE < total ? skip + PAGE_SIZE : null,
    select: joinPages,
    // Hours are worked out on the device; only a pause has to be heard from the server.
    refetchInterval: 120_000,
    meta: { storedAs: storedPagesSchema },
  });
}

export function useVenueCount(spot: CityPoint | null): number | undefined {
  return useQuery({
    queryKey: ['venueCount', spot],
    queryFn: spot ? () => fetchVenues(spot, {}, { skip: 0, take: 0 }) : skipToken,
  }).data?.total;
}

export function useCatalogueSearch(spot: CityPoint, query: string): UseQueryResult<SearchResult> {
  return useQuery({
    queryKey: ['search', spotOf(spot), query],
    queryFn: () => searchCatalogue(spot, query),
    placeholderData: keepPreviousData,
  });
}

export function useUsualDishes(spot: CityPoint): DishHit[] {
  const { data = [] } = useQuery({
    ...useAccountScope('usualDishes', spotOf(spot)),
    queryFn: () => fetchUsualDishes(spot),
    meta: { storedAs: dishHitSchema.array() },
  });
  return data;
}

/** The way on from most empty screens. */
export function useBrowseVenues(): { label: string; onPress: () => void } {
  const navigation = useNavigation();
  return {
    label: t('common.browseVenues'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
  };
}
