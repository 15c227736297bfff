import { z } from 'zod/v3';

import { parsePushTopic } from '@/domain/alerts/topics';
import { findSourceId, type IncomingEvent, SEVERITY_BY_LEVEL } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import { getPublisher } from '@/domain/events/sourcePolicies';
import { expandAreaCodes } from '@/domain/places/municipalities';
import {
  createListField,
  flagField,
  idField,
  lineField,
  textField,
  timeField,
} from '@/domain/schemas/fieldSchemas';

import { normalizeParagraphs } from '../events/plainText';

const pushMessageSchema = z.object({
  topic: z.string().transform(parsePushTopic),
  /** The app's event id, source prefix included. */
  eventId: idField,
  headline: lineField,
  body: textField.transform(normalizeParagraphs),
  /** Municipality or county codes. */
  areas: createListField(z.string()),
  time: timeField,
  isTest: flagField,
});

/** Null for a message without a known topic and an event id of that topic's source. */
export function readPushMessage(rawMessage: unknown): IncomingEvent | null {
  const message = pushMessageSchema.safeParse(rawMessage).data;
  if (!message?.topic || findSourceId(message.eventId) !== message.topic.source) return null;

  const { topic, eventId, headline, body, areas, time, isTest } = message;
  const fields = {
    id: eventId,
    source: topic.source,
    headline,
    body,
    isTest,
    updatedAt: time,
    areas: expandAreaCodes([...areas, topic.areaCode]),
    url: getPublisher(topic.source).homepageUrl,
  };
  if (topic.source === 'vma') {
    return createIncomingEvent({ ...fields, kind: 'vma', severity: 'extreme' });
  }
  return createIncomingEvent({
    ...fields,
    kind: 'weatherWarning',
    severity: SEVERITY_BY_LEVEL[topic.level],
    weather: { level: topic.level, hazards: [topic.hazard], code: '', isAtSea: false },
  });
}
