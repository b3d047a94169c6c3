import { distanceM, type Point } from '../../_shared/domain/geo.ts';
import { type ListedStreet, pointBetween, unpackPoint } from '../list.ts';
import { housesOf } from './houses.ts';

// Surveyed houses further apart than this say nothing of what lies between them.
const MAX_SURVEYED_LINK_M = 600;

const reaches = new WeakMap<ListedStreet, number>();

/** A distance from the street's own point that none of its houses exceeds. */
export function reachM(street: ListedStreet): number {
  let reach = reaches.get(street);
  if (reach === undefined) {
    let [south, west] = [0, 0];
    for (const house of street.houses.concat(street.anchors)) {
      south = Math.min(south, -Math.abs(house[1]));
      west = Math.min(west, -Math.abs(house[2]));
    }
    reach = distanceM(street, unpackPoint(['', south, west], street));
    reaches.set(street, reach);
  }
  return reach;
}

function nearestOnLine(point: Point, from: Point, to: Point): Point {
  const lngScale = Math.cos((point.lat * Math.PI) / 180);
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * lngScale;
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * lngScale * east;
  const share = along > 0 ? Math.min(1, along / (north ** 2 + east ** 2)) : 0;
  return pointBetween(from, to, share);
}

/** The closest spot on the line that joins a street's houses in the order of their numbers. */
export function nearestOnStreet(
  street: ListedStreet,
  point: Point,
): { spot: Point; metres: number } {
  let nearest = { spot: point, metres: Infinity };
  housesOf(street).forEach((house, at, houses) => {
    const next = houses[at + 1] ?? house;
    const linked = !house.exact || distanceM(house, next) <= MAX_SURVEYED_LINK_M;
    const spot = nearestOnLine(point, house, linked ? next : house);
    const metres = distanceM(point, spot);
    if (metres < nearest.metres) nearest = { spot, metres };
  });
  return nearest;
}
