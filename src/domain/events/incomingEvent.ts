import {
  type EventText,
  type IncomingEvent,
  OPTIONAL_FIELD_DEFAULTS,
  type RequiredEventFields,
} from './event';
import { findSharedCountyCode } from '../places/municipalities';

// Far above any recorded text. They keep one faulty field from filling the screen or the cache.
const MAX_LINE_LENGTH = 1000;
const MAX_BODY_LENGTH = 30_000;
const MAX_LINK_COUNT = 30;

function limitLength(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

function limitTextLength({ headline, body, summary, areaLabel }: EventText): EventText {
  return {
    headline: limitLength(headline, MAX_LINE_LENGTH),
    body: limitLength(body, MAX_BODY_LENGTH),
    summary: limitLength(summary, MAX_LINE_LENGTH),
    areaLabel: limitLength(areaLabel, MAX_LINE_LENGTH),
  };
}

export function createIncomingEvent(
  fields: Pick<IncomingEvent, RequiredEventFields> & Partial<IncomingEvent>,
): IncomingEvent {
  const event = Object.assign({}, OPTIONAL_FIELD_DEFAULTS, fields);
  return Object.assign(event, limitTextLength(event), {
    english: event.english && limitTextLength(event.english),
    sender: limitLength(event.sender, MAX_LINE_LENGTH),
    links: event.links
      .slice(0, MAX_LINK_COUNT)
      .map(({ text, url }) => ({ text: limitLength(text, MAX_LINE_LENGTH), url })),
    countyCode: findSharedCountyCode(event.areas),
  });
}
