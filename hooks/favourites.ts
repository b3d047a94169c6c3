import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchFavourites, setFavourites, venueIdsSchema } from '@/lib/api/catalogue';
import { explain } from '@/lib/explain';
import { showNotice } from '@/lib/notice';
import { useGuest } from '@/stores/guest';
import { isSignedIn } from '@/stores/session';

import { replaceAccountData, useAccountScope } from './accountQuery';

export function useFavouriteIds(): string[] {
  const { data = [] } = useQuery({
    ...useAccountScope('favourites'),
    queryFn: fetchFavourites,
    staleTime: 5 * 60_000,
    meta: { storedAs: venueIdsSchema },
  });
  return [...data, ...useGuest(({ favourites }) => favourites)];
}

async function markFavourites(venueIds: string[], favourite: boolean): Promise<void> {
  const onDevice = !isSignedIn();
  if (!onDevice) await replaceAccountData('favourites', setFavourites(venueIds, favourite));
  useGuest.setState(({ favourites }) => ({
    favourites: [
      ...favourites.filter((id) => !venueIds.includes(id)),
      ...(onDevice && favourite ? venueIds : []),
    ],
  }));
}

export function useFavourite(venueId: string): { favourite: boolean; toggle: () => void } {
  const saved = useFavouriteIds().includes(venueId);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (favourite: boolean) => markFavourites([venueId], favourite),
    onError: (error) => showNotice(explain(error)),
    scope: { id: 'favourites' },
  });
  const favourite = isPending ? variables : saved;
  return { favourite, toggle: () => mutate(!favourite) };
}

export async function adoptGuestFavourites(): Promise<void> {
  const { favourites } = useGuest.getState();
  if (favourites.length > 0) await markFavourites(favourites, true);
}
