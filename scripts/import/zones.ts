import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { CITIES, type City } from '@domain/geo';
import type { CityZone } from '@domain/zone';

import { readBorders } from './borders';
import { parseFile, replaceFiles } from './files';
import { drawOutlines, pointCount } from './outlines';
import { count, describeSkips } from './report';

const MIGRATIONS = resolve(__dirname, '../../supabase/migrations');

/** A name that sorts after every migration in the folder, whatever the clock says. */
function nextMigration(folder: string): string {
  const now = Number(new Date().toISOString().replace(/\D/g, '').slice(0, 14));
  const taken = (existsSync(folder) ? readdirSync(folder) : []).map((name) => parseInt(name) || 0);
  return join(folder, `${Math.max(now, ...taken.map((version) => version + 1))}_zones.sql`);
}

function toSql(zones: CityZone[]): string {
  const rows = zones.map(({ city, polygon }) => `  ('${city}', '${JSON.stringify(polygon)}')`);
  return `-- Written by \`npm run import:zones\`. Replaces every delivery zone.
delete from public.city_zones;

insert into public.city_zones (city, polygon) values
${rows.join(',\n')};
`;
}

function describeCity(city: City, all: CityZone[]): string {
  const zones = all.filter((zone) => zone.city === city);
  return zones.length > 0
    ? `${city}: ${count(zones.length, 'polygon')}, ${count(pointCount(zones), 'point')}.`
    : `${city}: no border, so this migration ends delivery there.`;
}

/** Writes a migration from GeoJSON borders, as the .sql file `out` or in the folder `out`. */
export function importZones(files: string[], out: string = MIGRATIONS): string[] {
  const sources = files.map((file) => parseFile(file, readBorders));
  const skipped = describeSkips(sources.flatMap(({ skips }) => skips));
  const { zones, toleranceM } = drawOutlines(sources.flatMap(({ borders }) => borders));
  if (zones.length === 0) {
    throw new Error([...skipped, `No border of either city in ${files.join(', ')}.`].join('\n'));
  }
  const migration = out.endsWith('.sql') ? out : nextMigration(out);
  replaceFiles(new Map([[migration, toSql(zones)]]));
  return [
    ...CITIES.map((city) => describeCity(city, zones)),
    ...(toleranceM > 0 ? [`Simplified to within ${toleranceM} m of the source.`] : []),
    ...skipped,
    `Wrote ${migration}.`,
  ];
}
