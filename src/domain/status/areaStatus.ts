import type { WarningCoverage } from './warningCoverage';
import { getEndTime } from '../events/lifecycle';
import type { FeedItem } from '../events/ranking';
import { HOUR_MS } from '../time/durations';

const ENDED_VMA_NOTICE_MS = 6 * HOUR_MS;

/** What the banner, or a followed place's status line, says. In order of precedence. */
type AreaStatus =
  | { type: 'alert'; item: FeedItem; otherCount: number }
  | { type: 'cannotCheck' }
  | { type: 'noArea' }
  | { type: 'calm' };

/** `alerts` are the alerts for this area, in banner order. */
export function getAreaStatus(
  alerts: readonly FeedItem[],
  coverage: WarningCoverage,
  hasArea: boolean,
): AreaStatus {
  const [item] = alerts;
  if (item) return { type: 'alert', item, otherCount: alerts.length - 1 };
  if (coverage.health !== 'fresh') return { type: 'cannotCheck' };
  return { type: hasArea ? 'calm' : 'noArea' };
}

/**
 * The weather warnings to name beneath the first of `alerts`: the most urgent one, and, when that
 * has not started, the most urgent one in force.
 */
export function selectNamedWarnings(alerts: readonly FeedItem[]): FeedItem[] {
  const warnings = alerts.filter(({ event }) => event.weather);
  const warningInForce = warnings.find(({ hasStarted }) => hasStarted);
  return warnings.filter(
    (item, index) => item !== alerts[0] && (index === 0 || item === warningInForce),
  );
}

/** The VMAs that get a line below the banner: those that recently ended here, then those elsewhere. */
export function selectVmaNotices(vmas: readonly FeedItem[], now: number): FeedItem[] {
  const recentlyEnded = vmas.filter(
    ({ event, isEnded, affectsUser }) =>
      isEnded && affectsUser && !event.isTest && now - getEndTime(event) < ENDED_VMA_NOTICE_MS,
  );
  return [...recentlyEnded, ...vmas.filter(({ isEnded, affectsUser }) => !isEnded && !affectsUser)];
}
