import { buildEverydayData } from './everyday';
import { buildStormData } from './storm';
import { buildVmaData, buildVmaTestData } from './vma';
import { EMPTY_SOURCE_DATA, type SourceData } from '../sources/sourceData';

export const SCENARIO_NAMES = ['everyday', 'quiet', 'vma', 'vma-test', 'storm', 'live'] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const DATA_BUILDERS: Partial<Record<ScenarioName, (now: number) => Partial<SourceData>>> = {
  everyday: buildEverydayData,
  vma: buildVmaData,
  'vma-test': buildVmaTestData,
  storm: buildStormData,
};

/** All scenario events are made up. */
export function buildScenarioData(name: ScenarioName, startTime: number): SourceData {
  return { ...EMPTY_SOURCE_DATA, ...DATA_BUILDERS[name]?.(startTime) };
}
