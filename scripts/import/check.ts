import * as z from 'zod';

import type { ListedPlace } from '@/supabase/functions/suggest-address/list';
import { parseHouse } from '@/supabase/functions/suggest-address/text/house-number';
import { parseQuery } from '@/supabase/functions/suggest-address/text/query';
import { otherTownTerms } from '@/supabase/functions/suggest-address/text/towns';
import {
  CITIES,
  CITY_CENTRES,
  type City,
  type CityPoint,
  distanceM,
  type Point,
  pointSchema,
} from '@domain/geo';

import type { SourceRecord } from './record';
import type { Skip } from './report';

export type SourceHouse = CityPoint & {
  where: string;
  street: string;
  label: string;
  exact: boolean;
};

const CITY_RADIUS_M = 100_000;
const MAX_NAME_LENGTH = 120;
const MAX_HOUSE_LENGTH = 40;
const DAMAGED = /[\p{Cc}\p{Cs}\ufffd]|\?\?/u;
// What a spreadsheet makes of house 2/6.
const DATE =
  /^\d+[.-](?:янв|фев|мар|апр|май|июн|июл|авг|сен|окт|ноя|дек|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|^\d+[./]\d+[./]\d{4}|^\d{4}-\d\d-\d\d/i;
const SETTLEMENT_TYPE = /^(?:город|пос[её]лок|деревня|пос|[гпд])[. ]+/i;
const SUBURB_NAME = /^(?:[а-яё][а-яё\d .-]{0,59})?$/i;
const flagSchema = z.stringbool();

type CityCell = { city: City | null; otherTown: boolean; suburb: string };
const cityCells = new Map<string, CityCell>();

function readCityCell(text: string): CityCell {
  let cell = cityCells.get(text);
  if (!cell) {
    const name = text.replace(SETTLEMENT_TYPE, '');
    const { city, terms } = parseQuery(name);
    cell = { city, otherTown: otherTownTerms(terms).length > 0, suburb: city ? '' : name };
    cityCells.set(text, cell);
  }
  return cell;
}

const degrees = (text: string): number => (text === '' ? NaN : Number(text.replace(',', '.')));

export const cityNear = (point: Point): City | undefined =>
  CITIES.find((city) => distanceM(point, CITY_CENTRES[city]) <= CITY_RADIUS_M);

function locate(record: SourceRecord): CityPoint | string {
  const { data: point } = pointSchema.safeParse({
    lat: degrees(record.lat),
    lng: degrees(record.lng),
  });
  if (!point) return 'no position in degrees';
  const named = readCityCell(record.city);
  if (named.otherTown) return 'in another town';
  if (!SUBURB_NAME.test(named.suburb)) return 'city not recognised';
  const city = cityNear(point);
  if (city)
    return (named.city ?? city) === city ? { city, ...point } : 'positioned in the other city';
  return cityNear({ lat: point.lng, lng: point.lat })
    ? 'latitude and longitude swapped'
    : 'far from Moscow and St. Petersburg';
}

function nameProblem(name: string): string | undefined {
  if (DAMAGED.test(name)) return 'damaged text';
  if (!/\p{L}/u.test(name)) return 'no street or place name';
  return name.length > MAX_NAME_LENGTH ? `name over ${MAX_NAME_LENGTH} characters` : undefined;
}

function houseProblem(label: string): string | undefined {
  if (label.length > MAX_HOUSE_LENGTH) return `house number over ${MAX_HOUSE_LENGTH} characters`;
  if (DAMAGED.test(label)) return 'damaged text';
  if (DATE.test(label)) return 'house number turned into a date';
  return parseHouse(label) ? undefined : 'no house number';
}

function checkHouse(record: SourceRecord): SourceHouse | string {
  const point = nameProblem(record.street) ?? houseProblem(record.house) ?? locate(record);
  if (typeof point === 'string') return point;
  const exact = record.exact === '' || flagSchema.safeParse(record.exact).data;
  if (exact === undefined) return '"exact" is neither true nor false';
  const { suburb } = readCityCell(record.city);
  const located = suburb === '' || record.street.split(',')[0] === suburb;
  const street = located ? record.street : `${suburb}, ${record.street}`;
  return { ...point, where: record.where, street, label: record.house, exact };
}

function checkPlace(record: SourceRecord, kind: ListedPlace['kind']): ListedPlace | string {
  const point = nameProblem(record.name) ?? locate(record);
  return typeof point === 'string' ? point : { kind, name: record.name, ...point };
}

/** Sorts records into houses, places, and those that cannot be used, each with its reason. */
export function checkRecords(records: SourceRecord[]): {
  houses: SourceHouse[];
  places: ListedPlace[];
  skips: Skip[];
} {
  const houses: SourceHouse[] = [];
  const places: ListedPlace[] = [];
  const skips: Skip[] = [];
  for (const record of records) {
    const kind = record.kind.toLowerCase();
    const isPlace = kind === 'metro' || kind === 'district';
    const result = record.problem ?? (isPlace ? checkPlace(record, kind) : checkHouse(record));
    if (typeof result === 'string') skips.push({ where: record.where, reason: result });
    else if ('kind' in result) places.push(result);
    else houses.push(result);
  }
  return { houses, places, skips };
}
