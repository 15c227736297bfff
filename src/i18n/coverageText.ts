import type { FeedItem } from '@/domain/events/ranking';
import { selectNamedWarnings } from '@/domain/status/areaStatus';
import type { WarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences } from '@/domain/text/normalization';
import type { Timestamp } from '@/domain/time/timestamps';

import { getDisplayText, getEventLabel } from './eventText';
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

/** Why warnings cannot be checked, and since when. Offline, the offline bar gives the cause. */
export function describeOutage(
  { outage, checkedAt }: WarningCoverage,
  now: number,
  translator: Translator,
): string {
  const { t } = translator;
  const sources = outage?.sourceIds.map((id) => t(`status.sources.${id}`)).join(', ');
  if (outage?.cause === 'unreadableItem') return t('status.unreadableWarning');
  return joinSentences([
    outage?.cause === 'noContact' && t('status.noContactWith', { sources }),
    describeLastCheck(checkedAt, now, translator),
  ]);
}

/** States that there is no VMA or no weather warning, as far as that is known. */
function describeAbsence(alerts: readonly FeedItem[], coverage: WarningCoverage, hasArea: boolean) {
  const isAbsent = (sourceId: 'vma' | 'weather') =>
    coverage.healthBySource[sourceId] === 'fresh' &&
    !alerts.some(({ event }) => event.source === sourceId && !event.isTest);
  const isWeatherAbsent = hasArea && isAbsent('weather');
  if (!isAbsent('vma')) return isWeatherAbsent ? (['weather'] as const) : [];
  if (alerts.some(({ event }) => event.kind === 'vma')) {
    return isWeatherAbsent ? (['realVma', 'weather'] as const) : (['realVma'] as const);
  }
  return isWeatherAbsent ? (['both'] as const) : (['vma'] as const);
}

/** The lines under an alert that answer "is there a VMA or a weather warning here?" */
export function describeOtherWarnings(
  alerts: readonly FeedItem[],
  { coverage, hasArea, now }: { coverage: WarningCoverage; hasArea: boolean; now: number },
  translator: Translator,
): string[] {
  const { t } = translator;
  const warningLines = selectNamedWarnings(alerts).map(({ event, hasStarted }) =>
    t(hasStarted ? 'status.warningInForce' : 'status.warningUpcoming', {
      label: getEventLabel(event, translator),
      headline: getDisplayText(event, translator).headline,
    }),
  );
  const outageTexts = coverage.outage && [
    t('status.cannotCheck'),
    describeOutage(coverage, now, translator),
    coverage.outage.isProlonged && t('status.listenToRadio'),
  ];
  const coverageLine = joinSentences([
    ...describeAbsence(alerts, coverage, hasArea).map((key) => t(`status.absent.${key}`)),
    ...(outageTexts ?? []),
    coverage.health === 'checking' && t('status.checking'),
  ]);
  return [...warningLines, coverageLine].filter(Boolean);
}
