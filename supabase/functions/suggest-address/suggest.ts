import { searchByPoint } from './search/by-point.ts';
import { searchByText } from './search/by-text.ts';
import type { Gazetteer } from './search/gazetteer.ts';
import type { SuggestReply, SuggestRequest } from '../_shared/domain/suggestions.ts';
import { cityAt, type CityZone } from '../_shared/domain/zone.ts';

/** Answers a request. Only a pin needs the zones, so typing never waits for the database. */
export async function suggest(
  request: SuggestRequest,
  gazetteer: Gazetteer,
  zones: () => Promise<CityZone[]>,
): Promise<SuggestReply> {
  if ('query' in request) return searchByText(gazetteer, request.query, request.city);
  const outsideZone = cityAt(request.point, await zones()) === null;
  return { suggestions: outsideZone ? [] : searchByPoint(gazetteer, request.point), outsideZone };
}
