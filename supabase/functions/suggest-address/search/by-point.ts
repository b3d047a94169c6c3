import { nearestOnStreet, reachM } from './course.ts';
import type { Gazetteer } from './gazetteer.ts';
import { housesOf } from './houses.ts';
import { entrySuggestion, houseSuggestion } from './suggestion.ts';
import { distanceM, type Point } from '../../_shared/domain/geo.ts';
import { PIN_SNAP_M, type Suggestion } from '../../_shared/domain/suggestions.ts';

const MAX_STREETS = 5;
const MAX_STREET_DISTANCE_M = 1500;

/** The surveyed house under a pin, if there is one, and then the nearest streets. */
export function searchByPoint(gazetteer: Gazetteer, pin: Point): Suggestion[] {
  const nearby = gazetteer.streets
    .filter((street) => distanceM(pin, street) <= reachM(street) + MAX_STREET_DISTANCE_M)
    .map((street) => ({ street, ...nearestOnStreet(street, pin) }))
    .filter(({ metres }) => metres <= MAX_STREET_DISTANCE_M)
    .sort((a, b) => a.metres - b.metres);
  const underPin = nearby
    .filter(({ metres }) => metres <= PIN_SNAP_M)
    .flatMap(({ street }) =>
      housesOf(street).map((house) => ({ street, house, metres: distanceM(pin, house) })),
    )
    .filter(({ house, metres }) => house.exact && metres <= PIN_SNAP_M)
    .sort((a, b) => a.metres - b.metres);
  return [
    ...underPin.slice(0, 1).map(({ street, house }) => houseSuggestion(street, house)),
    ...nearby.slice(0, MAX_STREETS).map(({ street, spot }) => entrySuggestion(street, spot)),
  ];
}
