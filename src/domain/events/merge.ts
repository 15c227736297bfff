import isEqual from 'fast-deep-equal';

import {
  type Event,
  type EventContent,
  type IncomingEvent,
  INITIAL_LIFECYCLE,
  type Wording,
} from './event';
import { getRemovalTime } from './lifecycle';
import { collapseWhitespace } from '../text/normalization';
import { DAY_MS, SECOND_MS } from '../time/durations';
import { type Timestamp, toTimestamp } from '../time/timestamps';

/** Two responses closer than this can come from one brief fault in the source. */
const MIN_ABSENCE_DURATION_MS = 50 * SECOND_MS;
const MAX_EARLIER_WORDINGS = 10;
/** How long a pushed event outlives responses that do not list it yet. */
const PUSH_GRACE_PERIOD_MS = DAY_MS;

export interface EventUpdate {
  events: readonly IncomingEvent[];
  /**
   * `complete`: the whole list, so absence counts towards ending.
   * `unchanged`: the previous complete list again (HTTP 304), so absences repeat.
   * `partial`: a delta or an incomplete list, so absence means nothing.
   */
  coverage: 'complete' | 'unchanged' | 'partial';
  deletedIds?: readonly string[];
}

// Times are excluded, since sources edit items without changing them and vice versa.
const COMPARED_FIELDS = [
  'headline',
  'body',
  'areaLabel',
  'kind',
  'severity',
  'isTest',
  'isRoutine',
  'sender',
  'startsAt',
  'expiresAt',
  'areas',
  'uncertainAreas',
  'url',
  'links',
  'weather',
  'laterPhases',
  'shapes',
] as const satisfies readonly (keyof EventContent)[];

/** The Swedish text in a form that ignores whitespace changes. */
export function getWordingKey({ headline, body }: Wording): string {
  return collapseWhitespace(`${headline} ${body}`);
}

/**
 * Applies one response to the known events of a source. Unchanged events keep their identity, and
 * `knownEvents` itself is returned when nothing changed, so callers can skip rendering and saving.
 */
export function mergeEvents(
  knownEvents: readonly Event[],
  update: EventUpdate,
  now: number,
): readonly Event[] {
  const timestamp = toTimestamp(now);
  const incomingById = new Map<string, IncomingEvent>();
  for (const event of update.events) incomingById.set(event.id, event);
  const deletedIds = new Set(update.deletedIds);

  const merged: Event[] = [];
  const retainUnlessRemoved = (event: Event, isListed: boolean) => {
    // An event in a complete list is kept whatever the time, since the phone's clock may be wrong.
    const isPinned = isListed && update.coverage !== 'partial';
    if (isPinned || getRemovalTime(event) > now) merged.push(event);
  };

  for (const known of knownEvents) {
    const incoming = incomingById.get(known.id);
    incomingById.delete(known.id);
    if (incoming) {
      retainUnlessRemoved(reviseEvent(known, incoming, timestamp), true);
    } else if (deletedIds.has(known.id)) {
      retainUnlessRemoved(endEvent(known, timestamp), false);
    } else if (isAbsent(known, update, now)) {
      retainUnlessRemoved(recordAbsence(known, timestamp), false);
    } else {
      retainUnlessRemoved(known, known.status !== 'ended');
    }
  }
  for (const incoming of incomingById.values()) {
    retainUnlessRemoved(createEvent(incoming, timestamp), true);
  }

  const isUnchanged =
    merged.length === knownEvents.length &&
    merged.every((event, index) => event === knownEvents[index]);
  return isUnchanged ? knownEvents : merged;
}

/**
 * Adds a pushed event. The source is authoritative for events that it lists, and a message that
 * arrives late must not revive an ended event or restore an older wording.
 */
export function mergePushedEvent(
  knownEvents: readonly Event[],
  pushed: IncomingEvent,
  now: number,
): readonly Event[] {
  const timestamp = toTimestamp(now);
  const known = knownEvents.find(({ id }) => id === pushed.id);
  if (!known) return [...knownEvents, { ...createEvent(pushed, timestamp), pushedAt: timestamp }];

  const isListedBySource = known.pushedAt === null && known.status !== 'ended';
  const isNewer = (pushed.updatedAt ?? timestamp) > (known.endedAt ?? known.updatedAt);
  if (isListedBySource || !isNewer) return knownEvents;
  const revised = { ...reviseEvent(known, pushed, timestamp), pushedAt: timestamp };
  return knownEvents.map((event) => (event === known ? revised : event));
}

