import type { Position, Shape } from './geometry';

/** Reverse geocoding on the phone. */
export interface MunicipalityLocator {
  /** The containing municipality first, then close neighbours. Empty outside Sweden. */
  findAtPosition(position: Position): string[];
  /** Sorted codes of the municipalities that `shapes` overlap. */
  findInShapes(shapes: readonly Shape[]): string[];
  /** What to draw for these municipalities: their joint outline, or else their seats. */
  getAreaShapes(municipalityCodes: readonly string[]): Shape[];
}
