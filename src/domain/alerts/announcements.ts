import hashText from '@emotion/hash';

import { type AlertPreferences, isSubscribedTo } from './preferences';
import { type Event, getSeverityRank, type Severity } from '../events/event';
import { hasEnded } from '../events/lifecycle';
import { matchArea } from '../events/matching';
import { getWordingKey } from '../events/merge';
import { compactAreaCodes, expandAreaCodes } from '../places/municipalities';
import type { UserArea } from '../places/userArea';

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
  type: 'issued' | 'updated' | 'ended';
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

export function isQuietAnnouncement({ event, type }: Announcement): boolean {
  return type === 'ended' || event.isTest;
}

/** Null when there is nothing to tell or to record. */
export function decideAnnouncement(
  event: Event,
  previous: AnnouncementRecord | undefined,
  { area, preferences, now }: { area: UserArea; preferences: AlertPreferences; now: number },
): AnnouncementDecision | null {
  if (hasEnded(event, now)) {
    if (!previous || previous.isEnded) return null;
    const isEnabled =
      event.kind === 'vma' ? preferences.notifyVma : preferences.notifyWeatherMinLevel !== 'off';
    return {
      announcement: isEnabled ? { event, type: 'ended' } : null,
      record: { ...previous, isEnded: true },
    };
  }

  const { affectsUser, followedPlaces } = matchArea(event, area);
  if (!affectsUser && followedPlaces.length === 0) return null;

  const record = createRecord(event);
  const isSubscribed = isSubscribedTo(event, preferences);
  if (!previous || previous.isEnded || (previous.isTest && !event.isTest)) {
    return isSubscribed ? { announcement: { event, type: 'issued' }, record } : null;
  }
  const isUpdate = isSubscribed && isSignificantChange(event, previous, record, area);
  return { announcement: isUpdate ? { event, type: 'updated' } : null, record };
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
