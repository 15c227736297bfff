import type { WarningCoverage } from './warningCoverage';
import type { FeedItem } from '../events/ranking';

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
