import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { cityAt, cityZoneSchema } from '@domain/zone';

import { pointCount } from './outlines';
import { importZones } from './zones';

const folder = mkdtempSync(join(tmpdir(), 'kalach-zones-'));
const source = join(folder, 'borders.geojson');
const migration = join(folder, 'zones.sql');
afterAll(() => rmSync(folder, { recursive: true }));

const circle = (lng: number, lat: number, radius: number, corners = 8) =>
  Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    return [lng + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });
const feature = (properties: object, coordinates: unknown, type = 'Polygon') => ({
  properties,
  geometry: { type, coordinates },
});
const MOSCOW = feature({ city: 'moscow' }, [circle(37.6, 55.7, 0.2)]);

function run(features: object[], out = migration): string {
  writeFileSync(source, JSON.stringify({ type: 'FeatureCollection', features }));
  return importZones([source], out).join('\n');
}
const written = () =>
  [...readFileSync(migration, 'utf8').matchAll(/\('(\w+)', '(.+)'\)/g)].map(([, city, polygon]) =>
    cityZoneSchema.parse({ city, polygon: JSON.parse(polygon ?? '') }),
  );

it('keeps holes outside, and every part of a MultiPolygon inside', () => {
  const holed = [circle(37.6, 55.7, 0.2), circle(37.5, 55.65, 0.02), circle(37.6, 55.8, 0.02)];
  run([feature({ name: 'Москва' }, [holed, [circle(37.2, 56, 0.05)]], 'MultiPolygon')]);
  const at = (lng: number, lat: number) => cityAt({ lat, lng }, written());

  expect([at(37.5, 55.65), at(37.6, 55.8), at(37.35, 55.9)]).toEqual([null, null, null]);
  for (const city of [at(37.45, 55.66), at(37.6, 55.68), at(37.55, 55.79), at(37.2, 56)]) {
    expect(city).toBe('moscow');
  }
});

it('simplifies a detailed border without moving it by more than it says', () => {
  const report = run([feature({ city: 'spb' }, [circle(30.3, 59.9, 0.2, 10_000)])]);

  expect(report).toContain('within 2 m');
  expect(pointCount(written())).toBeLessThan(1000);
  expect(cityAt({ lat: 60.0999, lng: 30.3 }, written())).toBe('spb');
  expect(cityAt({ lat: 60.1001, lng: 30.3 }, written())).toBeNull();
});

it('says what it skipped, and which city is left unserved', () => {
  const report = run([
    MOSCOW,
    { ...MOSCOW, properties: { name: 'МКАД' } },
    feature({ city: 'spb' }, [30.3, 59.9], 'Point'),
  ]);

  expect(report).toContain('(its "city" property is not moscow or spb): feature 2 "МКАД"');
  expect(report).toContain('(not a Polygon or MultiPolygon): feature 3');
  expect(report).toContain('spb: no border');
  expect(written()).toHaveLength(1);
});

it.each([
  ['No border of either city', []],
  ['must be [longitude, latitude]', [feature({ city: 'moscow' }, [circle(55.7, 37.6, 0.1)])]],
  ['three or more', [MOSCOW, feature({ city: 'spb' }, [circle(30.3, 59.9, 0.1, 2)])]],
])('fails with "%s" and leaves the old migration whole', (message, features) => {
  run([MOSCOW]);
  const before = written();

  expect(() => run(features)).toThrow(message);
  expect(written()).toEqual(before);
});

it('names a new migration to run after the others', () => {
  writeFileSync(join(folder, '99990101000000_latest.sql'), '');
  run([MOSCOW], folder);

  expect(readdirSync(folder)).toContain('99990101000001_zones.sql');
});
