import * as z from 'zod';

import {
  type DishHit,
  dishHitSchema,
  type Menu,
  menuSchema,
  type SearchResult,
  searchResultSchema,
  type VenuePage,
  venuePageSchema,
} from '@domain/catalogue';
import type { CityPoint } from '@domain/geo';
import { type PromoCode, promoCodeSchema } from '@domain/promo';

import { callSql } from './call';

export interface VenueFilter {
  cuisine?: string;
  onlyIds?: string[];
}

/** Just the location, so that the rest of an address stays out of requests and cache keys. */
export const spotOf = ({ city, lat, lng }: CityPoint): CityPoint => ({ city, lat, lng });

export const fetchVenues = (
  spot: CityPoint,
  { cuisine, onlyIds }: VenueFilter,
  page: { skip: number; take: number },
): Promise<VenuePage> =>
  callSql(
    'anyone',
    'nearby_venues',
    { ...spotOf(spot), cuisine, only_ids: onlyIds, ...page },
    venuePageSchema,
  );

export const searchCatalogue = (spot: CityPoint, query: string): Promise<SearchResult> =>
  callSql('anyone', 'search_catalogue', { ...spotOf(spot), query }, searchResultSchema);

/** Null when there is no such venue. */
export async function fetchMenu(venueId: string, maxItems?: number): Promise<Menu | null> {
  if (!z.regexes.guid.test(venueId)) return null;
  return callSql(
    'anyone',
    'venue_menu',
    { venue_id: venueId, max_items: maxItems },
    menuSchema.nullable(),
  );
}

export const fetchAdvertisedCodes = (): Promise<PromoCode[]> =>
  callSql('anyone', 'advertised_codes', {}, promoCodeSchema.array());

export const fetchUsualDishes = (spot: CityPoint): Promise<DishHit[]> =>
  callSql('customer', 'usual_dishes', spotOf(spot), dishHitSchema.array());

export const venueIdsSchema = z.array(z.string());

export const fetchFavourites = (): Promise<string[]> =>
  callSql('customer', 'my_favourites', {}, venueIdsSchema);

export const setFavourites = (venueIds: string[], favourite: boolean): Promise<string[]> =>
  callSql('customer', 'set_favourites', { venue_ids: venueIds, favourite }, venueIdsSchema);
