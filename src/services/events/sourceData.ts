import type { SourceId } from '@/domain/events/event';
import { mergeEvents } from '@/domain/events/merge';
import { type Attempt, getNextPollTime, type RetrySchedule } from '@/domain/status/retrySchedule';
import type { SourceStatus } from '@/domain/status/sourceHealth';
import { toTimestamp } from '@/domain/time/timestamps';

import type { SourceUpdate } from './source';
import type { StoredSource } from './sourceStorage';

/** The data of a source's query. Only the fields of `StoredSource` outlive a run of the app. */
export interface SourceData extends StoredSource, Pick<SourceStatus, 'receivedAt' | 'gap'> {
  nextPollAt: number;
}

/** The error of a source's query. */
export class PollError extends Error {
  constructor(
    message: string,
    readonly schedule: RetrySchedule,
  ) {
    super(message);
  }
}

export const EMPTY_SOURCE_DATA: SourceData = {
  events: [],
  sync: {},
  fetchedAt: null,
  receivedAt: null,
  gap: null,
  nextPollAt: 0,
};

export function applyUpdate(
  sourceId: SourceId,
  data: SourceData,
  update: SourceUpdate,
  attempt: Attempt,
): SourceData {
  const { endTime } = attempt;
  const { sync, error, gapAreaCodes: areaCodes = [] } = update;
  return {
    events: mergeEvents(data.events, update, endTime),
    sync,
    fetchedAt: error ? data.fetchedAt : toTimestamp(endTime),
    receivedAt: endTime,
    gap: areaCodes.length > 0 ? { areaCodes, since: data.gap?.since ?? endTime } : null,
    nextPollAt: getNextPollTime(sourceId, attempt),
  };
}
