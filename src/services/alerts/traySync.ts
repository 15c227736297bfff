import hashText from '@emotion/hash';
import isEqual from 'fast-deep-equal';

import {
  type NotificationContext,
  type NotificationPlan,
  planNotification,
  planWithoutResponse,
} from '@/domain/alerts/notificationPlan';
import type { NotificationRecord } from '@/domain/alerts/notificationRecord';
import { isListed } from '@/domain/alerts/relatedWarnings';
import { type Event, findSourceId, getSeverityRank, type SourceId } from '@/domain/events/event';
import type { Translator } from '@/i18n/translator';

import type { NotificationChannel, NotificationService } from './alertServices';
import { buildNotificationContent } from './notificationContent';
import { logError } from '../diagnostics/errorLog';

export interface TraySyncOptions {
  context: NotificationContext & { records: Map<string, NotificationRecord> };
  /** False when the source's events may be outdated. */
  hasRecentResponse: boolean;
  notifications: Pick<
    NotificationService,
    'showNotification' | 'dismissNotification' | 'getPresented'
  >;
  translator: Translator;
  /** Returns false when the running check has made as many sounds as it may. */
  reserveSound(): boolean;
}

function getAlarmChannel({ kind }: Event): NotificationChannel {
  return kind === 'vma' || kind === 'news' ? kind : 'weather';
}

/** The most urgent first, since those get the sounds; endings last, after what replaces them. */
function sortByUrgency(events: readonly Event[], { area, now }: NotificationContext): Event[] {
  const isOwnArea = (event: Event) => area.localCodes.some((code) => event.areas.includes(code));
  return [...events].sort(
    (a, b) =>
      Number(isListed(b, now)) - Number(isListed(a, now)) ||
      getSeverityRank(b.severity) - getSeverityRank(a.severity) ||
      Number(isOwnArea(b)) - Number(isOwnArea(a)),
  );
}

/** Returns the record to keep. Rejects if the user was not told, so that nothing is recorded. */
async function deliverPlan(
  event: Event,
  { record, delivery }: NotificationPlan,
  { context, notifications, translator, reserveSound }: TraySyncOptions,
): Promise<NotificationRecord> {
  const previous = context.records.get(event.id);
  const revision = record.revision + 1;
  if (record.state === 'withdrawn') {
    if (previous?.state !== 'withdrawn') await notifications.dismissNotification(event.id);
    return isEqual(record, previous) ? record : { ...record, revision };
  }

  const content = buildNotificationContent(event, record, context, translator);
  const contentHash = hashText(JSON.stringify(content));
  if (delivery === 'refresh' && contentHash === record.contentHash) {
    return isEqual(record, previous) ? record : { ...record, revision };
  }
  const nextRecord = { ...record, revision, contentHash };
  if (delivery === 'refresh') {
    const presented = await notifications.getPresented();
    if (!presented.some(({ id }) => id === event.id)) return nextRecord;
  }
  await notifications.showNotification({
    ...content,
    id: event.id,
    channel: delivery === 'alarm' && reserveSound() ? getAlarmChannel(event) : 'quiet',
    path: `/event/${encodeURIComponent(event.id)}`,
    record: nextRecord,
  });
  return nextRecord;
}

/** Brings one source's notifications and records up to date. False if one could not be shown. */
export async function syncTray(sourceId: SourceId, options: TraySyncOptions): Promise<boolean> {
  const { context, hasRecentResponse, notifications } = options;
  const { records } = context;
  const events = context.events[sourceId];

  let isSuccess = true;
  for (const event of sortByUrgency(events, context)) {
    const isConfirmed = hasRecentResponse || event.pushedAt !== null;
    const plan = (isConfirmed ? planNotification : planWithoutResponse)(event, context);
    try {
      if (plan) records.set(event.id, await deliverPlan(event, plan, options));
    } catch (error) {
      logError('Show notification', error);
      isSuccess = false;
    }
  }

  // A record goes only with its event, which is kept until a day after it has ended.
  const eventIds = new Set(events.map(({ id }) => id));
  for (const eventId of [...records.keys()]) {
    if (!hasRecentResponse || findSourceId(eventId) !== sourceId || eventIds.has(eventId)) continue;
    await notifications.dismissNotification(eventId);
    records.delete(eventId);
  }
  return isSuccess;
}
