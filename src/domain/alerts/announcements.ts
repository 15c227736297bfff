import hashText from '@emotion/hash';
import isEqual from 'fast-deep-equal';

import { type AlertPreferences, isSubscribedTo } from './preferences';
import { type Event, getSeverityRank, type Severity } from '../events/event';
import { hasEnded } from '../events/lifecycle';
import { matchArea } from '../events/matching';
import { getWordingKey } from '../events/merge';
import { compactAreaCodes, expandAreaCodes } from '../places/municipalities';
import type { UserArea } from '../places/userArea';
import type { SourceStatus } from '../status/sourceHealth';

/** The last seen state of an event that the user has been told about. */
export interface AnnouncementRecord {
  eventId: string;
  severity: Severity;
  areaCodes: readonly string[];
  wordingHash: string;
  isTest: boolean;
  isEnded: boolean;
}

export interface Announcement {
  event: Event;
  /** `partlyEnded`: another warning of the same kind still covers one of the user's places. */
  type: 'issued' | 'updated' | 'ended' | 'partlyEnded';
}

interface AnnouncementDecision {
  /** Null when the record changes without the user being told. */
  announcement: Announcement | null;
  record: AnnouncementRecord;
}

/** Notifications ignore the exact position, so that foreground and background always agree. */
export function getWatchedArea({ localCodes, followedPlaces }: UserArea): UserArea {
  return {
    position: null,
    localCodes,
    followedPlaces: followedPlaces.filter(({ notify }) => notify),
  };
}

interface AnnouncementContext {
  area: UserArea;
  preferences: AlertPreferences;
  status: SourceStatus;
  now: number;
}

/** What to tell and to record, given all of one source's events and records. */
export function planAnnouncements(
  events: readonly Event[],
  records: readonly AnnouncementRecord[],
  context: AnnouncementContext,
): AnnouncementDecision[] {
  const { now } = context;
  const recordsById = new Map(records.map((record) => [record.eventId, record]));
  const eventsById = new Map(events.map((event) => [event.id, event]));
  // An event that the latest response lacked has probably ended, so it must not start ringing.
  const listedEvents = events.filter(
    (event) => !hasEnded(event, now) && event.missingSince === null,
  );

  const endings = records
    .filter((record) => !record.isEnded)
    .flatMap(
      (record) => decideEnding(record, eventsById.get(record.eventId), listedEvents, context) ?? [],
    );
  const changes = listedEvents
    .flatMap((event) => decideChange(event, recordsById.get(event.id), context) ?? [])
    .filter(({ record }) => !isEqual(record, recordsById.get(record.eventId)));
  return [...endings, ...changes];
}

function decideEnding(
  previous: AnnouncementRecord,
  event: Event | undefined,
  listedEvents: readonly Event[],
  { area, preferences, status, now }: AnnouncementContext,
): AnnouncementDecision | null {
  const record = { ...previous, isEnded: true };
  // After a good response, an event that is gone ended too long ago to mention.
  if (!event) return !status.failure && !status.gap ? { announcement: null, record } : null;
  if (!hasEnded(event, now)) return null;

  const isEnabled =
    event.kind === 'vma' ? preferences.notifyVma : preferences.notifyWeatherMinLevel !== 'off';
  const isStillWarned = listedEvents.some(
    (other) =>
      !other.isTest &&
      !other.isRoutine &&
      isWatched(other, area) &&
      other.areas.some((code) => event.areas.includes(code)),
  );
  return {
    announcement: isEnabled ? { event, type: isStillWarned ? 'partlyEnded' : 'ended' } : null,
    record,
  };
}

function decideChange(
  event: Event,
  previous: AnnouncementRecord | undefined,
  { area, preferences }: AnnouncementContext,
): AnnouncementDecision | null {
  if (!isWatched(event, area)) {
    // Recorded, so that the event rings if it comes back to a watched place.
    const extent = { severity: event.severity, areaCodes: compactAreaCodes(event.areas) };
    return previous ? { announcement: null, record: { ...previous, ...extent } } : null;
  }

  const record = createRecord(event);
  const isSubscribed = isSubscribedTo(event, preferences);
  if (!previous || previous.isEnded || (previous.isTest && !event.isTest)) {
    return isSubscribed ? { announcement: { event, type: 'issued' }, record } : null;
  }
  const isUpdate = isSubscribed && isSignificantChange(event, previous, record, area);
  return { announcement: isUpdate ? { event, type: 'updated' } : null, record };
}

function isWatched(event: Event, area: UserArea): boolean {
  const { affectsUser, followedPlaces } = matchArea(event, area);
  return affectsUser || followedPlaces.length > 0;
}

function createRecord(event: Event): AnnouncementRecord {
  return {
    eventId: event.id,
    severity: event.severity,
    areaCodes: compactAreaCodes(event.areas),
    wordingHash: hashText(getWordingKey(event)),
    isTest: event.isTest,
    isEnded: false,
  };
}

function isSignificantChange(
  event: Event,
  previous: AnnouncementRecord,
  current: AnnouncementRecord,
  { localCodes, followedPlaces }: UserArea,
): boolean {
  // Judged by the event's areas, so that travelling within one warning does not ring again.
  const previousAreas = expandAreaCodes(previous.areaCodes);
  const reachesNewPlace = [
    ...localCodes,
    ...followedPlaces.map(({ municipalityCode }) => municipalityCode),
  ].some((code) => event.areas.includes(code) && !previousAreas.includes(code));
  const isRewordedVma =
    event.kind === 'vma' && !event.isTest && current.wordingHash !== previous.wordingHash;

  return (
    reachesNewPlace ||
    isRewordedVma ||
    getSeverityRank(current.severity) > getSeverityRank(previous.severity)
  );
}
