import * as z from 'zod';

import { type Position, shapeRecord, type SourceRecord } from './record';

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
});
export type Feature = z.infer<typeof featureSchema>;

/** The features of a FeatureCollection, or a lone Feature. */
export function readFeatures(json: unknown): Feature[] {
  const root = z.looseObject({ type: z.enum(['Feature', 'FeatureCollection']) }).safeParse(json);
  if (!root.success) throw new Error('this JSON is not a GeoJSON Feature or FeatureCollection.');
  return featureSchema.array().parse(root.data.type === 'Feature' ? [json] : root.data.features);
}

function positionsIn(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates)) return [];
  const [lng, lat] = coordinates as unknown[];
  return typeof lng === 'number' && typeof lat === 'number'
    ? [[lng, lat]]
    : coordinates.flatMap(positionsIn);
}

export function readGeoJson(json: unknown): SourceRecord[] {
  return readFeatures(json).map(({ properties, geometry }, index) =>
    shapeRecord(`feature ${index + 1}`, properties ?? {}, positionsIn(geometry?.coordinates)),
  );
}
