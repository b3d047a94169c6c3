import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { housesOf } from '@/supabase/functions/suggest-address/search/houses';

import { importAddresses } from './addresses';
import { BUNDLED_FOLDER, readList } from './list-files';

const HEADER = 'city,street,house,lat,lng';
const ARBAT = 'moscow,улица Арбат,10,55.751,37.596';
const TAGS = { 'addr:street': 'улица Арбат', 'addr:housenumber': '10' };
const CORNERS = [
  { type: 'node', id: 1, lat: 55.75, lon: 37.595 },
  { type: 'node', id: 2, lat: 55.752, lon: 37.597 },
];

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'kalach-addresses-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function run(source: string | Buffer): string {
  writeFileSync(join(folder, 'source'), source);
  return importAddresses([join(folder, 'source')], folder).join('\n');
}
const csv = (...rows: string[]) => [HEADER, ...rows].join('\n');
const overpass = (...elements: object[]) => JSON.stringify({ elements });
const feature = (type: string, coordinates: unknown) =>
  JSON.stringify({ type: 'Feature', properties: TAGS, geometry: { type, coordinates } });
const imported = () =>
  readList(folder).streets.flatMap((street) =>
    housesOf(street).map(({ label, lat, lng }) =>
      [street.city, street.name, label, lat, lng].join(),
    ),
  );

it.each([
  ['CSV', csv(ARBAT)],
  [
    'CSV from a spreadsheet',
    '\ufeffДома\r\n\r\nУлица;Дом;Широта;Долгота;Город\r\n улица  Арбат;10;55,751;37,596;г. Москва\r\n;;;;\r\n',
  ],
  ['a GeoJSON point', feature('Point', [37.596, 55.751])],
  ['a GeoJSON building', feature('Polygon', [CORNERS.map(({ lat, lon }) => [lon, lat])])],
  [
    'Overpass with centres',
    overpass({ type: 'way', id: 1, tags: TAGS, center: { lat: 55.751, lon: 37.596 } }),
  ],
  ['Overpass with geometry', overpass({ type: 'way', id: 1, tags: TAGS, geometry: CORNERS })],
  [
    'Overpass with references',
    overpass(
      { type: 'relation', id: 1, tags: TAGS, members: [{ type: 'way', ref: 1 }] },
      { type: 'way', id: 1, nodes: [1, 2] },
      ...CORNERS,
    ),
  ],
])('reads %s', (_, source) => {
  expect(run(source)).not.toContain('Skipped');
  expect(imported()).toEqual([ARBAT]);
});

it.each([
  ['moscow,,1,55.7,37.6', 'no street or place name'],
  ['moscow,????? ?????,1,55.7,37.6', 'damaged text'],
  ['moscow,Лесная улица,б/н,55.7,37.6', 'no house number'],
  ['moscow,Лесная улица,02.июн,55.7,37.6', 'house number turned into a date'],
  ['moscow,Лесная улица,1,,37.6', 'no position in degrees'],
  ['moscow,Лесная улица,1,9120.5,7433.1', 'no position in degrees'],
  ['moscow,Лесная улица,1,37.6,55.7', 'latitude and longitude swapped'],
  ['moscow,Лесная улица,1,55.8,49.1', 'far from Moscow and St. Petersburg'],
  ['spb,Лесная улица,1,55.7,37.6', 'positioned in the other city'],
  ['Химки,Лесная улица,1,55.9,37.4', 'in another town'],
  ['77,Лесная улица,1,55.7,37.6', 'city not recognised'],
  ['moscow,Лесная улица,1,55,7,37,6', 'more cells than headings'],
  [ARBAT, 'house already listed'],
])('skips %s: %s', (row, reason) => {
  expect(run(csv(ARBAT, row))).toContain(`Skipped 1 (${reason}): source row 3`);
  expect(imported()).toEqual([ARBAT]);
});

it.each([
  ['no column is headed lat, lng', 'street,house,x,y\nЛесная улица,1,5,6'],
  ['not UTF-8', Buffer.from([0xd3, 0xeb, 0xe8, 0xf6, 0xe0])],
  ['No usable address', csv()],
  ['row 2: Quoted field unterminated', csv('moscow,"Лесная улица,1,55.7,37.6', ARBAT)],
  ['broken or cut short', '{"elements": ['],
  ['not a GeoJSON', '[]'],
  ['Overpass stopped early', '{"elements": [], "remark": "runtime error: Query timed out"}'],
])('fails with "%s" and leaves the old list whole', (message, source) => {
  run(csv(ARBAT));

  expect(() => run(source)).toThrow(message);
  expect(imported()).toEqual([ARBAT]);
  expect(readdirSync(folder)).toEqual(['places.json', 'source', 'streets.json']);
});

it('refuses a list too large to deploy', () => {
  writeFileSync(join(folder, 'places.json'), `[${' '.repeat(10_000_000)}]`);

  expect(() => run(csv(ARBAT))).toThrow('too large to deploy');
  expect(readdirSync(folder)).not.toContain('streets.json');
});

it('keeps the places when given houses, and the houses when given places', () => {
  run(csv(ARBAT));
  expect(readList(folder).places).toEqual(readList(BUNDLED_FOLDER).places);

  run('city,kind,name,lat,lng\nmoscow,metro,Сокол,55.805,37.515');
  expect(imported()).toEqual([ARBAT]);

  run(csv(ARBAT));
  expect(readList(folder).places).toMatchObject([{ kind: 'metro', name: 'Сокол' }]);
});

it('takes a house as exact unless told otherwise', () => {
  run(`${HEADER},exact\n${ARBAT},\nmoscow,улица Арбат,20,55.75,37.59,FALSE`);

  expect(readList(folder).streets.flatMap(housesOf)).toMatchObject([
    { label: '10', exact: true },
    { label: '20', exact: false },
  ]);
});

it('puts a suburb before its street', () => {
  run(csv('г. Колпино,Тверская улица,7,59.73,30.58'));

  expect(imported()).toEqual(['spb,Колпино, Тверская улица,7,59.73,30.58']);
});

it('parts twin streets, but not a highway that crosses a forest', () => {
  const rows = (street: string, labels: number[]) =>
    labels.map((label, at) => `moscow,${street},${label},${at < 2 ? 55.7 : 55.74},37.6`);
  run(csv(...rows('Лесная улица', [1, 5, 1, 3]), ...rows('Дальнее шоссе', [1, 5, 101, 103])));

  expect(readList(folder).streets.map(({ name, houses }) => [name, houses.length])).toEqual([
    ['Дальнее шоссе', 4],
    ['Лесная улица', 2],
    ['Лесная улица', 2],
  ]);
});
