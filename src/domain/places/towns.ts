import type { Position } from './geometry';
import townTable from './townTable.json';

interface Town extends Position {
  name: string;
  /** The municipality's code. */
  code: string;
}

// Separate from the municipality table, which is needed for the first screen; this one is not.
export const TOWNS: readonly Town[] = townTable.names.map((name, index) => ({
  name,
  code: townTable.codes[index] ?? '',
  lat: townTable.lats[index] ?? NaN,
  lon: townTable.lons[index] ?? NaN,
}));
