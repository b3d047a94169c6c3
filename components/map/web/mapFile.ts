import type { Point } from '@domain/geo';

export const AREA_KINDS = ['water', 'island', 'park', 'landmark'] as const;
export const LINE_KINDS = ['river', 'rail', 'street', 'avenue', 'boulevard', 'highway'] as const;
export const PLACE_KINDS = ['city', 'metro', 'district'] as const;
export type FeatureKind = (typeof AREA_KINDS | typeof LINE_KINDS | typeof PLACE_KINDS)[number];

/** A file in assets/map. Within a kind, the best known come first. */
export type MapFile = Partial<
  Record<FeatureKind, { name?: string; widthM?: number; path: number[] }[]>
>;

const STEPS_PER_DEGREE = 100_000;

/** Each point becomes its latitude and longitude steps, of about a metre, from the one before. */
export function packPath(points: Point[]): number[] {
  return points
    .flatMap(({ lat, lng }) => [lat, lng])
    .map((degrees) => Math.round(degrees * STEPS_PER_DEGREE))
    .map((steps, index, all) => steps - (all[index - 2] ?? 0));
}

export function unpackPath(path: number[]): Point[] {
  const points: Point[] = [];
  for (let index = 0, lat = 0, lng = 0; index < path.length; index += 2) {
    lat += path[index] ?? 0;
    lng += path[index + 1] ?? 0;
    points.push({ lat: lat / STEPS_PER_DEGREE, lng: lng / STEPS_PER_DEGREE });
  }
  return points;
}
