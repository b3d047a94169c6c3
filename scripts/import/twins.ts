import { leadingNumber } from '@/supabase/functions/suggest-address/search/houses';
import { distanceM } from '@domain/geo';

import type { SourceHouse } from './check';

const NEIGHBOURS_M = 2000;
// A highway can cross this much forest, but its numbers then carry on rather than start again.
const LONGEST_GAP_M = 8000;

const within = (metres: number, some: SourceHouse[], others: SourceHouse[]): boolean =>
  some.some((house) => others.some((other) => distanceM(house, other) <= metres));

function numbersOverlap(some: SourceHouse[], others: SourceHouse[]): boolean {
  const [a = [], b = []] = [some, others].map((houses) =>
    houses.map(({ label }) => leadingNumber(label)),
  );
  return Math.min(...a) <= Math.max(...b) && Math.min(...b) <= Math.max(...a);
}

function merge(
  groups: SourceHouse[][],
  joined: (some: SourceHouse[], others: SourceHouse[]) => boolean,
): SourceHouse[][] {
  let merged: SourceHouse[][] = [];
  for (const group of groups) {
    const [home, ...bridged] = merged.filter((other) => joined(group, other));
    if (home) for (const house of [...bridged, group].flat()) home.push(house);
    merged = home ? merged.filter((other) => !bridged.includes(other)) : [...merged, group];
  }
  return merged;
}

/** Parts the houses that share a street name into the separate streets that bear it. */
export function splitTwins(houses: SourceHouse[]): SourceHouse[][] {
  // Approximate anchors are far apart by nature.
  if (houses.some(({ exact }) => !exact)) return [houses];
  const stretches = merge(
    houses.map((house) => [house]),
    (some, others) => within(NEIGHBOURS_M, some, others),
  );
  return merge(
    stretches,
    (some, others) => !numbersOverlap(some, others) && within(LONGEST_GAP_M, some, others),
  );
}
