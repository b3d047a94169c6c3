import { importAddresses } from './import/addresses';
import { runImport } from './import/command';

runImport(
  `Usage: npm run import:addresses -- FILE... [--out DIR]
Rewrites the bundled address list from CSV (city,street,house,lat,lng), GeoJSON or Overpass JSON.`,
  importAddresses,
);