function createEvent(incoming: IncomingEvent, now: Timestamp): Event {
  const issuedAt = incoming.issuedAt ?? incoming.updatedAt ?? now;
  const updatedAt = getLatest(issuedAt, incoming.updatedAt);
  return { ...incoming, ...INITIAL_LIFECYCLE, issuedAt, updatedAt, sourceUpdatedAt: updatedAt };
}

function reviseEvent(known: Event, incoming: IncomingEvent, now: Timestamp): Event {
  const changedFields = COMPARED_FIELDS.filter(
    (field) => known[field] !== incoming[field] && !isEqual(known[field], incoming[field]),
  );
  const hasSameContent = changedFields.length === 0;
  const hasSameWording = hasSameContent || getWordingKey(known) === getWordingKey(incoming);
  const sourceUpdatedAt = getLatest(known.sourceUpdatedAt, incoming.updatedAt ?? incoming.issuedAt);
  // A translation of an earlier wording could give outdated instructions.
  const english = incoming.english ?? (hasSameWording ? known.english : null);

  const isIdentical =
    hasSameContent &&
    known.status !== 'ended' &&
    known.missingSince === null &&
    known.pushedAt === null &&
    sourceUpdatedAt === known.sourceUpdatedAt &&
    isEqual(english, known.english);
  if (isIdentical) return known;

  // A push carries fewer fields than the source, so its first listing is no update in itself.
  const isUpdate = known.pushedAt
    ? !hasSameWording
    : !hasSameContent && !isDeferredShapeArrival(known, changedFields);
  const isUntimedUpdate = isUpdate && sourceUpdatedAt <= known.updatedAt;
  const wasUpdated = known.status === 'updated' || known.earlierWordings.length > 0;
  const updatedAt = getLatest(known.updatedAt, isUntimedUpdate ? now : sourceUpdatedAt);
  const isNewVersion =
    isUpdate && known.kind === 'vma' && (!hasSameWording || changedFields.includes('areaLabel'));
  return {
    ...incoming,
    ...INITIAL_LIFECYCLE,
    english,
    issuedAt: known.issuedAt,
    updatedAt,
    sourceUpdatedAt,
    status: isUpdate || wasUpdated ? 'updated' : 'active',
    earlierWordings: hasSameWording ? known.earlierWordings : appendWording(known),
    previousVersion: isNewVersion
      ? {
          ...copyWordings(known),
          areaLabel: known.areaLabel,
          areas: known.areas,
          replacedAt: updatedAt,
        }
      : known.previousVersion,
  };
}

/** A road's shape can be downloaded later than its condition, which is no change at the source. */
function isDeferredShapeArrival(known: Event, changedFields: readonly string[]): boolean {
  return (
    known.kind === 'roadCondition' &&
    known.shapes.length === 0 &&
    changedFields.every((field) => field === 'shapes' || field === 'areas')
  );
}

function copyWordings({ headline, body, english }: Event) {
  return { headline, body, english: english && { headline: english.headline, body: english.body } };
}

function appendWording(event: Event) {
  const wording = { ...copyWordings(event), updatedAt: event.updatedAt };
  return [...event.earlierWordings, wording].slice(-MAX_EARLIER_WORDINGS);
}

function isAbsent(event: Event, { coverage }: EventUpdate, now: number): boolean {
  if (coverage === 'partial' || event.status === 'ended') return false;
  if (event.pushedAt) return now - Date.parse(event.pushedAt) >= PUSH_GRACE_PERIOD_MS;
  return coverage === 'complete' || event.missingSince !== null;
}

function recordAbsence(event: Event, now: Timestamp): Event {
  if (event.missingSince === null) return { ...event, missingSince: now };
  // The absolute value covers a clock that was set back.
  const absenceMs = Math.abs(Date.parse(now) - Date.parse(event.missingSince));
  return absenceMs >= MIN_ABSENCE_DURATION_MS ? endEvent(event, now) : event;
}

function endEvent(event: Event, now: Timestamp): Event {
  return event.status === 'ended' ? event : { ...event, status: 'ended', endedAt: now };
}

function getLatest(time: Timestamp, otherTime: Timestamp | null): Timestamp {
  return otherTime !== null && otherTime > time ? otherTime : time;
}
