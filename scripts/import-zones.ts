import { runImport } from './import/command';
import { importZones } from './import/zones';

runImport(
  `Usage: npm run import:zones -- FILE... [--out DIR | --out FILE.sql]
Turns GeoJSON borders into a migration that replaces the delivery zones.`,
  importZones,
);
