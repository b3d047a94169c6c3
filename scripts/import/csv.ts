import { parse } from 'papaparse';

import { type Field, locateFields, type SourceRecord, toRecord } from './record';

const HOUSE_COLUMNS: Field[] = ['street', 'house', 'lat', 'lng'];
const PLACE_COLUMNS: Field[] = ['kind', 'name', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
// Spreadsheets often have a title above the header.
const HEADER_WITHIN_ROWS = 20;

function missingColumns(headings: string[]): Field[] {
  const at = locateFields(headings);
  const missing = (columns: Field[]): Field[] => columns.filter((column) => at[column] < 0);
  return missing(PLACE_COLUMNS).length === 0 ? [] : missing(HOUSE_COLUMNS);
}

function findHeader(text: string): { delimiter: string; row: number; headings: string[] } {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS }).data.map((headings, row) => ({
      delimiter,
      row,
      headings,
      missing: missingColumns(headings),
    })),
  ).sort((a, b) => a.missing.length - b.missing.length);
  if (best?.missing.length === 0) return best;
  throw new Error(
    `no column is headed ${(best?.missing ?? HOUSE_COLUMNS).join(', ')}. ` +
      'The header must be city,street,house,lat,lng, with positions in degrees.',
  );
}

export function readCsv(source: string): SourceRecord[] {
  const text = source.replace(/\r\n?/g, '\n');
  const { delimiter, row: headerRow, headings } = findHeader(text);
  const { data, errors } = parse<string[]>(text, { delimiter });
  // A stray quote swallows the rows after it, so nothing further can be trusted.
  if (errors[0]) throw new Error(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}.`);
  const at = locateFields(headings);
  return data.flatMap((cells, row) => {
    const filled = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (row <= headerRow || filled === 0) return [];
    const record = toRecord(`row ${row + 1}`, at, cells);
    return filled > headings.length ? { ...record, problem: 'more cells than headings' } : record;
  });
}
