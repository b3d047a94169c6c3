import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CITIES, CITY_CENTRES } from '@domain/geo';

import { composeMap } from './map/compose';
import { readSources } from './map/sources';

for (const city of CITIES) {
  const file = `assets/map/${city}.json`;
  const json = JSON.stringify(composeMap(readSources(city), CITY_CENTRES[city]));
  writeFileSync(join(__dirname, '..', file), `${json}\n`);
  console.log(`${file}: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}
