import { distanceM, type Point } from '../../_shared/domain/geo.ts';
import { type ListedStreet, pointBetween, unpackHouse } from '../list.ts';
import { housesOf } from './houses.ts';

// Surveyed houses further apart than this say nothing of what lies between them.
const MAX_SURVEYED_LINK_M = 600;

const reaches = new WeakMap<ListedStreet, number>();

/** How far the street's furthest house is from its own point. Every pin asks this of every street. */
export function reachM(street: ListedStreet): number {
  let reach = reaches.get(street);
  if (reach === undefined) {
    reach = [...street.houses, ...street.anchors].reduce(
      (furthest, house) => Math.max(furthest, distanceM(street, unpackHouse(house, street))),
      0,
    );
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
