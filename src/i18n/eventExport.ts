// An event as text that leaves the screen. A test or ended status always comes first.
import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher } from '@/domain/events/sourcePolicies';
import type { Language } from '@/domain/text/language';
import { joinSentences } from '@/domain/text/normalization';
import type { Timestamp } from '@/domain/time/timestamps';

import { getDisplayText, getEndedLabel, getEventLabel } from './eventText';
import { formatAbsoluteTime } from './timeFormat';
import { getTranslator, type Translator } from './translator';

function getStatusWords({ event, isEnded }: FeedItem, translator: Translator): string[] {
  return [
    ...(event.isTest ? [translator.t('events.marks.test')] : []),
    ...(isEnded ? [getEndedLabel(event, translator)] : []),
    getEventLabel(event, translator),
  ];
}

/** The event's stated times with their labels. */
export function getLabeledTimes({ event }: FeedItem, { t }: Translator) {
  const times: [string, Timestamp | null][] = [
    [t('events.detail.issued'), event.issuedAt],
    [t('events.detail.updated'), event.updatedAt === event.issuedAt ? null : event.updatedAt],
    [t('events.detail.starts'), event.startsAt],
    [t('events.detail.expires'), event.expiresAt],
    [t('events.detail.endSeen'), event.endedAt],
  ];
  return times.flatMap(([label, time]) => (time ? { label, time } : []));
}

export function buildShareText(item: FeedItem, translator: Translator): string {
  const { t, language } = translator;
  const { event } = item;
  const { headline, body, areaLabel } = getDisplayText(event, translator);
  const factLines = [
    `${t('events.detail.area')}: ${areaLabel}`,
    ...(event.sender ? [`${t('events.detail.issuer')}: ${event.sender}`] : []),
    ...getLabeledTimes(item, translator).map(
      ({ label, time }) => `${label}: ${formatAbsoluteTime(time, language)}`,
    ),
    t('events.sourceCredit', { publisher: getPublisher(event.source).name }),
    event.url ?? getPublisher(event.source).homepageUrl,
  ];
  const heading = `${getStatusWords(item, translator).join(' – ')}\n${headline}`;
  return [heading, body, factLines.join('\n')].filter(Boolean).join('\n\n');
}

/** The status words are in the text's language too, since one voice reads it all. */
export function buildSpeech(
  item: FeedItem,
  translator: Translator,
): { text: string; language: Language } {
  const { language } = getDisplayText(item.event, translator);
  const speechTranslator = getTranslator(language);
  const { headline, body } = getDisplayText(item.event, speechTranslator);
  return {
    text: joinSentences([...getStatusWords(item, speechTranslator), headline, body]),
    language,
  };
}
