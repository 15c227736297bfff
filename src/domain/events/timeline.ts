import { getEndTime } from './lifecycle';
import type { FeedItem } from './ranking';
import { type Timestamp, toTimestamp } from '../time/timestamps';

interface TimelineEntry {
  type: 'issued' | 'earlierWording' | 'updated' | 'ended';
  time: Timestamp;
  /** The Swedish text of an earlier wording. */
  text?: string;
}

/** What this phone saw of an event, oldest first. */
export function buildTimeline({ event, isEnded }: FeedItem): TimelineEntry[] {
  const entries: TimelineEntry[] = [{ type: 'issued', time: event.issuedAt }];
  for (const { headline, body, updatedAt } of event.earlierWordings) {
    entries.push({ type: 'earlierWording', time: updatedAt, text: `${headline}\n${body}`.trim() });
  }
  if (event.updatedAt !== event.issuedAt) entries.push({ type: 'updated', time: event.updatedAt });
  if (isEnded) entries.push({ type: 'ended', time: toTimestamp(getEndTime(event)) });
  return entries;
}
