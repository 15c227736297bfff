import hashText from '@emotion/hash';
import isEqual from 'fast-deep-equal';

import type { NotificationRecord, Reach } from './notificationRecord';
import { type AlertPreferences, isSubscribedTo } from './preferences';
import { findReaches, getWatchedCodes, hasSameAreas } from './reach';
import {
  areAreasOfOneWarning,
  getLevelRank,
  isListed,
  isReissueOf,
  REISSUE_WINDOW_MS,
} from './relatedWarnings';
import type { Event } from '../events/event';
import { getEndTime, getEventState, hasEnded } from '../events/lifecycle';
import { isPlaced } from '../events/matching';
import { getWordingKey } from '../events/merge';
import type { BySource } from '../events/sourcePolicies';
import { findReportedVmas } from '../events/vmaArticles';
import { compactAreaCodes, expandAreaCodes } from '../places/municipalities';
import type { UserArea } from '../places/userArea';

export interface NotificationContext {
  events: BySource<readonly Event[]>;
  records: ReadonlyMap<string, NotificationRecord>;
  /** Without muted places. */
  area: UserArea;
  preferences: AlertPreferences;
  now: number;
}

export interface NotificationPlan {
  record: NotificationRecord;
  /**
   * `alarm` posts with sound and `quiet` without. `refresh` only corrects a notification that is
   * still in the tray, or removes it when the record is withdrawn.
   */
  delivery: 'alarm' | 'quiet' | 'refresh';
}

/** What the user should now have been told about `event`. Null when that is nothing, as before. */
export function planNotification(
  event: Event,
  context: NotificationContext,
): NotificationPlan | null {
  const { records, area, preferences, now } = context;
  const previous = records.get(event.id);
  if (previous && !isStillRequested(event, previous, preferences)) return planWithdrawal(previous);
  if (hasEnded(event, now)) return previous ? planEnding(event, previous, 'ended', context) : null;
  // An event that the latest response lacked has probably ended, so it must not start notifying.
  if (!isListed(event, now)) return planWithoutResponse(event, context);

  const reaches = findReaches(event, area, previous);
  if (!previous) {
    const isRequested = reaches.length > 0 && isSubscribedTo(event, preferences);
    return isRequested && isNoteworthy(event, context) ? planActive(event, reaches, context) : null;
  }
  if (reaches.length > 0) return planActive(event, reaches, context);
  // With unchanged areas, it is the user who has moved or stopped watching.
  return hasSameAreas(event, previous)
    ? planWithdrawal(previous)
    : planEnding(event, previous, 'movedAway', context);
}

/** For an event that its source has not confirmed: only the user's own changes take effect. */
export function planWithoutResponse(
  event: Event,
  context: NotificationContext,
): NotificationPlan | null {
  const previous = context.records.get(event.id);
  if (!previous) return null;
  const isRequested =
    isStillRequested(event, previous, context.preferences) &&
    selectWatchedReaches(previous, context.area).length > 0;
  return isRequested && !isSuperseded(event, previous, context) ? null : planWithdrawal(previous);
}

function isNoteworthy(event: Event, { events, now }: NotificationContext): boolean {
  if (event.kind !== 'news') return true;
  return (
    !event.isTest &&
    !getEventState(event, now).isRoutine &&
    findReportedVmas(event, events.vma).length === 0
  );
}

/** A warning that has dropped below the user's threshold is still followed to its end. */
function isStillRequested(
  event: Event,
  previous: NotificationRecord,
  preferences: AlertPreferences,
): boolean {
  return (
    isSubscribedTo(event, preferences) || isSubscribedTo(event, preferences, previous.alarm?.level)
  );
}

function selectWatchedReaches({ reaches }: NotificationRecord, area: UserArea): Reach[] {
  const watchedCodes = getWatchedCodes(area);
  return reaches.filter(({ code }) => watchedCodes.includes(code));
}

function planWithdrawal(previous: NotificationRecord): NotificationPlan {
  return { record: { ...previous, state: 'withdrawn' }, delivery: 'refresh' };
}

function isSuperseded(
  event: Event,
  previous: NotificationRecord,
  context: NotificationContext,
): boolean {
  const { events, records, now } = context;
  return events.weather.some(
    (other) =>
      records.get(other.id)?.state === 'active' &&
      isListed(other, now) &&
      isReissueOf(other, event, now) &&
      previous.reaches.every(({ code }) => other.areas.includes(code)),
  );
}

