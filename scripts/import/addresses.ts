import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { AddressList, ListedStreet } from '@/supabase/functions/suggest-address/list';
import { CITIES, type City } from '@domain/geo';

import { checkRecords } from './check';
import { readCsv } from './csv';
import { parseFile, replaceFiles } from './files';
import { readGeoJson } from './geojson';
import { BUNDLED_FOLDER, formatEntries, listFile } from './list-files';
import { readOverpass } from './overpass';
import type { SourceRecord } from './record';
import { count, describeSkips } from './report';
import { gatherStreets } from './streets';

// A function may weigh 20 MB with its code, or 5 MB when Supabase bundles it on its own servers.
const MAX_LIST_MB = 10;
const SERVER_BUNDLED_MB = 4;

function readSource(text: string): SourceRecord[] {
  if (!/^\s*[{[]/.test(text)) return readCsv(text);
  const json: object = JSON.parse(text);
  return 'elements' in json ? readOverpass(json) : readGeoJson(json);
}

function readRecords(file: string): SourceRecord[] {
  const name = basename(file);
  return parseFile(file, readSource).map((record) => ({
    ...record,
    where: `${name} ${record.where}`,
  }));
}

/** The new text of one file of the list. What the sources lack stays as it was. */
function render(folder: string, list: AddressList, part: keyof AddressList): [string, string] {
  const file = listFile(folder, part);
  if (list[part].length > 0) return [file, formatEntries(list[part])];
  return [file, readFileSync(existsSync(file) ? file : listFile(BUNDLED_FOLDER, part), 'utf8')];
}

function describeCity(city: City, all: ListedStreet[]): string {
  const streets = all.filter((street) => street.city === city);
  const total = streets.reduce(
    (sum, { houses, anchors }) => sum + houses.length + anchors.length,
    0,
  );
  return total > 0
    ? `${city}: ${count(total, 'house')} on ${count(streets.length, 'street')}.`
    : `${city}: no houses, so none of its streets will be found. Import both cities together.`;
}

/** Rewrites the address list in `folder` from the files, and says what it did. */
export function importAddresses(files: string[], folder: string = BUNDLED_FOLDER): string[] {
  const { houses, places, skips } = checkRecords(files.flatMap(readRecords));
  const { streets, skips: repeats } = gatherStreets(houses);
  const skipped = describeSkips([...skips, ...repeats]);
  if (streets.length + places.length === 0) {
    throw new Error([...skipped, `No usable address in ${files.join(', ')}.`].join('\n'));
  }

  const list = { streets, places };
  const texts = new Map([render(folder, list, 'streets'), render(folder, list, 'places')]);
  const megabytes = Buffer.byteLength([...texts.values()].join('')) / 1e6;
  const size = `${megabytes.toFixed(1)} MB`;
  if (megabytes > MAX_LIST_MB) {
    throw new Error(
      `The list is too large to deploy: ${size}, and the limit is ${MAX_LIST_MB} MB.`,
    );
  }
  replaceFiles(texts);

  return [
    ...(streets.length > 0
      ? CITIES.map((city) => describeCity(city, streets))
      : ['Streets: kept.']),
    `Metro stations and districts: ${places.length || 'kept'}.`,
    ...skipped,
    `Wrote ${size} to ${folder}.`,
    ...(megabytes > SERVER_BUNDLED_MB ? ['At this size, deploy with Docker, not --use-api.'] : []),
  ];
}
