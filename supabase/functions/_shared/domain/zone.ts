import * as z from 'zod';

import { type City, citySchema, type Point, pointSchema } from './geo.ts';

export const cityZoneSchema = z.object({ city: citySchema, polygon: z.array(pointSchema) });
export type CityZone = z.infer<typeof cityZoneSchema>;

/** Even-odd rule: a ray from inside crosses the outline an odd number of times. */
export function insidePolygon(point: Point, polygon: readonly Point[]): boolean {
  let inside = false;
  let from = polygon[polygon.length - 1];
  for (const to of polygon) {
    if (from && from.lat > point.lat !== to.lat > point.lat) {
      const share = (point.lat - from.lat) / (to.lat - from.lat);
      if (point.lng < from.lng + share * (to.lng - from.lng)) inside = !inside;
    }
    from = to;
  }
  return inside;
}

/** The served city that holds the point, or null outside every zone. */
export function cityAt(point: Point, zones: readonly CityZone[]): City | null {
  return zones.find((zone) => insidePolygon(point, zone.polygon))?.city ?? null;
}
