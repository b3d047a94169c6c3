import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { brandCovers } from './brands/covers';
import { marks } from './brands/marks';
import { files, fingerprints } from './catalogue';
import rendered from './rendered.json';

const ROOT = path.join(__dirname, '../..');
const asset = (file: string) => path.join(ROOT, 'assets', file);

const filesIn = (folder: string) =>
  readdirSync(asset(folder), { recursive: true, encoding: 'utf8' })
    .map((file) => asset(`${folder}/${file}`))
    .filter((file) => statSync(file).isFile());

test('the assets were rendered from the drawings as they stand', () => {
  expect(rendered).toEqual(fingerprints);
});

test('the asset folders hold every picture, the index and nothing else', () => {
  expect([...filesIn('pictures'), ...filesIn('app')].sort()).toEqual(
    [...Object.keys(files), 'pictures/index.ts'].map(asset).sort(),
  );
});

test('each file is an image of the size that the catalogue gives it', async () => {
  for (const [file, { width, height }] of Object.entries(files)) {
    expect({ file, ...(await sharp(asset(file)).metadata()) }).toMatchObject({
      file,
      width,
      height,
    });
  }
});

test('the bundled pictures stay within 50 kB each and 4.5 MB in all', () => {
  const sizes = filesIn('pictures').map((file) => ({ file, bytes: statSync(file).size }));
  expect(sizes.filter(({ bytes }) => bytes > 50_000)).toEqual([]);
  expect(sizes.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(4_500_000);
});

test('each brand of the demo catalogue has a cover and a mark', () => {
  const brands = readdirSync(path.join(ROOT, 'supabase/seed/brands')).map(
    (file) => path.parse(file).name,
  );
  expect(Object.keys(brandCovers).sort()).toEqual(brands.sort());
  expect(Object.keys(marks).sort()).toEqual([...brands, 'fallback'].sort());
});
