import isEqual from 'fast-deep-equal';

import type { Event, EventText, IncomingEvent, Wording } from './event';
import { getWordingKey } from './merge';
import type { Language } from '../text/language';
import { collapseWhitespace } from '../text/normalization';
import { DAY_MS, MINUTE_MS } from '../time/durations';

const MAX_TRANSLATION_LAG_MS = MINUTE_MS;
// Frequent words that belong to one language only.
const SWEDISH_WORD_PATTERN = /(?:^|\s)(?:och|att|inte|är|för|på|av|alla|det|som)(?=\s)/gi;
const ENGLISH_WORD_PATTERN = /(?:^|\s)(?:the|and|to|of|is|are|for|not|on|from)(?=\s)/gi;

export interface LocalizedEventText extends EventText {
  language: Language;
}

/** The event's text in `language` where the source has it, otherwise in Swedish. */
export function getEventText(event: Event, language: Language): LocalizedEventText {
  if (language === 'en' && event.english) {
    return { ...event.english, areaLabel: event.english.areaLabel || event.areaLabel, language };
  }
  const { headline, body, summary, areaLabel } = event;
  return { headline, body, summary, areaLabel, language: 'sv' };
}

/**
 * Attaches the portal's English items to the Swedish events that they translate. The English
 * list never adds, hides or ends an event. Returns `events` itself when nothing changed.
 */
export function attachTranslations(
  events: readonly Event[],
  englishItems: readonly IncomingEvent[],
): readonly Event[] {
  const translated = events.map((event) => {
    const item = findTranslation(event, events, englishItems);
    if (!item) return event;
    const { headline, body, summary } = item;
    const isAttached = event.english && getWordingKey(event.english) === getWordingKey(item);
    const english =
      isAttached || isUsableTranslation(item, event)
        ? { headline, body, summary, areaLabel: '' }
        : null;
    return isEqual(english, event.english) ? event : { ...event, english };
  });
  return translated.every((event, index) => event === events[index]) ? events : translated;
}

/** The two lists are not known to share identifiers, so an equal id alone proves nothing. */
function findTranslation(
  event: Event,
  events: readonly Event[],
  englishItems: readonly IncomingEvent[],
): IncomingEvent | undefined {
  const itemWithSameId = englishItems.find(
    ({ id, issuedAt }) =>
      id === event.id &&
      (issuedAt === null || Math.abs(Date.parse(issuedAt) - Date.parse(event.issuedAt)) < DAY_MS),
  );
  if (itemWithSameId) return itemWithSameId;

  const hasSameOrigin = (other: IncomingEvent) =>
    other.issuedAt === event.issuedAt && isEqual(other.areas, event.areas);
  const candidates = englishItems.filter(hasSameOrigin);
  const isUnambiguous = candidates.length === 1 && events.filter(hasSameOrigin).length === 1;
  return isUnambiguous ? candidates[0] : undefined;
}

function isUsableTranslation(item: IncomingEvent, event: Event): boolean {
  const omitsText = (event.body !== '' && item.body === '') || getWordingKey(item) === '';
  return (
    !omitsText &&
    !isSwedishText(item, event) &&
    !translatesEarlierWording(item, event) &&
    !isOlderThanWording(item, event)
  );
}

const getMessage = ({ headline, body }: Wording) => collapseWhitespace(body || headline);

function isSwedishText(item: IncomingEvent, event: Event): boolean {
  const message = getMessage(item);
  const countWords = (pattern: RegExp) => message.match(pattern)?.length ?? 0;
  return (
    [event, ...event.earlierWordings].some((wording) => getMessage(wording) === message) ||
    countWords(SWEDISH_WORD_PATTERN) > countWords(ENGLISH_WORD_PATTERN)
  );
}

/** True when a part of the Swedish has changed and the same part of the English has not. */
function translatesEarlierWording(item: IncomingEvent, event: Event): boolean {
  return event.earlierWordings.some(({ english, ...earlier }) =>
    [getMessage, getWordingKey].some(
      (getPart) =>
        english !== null &&
        getPart(earlier) !== getPart(event) &&
        getPart(english) === getPart(item),
    ),
  );
}

function isOlderThanWording(item: IncomingEvent, event: Event): boolean {
  const itemTime = Date.parse(item.updatedAt ?? item.issuedAt ?? event.issuedAt);
  // After an edit that kept its time, an equal time proves nothing unless the English has changed.
  const hasSeenEnglishChange = event.earlierWordings.at(-1)?.english !== null;
  const wordingTime = hasSeenEnglishChange ? event.sourceUpdatedAt : event.updatedAt;
  return Date.parse(wordingTime) - itemTime > MAX_TRANSLATION_LAG_MS;
}
