import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'papaparse';
import * as z from 'zod';

import { AREA_KINDS, LINE_KINDS, PLACE_KINDS } from '@/components/map/web/mapFile';
import { type City, pointSchema } from '@domain/geo';

const degrees = { lat: z.coerce.number(), lng: z.coerce.number() };
const houseSchema = z.object({ street: z.string(), ...degrees });
const placeSchema = z.object({ kind: z.enum(PLACE_KINDS), name: z.string(), ...degrees });

/** A leg is a point, "55.75 37.62", or the name of a listed street. */
function parseLeg(leg: string) {
  if (/\p{L}/u.test(leg)) return leg;
  const [lat, lng] = leg.split(' ').map(Number);
  return pointSchema.parse({ lat, lng });
}

const strokeSchema = z.object({
  kind: z.enum([...AREA_KINDS, ...LINE_KINDS, ...PLACE_KINDS]),
  name: z.string(),
  width: z.coerce.number(),
  course: z.string().transform((course) => course.split(';').map((leg) => parseLeg(leg.trim()))),
});

export interface Sources {
  sketch: z.infer<typeof strokeSchema>[];
  houses: z.infer<typeof houseSchema>[];
  places: z.infer<typeof placeSchema>[];
}

function readRows<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  const text = readFileSync(join(__dirname, '..', file), 'utf8');
  const rows = z.array(schema).safeParse(parse(text, { header: true, skipEmptyLines: true }).data);
  if (!rows.success) throw new Error(`scripts/${file}:\n${z.prettifyError(rows.error)}`);
  return rows.data;
}

export function readSources(city: City): Sources {
  const places = readRows('geography/places.csv', placeSchema.extend({ city: z.string() }));
  return {
    sketch: readRows(`map/sketch-${city}.csv`, strokeSchema),
    houses: readRows(`geography/houses-${city}.csv`, houseSchema),
    places: places.filter((place) => place.city === city),
  };
}
