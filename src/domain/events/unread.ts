import { type FeedItem, isAlert } from './ranking';
import type { Timestamp } from '../time/timestamps';

/** The `updatedAt` that each event had when the user read it, by event id. */
export type ReadMarks = Readonly<Record<string, Timestamp>>;

/** Only alerts count, since a city always has roadworks. An update makes an event unread again. */
export function isUnread(item: FeedItem, readMarks: ReadMarks): boolean {
  return isAlert(item) && readMarks[item.event.id] !== item.event.updatedAt;
}
