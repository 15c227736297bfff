import type { Event } from '@/domain/events/event';
import { createFeedSearch } from '@/domain/events/feedSearch';
import { LANGUAGES } from '@/domain/text/language';

import { getEventLabel } from './eventText';
import { getTranslator } from './translator';

/** Thousands of events share a few types, and a translation lookup is slow. */
const namesByType = new Map<string, string>();

function getTypeNames(event: Event): string {
  const { kind, weather, isTest, isFerryCancelled, source } = event;
  const typeKey = [kind, weather?.level, isTest, isFerryCancelled].join();
  const names =
    namesByType.get(typeKey) ??
    LANGUAGES.map(getTranslator)
      .flatMap((translator) => [
        getEventLabel(event, translator),
        translator.t(`status.sources.${source}`),
        kind === 'vma' ? translator.t('events.vmaName') : '',
        isFerryCancelled ? translator.t('events.marks.ferryCancelled') : '',
      ])
      .join(' ');
  namesByType.set(typeKey, names);
  return names;
}

export const { getSearchText, searchFeed } = createFeedSearch(getTypeNames);
