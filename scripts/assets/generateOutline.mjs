// Regenerates the outline that the browser preview draws, from Natural Earth (public domain).
import { readFile, writeFile } from 'node:fs/promises';

import { feature } from 'topojson-client';

const world = JSON.parse(await readFile('node_modules/world-atlas/countries-50m.json', 'utf8'));
const sweden = world.objects.countries.geometries.find(
  ({ properties }) => properties.name === 'Sweden',
);
const roundNumbers = (_key, value) =>
  typeof value === 'number' ? Number(value.toFixed(2)) : value;

await writeFile(
  'dev/browser/swedenOutline.json',
  `${JSON.stringify(feature(world, sweden).geometry, roundNumbers)}\n`,
);
