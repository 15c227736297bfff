import isEqual from 'fast-deep-equal';

import type { Event, EventText, IncomingEvent } from './event';
import { getWordingKey } from './merge';
import type { Language } from '../text/language';
import { DAY_MS, MINUTE_MS } from '../time/durations';

const MAX_TRANSLATION_LAG_MS = MINUTE_MS;

export interface LocalizedEventText extends EventText {
  language: Language;
}

/** The event's text in `language` where the source has it, otherwise in Swedish. */
export function getEventText(event: Event, language: Language): LocalizedEventText {
  if (language === 'en' && event.english) return { ...event.english, language };
  return { headline: event.headline, body: event.body, areaLabel: event.areaLabel, language: 'sv' };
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
    if (!item || !isUsableTranslation(item, event)) return event;
    const english = { headline: item.headline, body: item.body, areaLabel: event.areaLabel };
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
  const isSwedishCopy = getWordingKey(item) === getWordingKey(event);
  return !omitsText && !isSwedishCopy && !isOutdated(item, event);
}

/** An English text that lags behind the Swedish could give instructions that no longer apply. */
function isOutdated(item: IncomingEvent, event: Event): boolean {
  const lagMs =
    Date.parse(event.updatedAt) - Date.parse(item.updatedAt ?? item.issuedAt ?? event.issuedAt);
  const earlierBodies = event.earlierWordings.flatMap(({ englishBody }) => englishBody ?? []);
  // The portal can edit without changing the time, so a change seen here outweighs the times.
  if (earlierBodies.length > 0) return lagMs > 0 && earlierBodies.includes(item.body);
  return lagMs > MAX_TRANSLATION_LAG_MS;
}
