import { join, resolve } from 'node:path';

import type { AddressList } from '@/supabase/functions/suggest-address/list';

import { parseFile } from './files';

export const BUNDLED_FOLDER = resolve(__dirname, '../../supabase/functions/suggest-address/data');

export const listFile = (folder: string, part: keyof AddressList): string =>
  join(folder, `${part}.json`);

/** An entry a line, so that a change to the list makes a readable diff. */
export const formatEntries = (entries: object[]): string =>
  `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]\n`;

export function readList(folder: string): AddressList {
  return {
    streets: parseFile(listFile(folder, 'streets'), JSON.parse),
    places: parseFile(listFile(folder, 'places'), JSON.parse),
  };
}
