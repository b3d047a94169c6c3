import type { Entry } from './gazetteer.ts';
import type { House } from './houses.ts';
import type { Point } from '../../_shared/domain/geo.ts';
import type { Suggestion } from '../../_shared/domain/suggestions.ts';

export function entrySuggestion(entry: Entry, { lat, lng }: Point = entry): Suggestion {
  const { kind, city, name, district } = entry;
  return { kind, city, street: name, house: null, district, lat, lng, exact: false };
}

export function houseSuggestion(entry: Entry, house: House): Suggestion {
  return {
    ...entrySuggestion(entry, house),
    kind: 'house',
    house: house.label,
    exact: house.exact,
  };
}
