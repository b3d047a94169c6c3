import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';

import { assetIndex } from './pictures/asset-index';
import { files, fingerprints } from './pictures/catalogue';
import { compose, type Picture } from './pictures/compose';
import { writeContactSheet } from './pictures/contact-sheet';
import lastRendered from './pictures/rendered.json';

const WEBP = {
  preset: 'photo',
  quality: 76,
  alphaQuality: 90,
  effort: 5,
  smartSubsample: true,
  smartDeblock: true,
} as const;

const asset = (file: string): string => path.join(__dirname, '../assets', file);

async function render(file: string, picture: Picture): Promise<void> {
  const image = await compose(picture);
  await mkdir(path.dirname(file), { recursive: true });
  await (
    file.endsWith('.webp')
      ? image.webp(WEBP)
      : image.png({ compressionLevel: 9, adaptiveFiltering: true })
  ).toFile(file);
}

async function writeFormatted(filepath: string, source: string): Promise<void> {
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

async function main(): Promise<void> {
  const { sheet } = parseArgs({ options: { sheet: { type: 'string' } } }).values;
  const rendered: Record<string, string> = lastRendered;
  const stale = Object.entries(files).filter(
    ([file]) => rendered[file] !== fingerprints[file] || !existsSync(asset(file)),
  );
  const dropped = Object.keys(rendered).filter((file) => !(file in files));

  await Promise.all(dropped.map((file) => rm(asset(file), { force: true })));
  await Promise.all(stale.map(([file, picture]) => render(asset(file), picture)));
  await writeFormatted(asset('pictures/index.ts'), assetIndex());
  await writeFormatted(
    path.join(__dirname, 'pictures/rendered.json'),
    JSON.stringify(fingerprints),
  );
  if (sheet) await writeContactSheet(Object.keys(files).map(asset), sheet);
  console.log(
    `Rendered ${stale.length} of ${Object.keys(files).length} pictures and removed ${dropped.length}.`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
