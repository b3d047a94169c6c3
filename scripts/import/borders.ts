import * as z from 'zod';

import { parseQuery } from '@/supabase/functions/suggest-address/text/query';
import type { City } from '@domain/geo';

import { cityNear } from './check';
import { type Feature, readFeatures } from './geojson';
import type { Border } from './outlines';
import type { Skip } from './report';

const CITY_PROPERTIES = ['city', 'id', 'name', 'name:en'];

const ringSchema = z
  .array(z.tuple([z.number(), z.number()], z.number()))
  .refine((ring) => new Set(ring.map(String)).size >= 3)
  .transform((ring) =>
    String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)],
  );
const polygonsSchema = z.array(z.array(ringSchema).min(1)).min(1);

function cityOf({ properties }: Feature): City | undefined {
  const keys = properties?.city ? ['city'] : CITY_PROPERTIES;
  const names = keys.map((key) => parseQuery(String(properties?.[key] ?? '')));
  return names.find(({ city, terms }) => city && terms.length === 0)?.city ?? undefined;
}

function bordersOf(feature: Feature, where: string): Border[] | string {
  const city = cityOf(feature);
  if (!city) return 'its "city" property is not moscow or spb';
  const { type, coordinates } = feature.geometry ?? {};
  if (type !== 'Polygon' && type !== 'MultiPolygon') return 'not a Polygon or MultiPolygon';

  // Skipping a damaged border would quietly end delivery inside it, so these stop the import.
  const { data: polygons } = polygonsSchema.safeParse(
    type === 'Polygon' ? [coordinates] : coordinates,
  );
  if (!polygons)
    throw new Error(`${where} needs rings of three or more [longitude, latitude] points.`);
  const astray = polygons.flat(2).find(([lng, lat]) => cityNear({ lat, lng }) !== city);
  if (astray) {
    throw new Error(
      `${where} has the point [${astray.join(', ')}], far from ${city}. ` +
        'Points must be [longitude, latitude] in degrees.',
    );
  }
  return polygons.map((rings) => ({ city, rings }));
}

/** The polygons of the two cities in a GeoJSON text. */
export function readBorders(text: string): { borders: Border[]; skips: Skip[] } {
  const skips: Skip[] = [];
  const borders = readFeatures(JSON.parse(text)).flatMap((feature, index) => {
    const name = feature.properties?.name;
    const where = `feature ${index + 1}${name ? ` ${JSON.stringify(name)}` : ''}`;
    const result = bordersOf(feature, where);
    if (typeof result !== 'string') return result;
    skips.push({ where, reason: result });
    return [];
  });
  return { borders, skips };
}
