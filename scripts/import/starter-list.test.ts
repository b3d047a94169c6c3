import { translate, WIKIPEDIA } from 'iuliia';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { searchByText } from '@/supabase/functions/suggest-address/search/by-text';
import { buildGazetteer } from '@/supabase/functions/suggest-address/search/gazetteer';

import { importAddresses } from './addresses';
import { readList } from './list-files';

const SOURCES = ['houses-moscow.csv', 'houses-spb.csv', 'places.csv'];

const folder = mkdtempSync(join(tmpdir(), 'kalach-starter-'));
afterAll(() => rmSync(folder, { recursive: true }));

const report = importAddresses(
  SOURCES.map((file) => join(__dirname, '../geography', file)),
  folder,
);
const list = readList(folder);
const gazetteer = buildGazetteer(list);

it('imports every row of the starter list', () => {
  expect(report.join('\n')).not.toContain('Skipped');
});

describe.each([
  ['Russian', (text: string) => text],
  ['English', (text: string) => translate(text, WIKIPEDIA)],
])('as the app shows it in %s', (_, show) => {
  it('finds a house on every starter street first', () => {
    const missed = list.streets.filter(({ name, city }) => {
      const [first] = searchByText(gazetteer, show(`${name}, 999`), city).suggestions;
      return first?.street !== name || first.house !== '999';
    });
    expect(missed.map(({ name }) => name)).toEqual([]);
  });

  it('finds every station and district', () => {
    const missed = list.places.filter(({ name, city, kind }) =>
      searchByText(gazetteer, show(name), city).suggestions.every(
        (found) => found.street !== name || found.kind !== kind,
      ),
    );
    expect(missed).toEqual([]);
  });
});
