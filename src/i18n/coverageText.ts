import type { WarningCoverage } from '@/domain/status/warningCoverage';
import type { Timestamp } from '@/domain/time/timestamps';

import { formatTime } from './timeFormat';
import type { Translator } from './translator';

export function describeLastCheck(
  time: Timestamp | null,
  now: number,
  { t, language }: Translator,
): string {
  return time
    ? t('status.lastChecked', { time: formatTime(time, now, language) })
    : t('status.neverChecked');
}

/** Which warning sources cannot be checked, and since when. */
export function describeOutage(
  coverage: WarningCoverage,
  now: number,
  translator: Translator,
): string {
  const { t } = translator;
  const sources = coverage.unavailableSourceIds.map((id) => t(`status.sources.${id}`)).join(', ');
  return `${t('status.noContactWith', { sources })} ${describeLastCheck(coverage.checkedAt, now, translator)}`;
}
