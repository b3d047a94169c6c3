import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchZones, suggestAddress } from '@/lib/api/addresses';
import type { City, Point } from '@domain/geo';
import type { SuggestReply } from '@domain/suggestions';
import { type CityZone, cityZoneSchema } from '@domain/zone';

const STALE_MS = 10 * 60_000;

export const useZones = (): UseQueryResult<CityZone[]> =>
  useQuery({
    queryKey: ['zones'],
    queryFn: fetchZones,
    staleTime: STALE_MS,
    meta: { storedAs: cityZoneSchema.array() },
  });

export const useTypedSuggestions = (query: string, city: City): UseQueryResult<SuggestReply> =>
  useQuery({
    queryKey: ['suggestions', query, city],
    queryFn: query ? () => suggestAddress({ query, city }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: STALE_MS,
  });

/** Keyed by the point, so that a late reply for an earlier pin is never shown. */
export const usePinSuggestions = (point: Point | null): UseQueryResult<SuggestReply> =>
  useQuery({
    queryKey: ['suggestions', point],
    queryFn: point ? () => suggestAddress({ point }) : skipToken,
    staleTime: STALE_MS,
  });
