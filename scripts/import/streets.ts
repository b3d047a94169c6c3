import { groupBy } from '@/supabase/functions/suggest-address/group';
import {
  type ListedStreet,
  type PackedHouse,
  packHouse,
} from '@/supabase/functions/suggest-address/list';
import { normalise } from '@/supabase/functions/suggest-address/text/spelling';

import type { SourceHouse } from './check';
import type { Skip } from './report';
import { splitTwins } from './twins';

const byLabel = new Intl.Collator('ru', { numeric: true });

function packStreet(name: string, houses: SourceHouse[]): ListedStreet[] {
  const sorted = houses.toSorted((a, b) => byLabel.compare(a.label, b.label));
  const middle = sorted[Math.floor(sorted.length / 2)];
  if (!middle) return [];
  const pack = (exact: boolean): PackedHouse[] =>
    sorted
      .filter((house) => house.exact === exact)
      .map((house) => packHouse(house.label, house, middle));
  const { city, lat, lng } = middle;
  return [{ city, name, lat, lng, houses: pack(true), anchors: pack(false) }];
}

/**
 * Gathers houses into streets. Those with most surveyed houses come first, as the likeliest to be
 * typed, and the rest keep the order of the source.
 */
export function gatherStreets(houses: SourceHouse[]): { streets: ListedStreet[]; skips: Skip[] } {
  const skips: Skip[] = [];
  const withoutRepeats = (street: SourceHouse[]): SourceHouse[] => {
    const exactFirst = street.toSorted((a, b) => Number(b.exact) - Number(a.exact));
    const repeats = groupBy(exactFirst, ({ label }) => [label.toLowerCase().replaceAll(' ', '')]);
    return [...repeats.values()].map(([house, ...repeated]) => {
      for (const { where } of repeated) skips.push({ where, reason: 'house already listed' });
      return house;
    });
  };
  const namesakes = groupBy(houses, ({ city, street }) => [city + normalise(street)]);
  const streets = [...namesakes.values()]
    .flatMap((named) =>
      splitTwins(named).flatMap((street) => packStreet(named[0].street, withoutRepeats(street))),
    )
    .sort((a, b) => b.houses.length - a.houses.length);
  return { streets, skips };
}
