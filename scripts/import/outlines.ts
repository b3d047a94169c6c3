import { simplify } from '@turf/simplify';
import type { Position } from 'geojson';

import type { City, Point } from '@domain/geo';
import type { CityZone } from '@domain/zone';

/** A GeoJSON polygon: its outer ring, then its holes. */
export type Border = { city: City; rings: Position[][] };

/** Every phone downloads the zones, and this many points are about 130 KB. */
const MAX_ZONE_POINTS = 4000;
const TOLERANCES_M = [0, 2, 5, 10, 20, 30, 50, 100];
const METRES_PER_DEGREE = 111_000;

const toMetre = (degrees = 0): number => Number(degrees.toFixed(5));

function simplifyRing(ring: Position[], toleranceM: number): Point[] {
  const tolerance = toleranceM / METRES_PER_DEGREE;
  const { coordinates } = simplify(
    { type: 'LineString', coordinates: ring },
    { tolerance, highQuality: true },
  );
  // An islet smaller than the tolerance would shrink to a line.
  const kept = coordinates.length > 3 ? coordinates : ring;
  return kept.map(([lng, lat]) => ({ lat: toMetre(lat), lng: toMetre(lng) }));
}

/**
 * Joins closed rings into one, going out to each hole and back along the same line. The even-odd
 * rule counts that line twice, so it changes nothing, and the holes stay outside.
 */
function joinRings([outer = [], ...holes]: Point[][]): Point[] {
  return [...outer, ...holes.flatMap((hole) => [...hole, ...outer.slice(0, 1)])].slice(0, -1);
}

export const pointCount = (zones: CityZone[]): number =>
  zones.reduce((total, { polygon }) => total + polygon.length, 0);

/** Single-ring zones, simplified no more than it takes to fit the limit on points. */
export function drawOutlines(borders: Border[]): { zones: CityZone[]; toleranceM: number } {
  for (const toleranceM of TOLERANCES_M) {
    const zones = borders.map(({ city, rings }) => ({
      city,
      polygon: joinRings(rings.map((ring) => simplifyRing(ring, toleranceM))),
    }));
    if (pointCount(zones) <= MAX_ZONE_POINTS) return { zones, toleranceM };
  }
  throw new Error(`Even simplified, the borders have over ${MAX_ZONE_POINTS} points.`);
}
