import type { SourceId } from '@/domain/events/event';

/** What the stand-in services answer with, as raw items in the authorities' own formats. */
export type SourceData = Record<SourceId | 'englishVma' | 'englishNews', readonly unknown[]>;

export const EMPTY_SOURCE_DATA: SourceData = {
  vma: [],
  englishVma: [],
  news: [],
  englishNews: [],
  weather: [],
  traffic: [],
  roadCondition: [],
  police: [],
};