function planEnding(
  event: Event,
  previous: NotificationRecord,
  state: 'ended' | 'movedAway',
  context: NotificationContext,
): NotificationPlan {
  const isLongOver = context.now - getEndTime(event) >= REISSUE_WINDOW_MS;
  const reaches = selectWatchedReaches(previous, context.area);
  const record = { ...previous, reaches, alarm: isLongOver ? null : previous.alarm };
  // That an article has left the list does not mean that its advice has ended.
  const hasEndNotice =
    event.kind !== 'news' && previous.state !== 'withdrawn' && reaches.length > 0;
  if (!hasEndNotice || isSuperseded(event, record, context)) return planWithdrawal(record);
  if (previous.state !== 'active') return { record, delivery: 'refresh' };
  return { record: { ...record, state }, delivery: 'quiet' };
}

function planActive(
  event: Event,
  reaches: Reach[],
  context: NotificationContext,
): NotificationPlan {
  const previous = context.records.get(event.id);
  const level = event.weather?.level ?? null;
  const wordingHash = hashText(getWordingKey(event));
  const isReworded = event.kind === 'vma' && wordingHash !== previous?.wordingHash;
  const isContinued = previous?.state === 'active' && previous.isTest === event.isTest;
  const record: NotificationRecord = {
    eventId: event.id,
    revision: previous?.revision ?? 0,
    state: 'active',
    kind: event.kind,
    level,
    isTest: event.isTest,
    isUpdate:
      isContinued &&
      (previous.isUpdate ||
        isReworded ||
        level !== previous.level ||
        !hasSameAreas(event, previous)),
    reaches,
    areaCodes: [...compactAreaCodes(event.areas)],
    areaLabel: event.areaLabel,
    wordingHash,
    alarm: previous?.alarm ?? null,
    contentHash: previous?.contentHash ?? '',
  };

  if (isAlarmDue(event, record, previous)) {
    const delivery = hasRelatedAlarm(event, reaches, context) ? 'quiet' : 'alarm';
    return { record: { ...record, alarm: { level } }, delivery };
  }
  const isSameSituation =
    isContinued && level === previous.level && !hasGainedOrLostPlace(record, previous);
  return {
    record,
    delivery: isSameSituation && (!isReworded || event.isTest) ? 'refresh' : 'quiet',
  };
}

/** True when the event's own change, and not the user's, altered which places it reaches. */
function hasGainedOrLostPlace(record: NotificationRecord, previous: NotificationRecord): boolean {
  return (
    !isEqual(record.areaCodes, previous.areaCodes) && !isEqual(record.reaches, previous.reaches)
  );
}

function isAlarmDue(
  event: Event,
  record: NotificationRecord,
  previous: NotificationRecord | undefined,
): boolean {
  const isOnlyUncertain =
    isPlaced(event) && record.reaches.every(({ relation }) => relation === 'uncertain');
  if (event.isTest || isOnlyUncertain) return false;
  if (!previous?.alarm) return true;
  if (event.kind !== 'vma') return getLevelRank(record.level) > getLevelRank(previous.alarm.level);

  // Judged by the event's areas, so that travelling within one VMA does not notify again.
  const previousAreas = expandAreaCodes(previous.areaCodes);
  return (
    previous.state === 'ended' ||
    previous.state === 'movedAway' ||
    record.wordingHash !== previous.wordingHash ||
    record.reaches.some(({ code }) => event.areas.includes(code) && !previousAreas.includes(code))
  );
}

/** True when another area or an earlier issue of the warning has alarmed for one of `reaches`. */
function hasRelatedAlarm(
  event: Event,
  reaches: readonly Reach[],
  context: NotificationContext,
): boolean {
  return context.events.weather.some((other) => {
    const record = context.records.get(other.id);
    return (
      other !== event &&
      record?.alarm &&
      getLevelRank(record.alarm.level) >= getLevelRank(event.weather?.level) &&
      (areAreasOfOneWarning(event, other) || isReissueOf(event, other, context.now)) &&
      record.reaches.some(({ code }) => reaches.some((reach) => reach.code === code))
    );
  });
}
