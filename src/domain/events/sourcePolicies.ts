import { type EventKind, SOURCE_IDS, type SourceId } from './event';
import { type Publisher, PUBLISHERS } from './publishers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

interface SourcePolicy {
  publisher: Publisher;
  pollIntervalMs: number;
  /** `low` requests wait for `high` ones, and only `high` sources limit Retry-After. */
  priority: 'high' | 'low';
  /** The app may say that there are no warnings only while these sources are fresh. */
  isWarningSource: boolean;
  canNotify: boolean;
  /** `file` is for sources that outgrow AsyncStorage, which reads about 2 MB a value on Android. */
  storage: 'keyValue' | 'file';
  /** `forecast` events are listed before they start; `scheduled` ones only from their start. */
  period: 'none' | 'forecast' | 'scheduled';
  /** How long a kind can take the banner, from its start or last change. Unlisted: no limit. */
  alertDurationsMs: Partial<Record<EventKind, number>>;
  /** How long an event is listed after it was issued. */
  maxAgeMs: number;
}

/** Everything that differs between the sources, apart from their requests and formats. */
export const SOURCE_POLICIES: Readonly<Record<SourceId, SourcePolicy>> = {
  vma: {
    publisher: PUBLISHERS.crisis,
    pollIntervalMs: MINUTE_MS,
    priority: 'high',
    isWarningSource: true,
    canNotify: true,
    storage: 'keyValue',
    period: 'none',
    alertDurationsMs: {},
    maxAgeMs: Infinity,
  },
  weather: {
    publisher: PUBLISHERS.weather,
    pollIntervalMs: 5 * MINUTE_MS,
    priority: 'high',
    isWarningSource: true,
    canNotify: true,
    storage: 'keyValue',
    period: 'forecast',
    alertDurationsMs: {},
    maxAgeMs: Infinity,
  },
  news: {
    publisher: PUBLISHERS.crisis,
    pollIntervalMs: MINUTE_MS,
    priority: 'high',
    isWarningSource: false,
    canNotify: true,
    storage: 'keyValue',
    period: 'none',
    alertDurationsMs: { news: DAY_MS },
    maxAgeMs: Infinity,
  },
  traffic: {
    publisher: PUBLISHERS.traffic,
    pollIntervalMs: 5 * MINUTE_MS,
    priority: 'low',
    isWarningSource: false,
    canNotify: false,
    storage: 'file',
    period: 'scheduled',
    alertDurationsMs: { accident: 3 * HOUR_MS, closure: DAY_MS, disruption: DAY_MS },
    maxAgeMs: Infinity,
  },
  roadCondition: {
    publisher: PUBLISHERS.traffic,
    pollIntervalMs: 5 * MINUTE_MS,
    priority: 'low',
    isWarningSource: false,
    canNotify: false,
    storage: 'file',
    period: 'none',
    alertDurationsMs: {},
    maxAgeMs: Infinity,
  },
  police: {
    publisher: PUBLISHERS.police,
    pollIntervalMs: 5 * MINUTE_MS,
    priority: 'low',
    isWarningSource: false,
    canNotify: false,
    storage: 'keyValue',
    period: 'none',
    alertDurationsMs: { policeEvent: 3 * HOUR_MS },
    maxAgeMs: DAY_MS,
  },
};

export type BySource<T> = Readonly<Record<SourceId, T>>;

export function mapSources<T>(getValue: (sourceId: SourceId) => T): BySource<T> {
  return Object.fromEntries(SOURCE_IDS.map((id) => [id, getValue(id)])) as BySource<T>;
}

function selectSourceIds(isSelected: (policy: SourcePolicy) => boolean): readonly SourceId[] {
  return SOURCE_IDS.filter((sourceId) => isSelected(SOURCE_POLICIES[sourceId]));
}

export const HIGH_PRIORITY_SOURCE_IDS = selectSourceIds(({ priority }) => priority === 'high');
export const WARNING_SOURCE_IDS = selectSourceIds((policy) => policy.isWarningSource);
export const NOTIFYING_SOURCE_IDS = selectSourceIds(({ canNotify }) => canNotify);

export function isWarningSource(sourceId: SourceId): boolean {
  return SOURCE_POLICIES[sourceId].isWarningSource;
}

export function getPublisher(sourceId: SourceId): Publisher {
  return SOURCE_POLICIES[sourceId].publisher;
}
