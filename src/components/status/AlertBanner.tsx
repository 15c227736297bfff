import { StyleSheet } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher, isWarningSource } from '@/domain/events/sourcePolicies';
import type { WarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeLastCheck, describeOtherWarnings } from '@/i18n/coverageText';
import { describeItemArea, describePeriod, getDisplayText, getEventLabel } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { BannerFrame } from './BannerFrame';
import { getEventTone, getStatusMarks, MarkChips } from '../events/EventChips';
import { getEventIcon } from '../events/eventIcons';
import { ActionHint } from '../ui/ActionHint';
import { Button } from '../ui/Button';
import { Chip, WrappingRow } from '../ui/Chip';
import { Typography } from '../ui/Typography';

/** Enough to reach the instructions of a typical VMA. */
const MAX_OPENING_LENGTH = 300;

interface AlertBannerProps {
  item: FeedItem;
  /** All alerts that affect the user, `item` included. */
  alerts: readonly FeedItem[];
  coverage: WarningCoverage;
  onOpenEvent?(eventId: string): void;
  onOpenAlerts?(): void;
}

/** What else applies here, and the age of the data when the item may be outdated. */
function useNoteLines({ item, alerts, coverage }: AlertBannerProps): string[] {
  const translator = useTranslator();
  const now = useNow();
  const hasArea = useUserArea().localCodes.length > 0;
  const { source } = item.event;
  const { fetchedAt } = useSourceStatuses()[source];

  const lines = describeOtherWarnings(alerts, { coverage, hasArea, now }, translator);
  const isAgeUnstated = coverage.healthBySource[source] !== 'fresh' && !coverage.outage;
  return isAgeUnstated && fetchedAt
    ? [...lines, describeLastCheck(fetchedAt, now, translator)]
    : lines;
}

export function AlertBanner(props: AlertBannerProps) {
  const { item, alerts, onOpenEvent, onOpenAlerts } = props;
  const { event } = item;
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();
  const tone = getEventTone(item);
  const borderColor = useColors().tones[tone].border;
  const noteLines = useNoteLines(props);

  const { headline, body, summary, language } = getDisplayText(event, translator);
  const title = getEventLabel(event, translator);
  const origin = `${getPublisher(event.source).name} · ${formatTime(event.updatedAt, now, translator.language)}`;
  const opening = truncateText(event.kind === 'vma' ? body : summary, MAX_OPENING_LENGTH);
  const scope = [describeItemArea(item, translator), describePeriod(event, now, translator)]
    .filter(Boolean)
    .join(' · ');
  const marks = getStatusMarks(item, translator);
  const markLabels = marks.map(({ label }) => label);
  const otherCount = alerts.length - 1;
  const isActionable = isWarningSource(event.source) && !event.isTest;

  return (
    <BannerFrame
      tone={tone}
      icon={getEventIcon(event)}
      title={title}
      subtitle={<Typography variant="caption">{origin}</Typography>}
      action={{
        label: joinSentences([
          title,
          ...markLabels,
          headline,
          scope,
          opening,
          origin,
          ...noteLines,
        ]),
        onPress: () => onOpenEvent?.(event.id),
      }}
      footer={
        otherCount > 0 && (
          <Button
            appearance="outlined"
            label={t('status.otherAlerts', { otherCount })}
            onPress={() => onOpenAlerts?.()}
          />
        )
      }
    >
      <Typography variant="subheading" language={language}>
        {headline}
      </Typography>
      <Typography variant="captionStrong">{scope}</Typography>
      {opening !== '' && <Typography language={language}>{opening}</Typography>}
      <WrappingRow>
        <ActionHint label={t(isActionable ? 'events.whatToDo' : 'events.readMore')} />
        <MarkChips marks={marks} />
        {language !== translator.language && <Chip label={t('events.marks.inSwedish')} />}
      </WrappingRow>
      {noteLines.length > 0 && (
        <Typography variant="captionStrong" style={[styles.note, { borderColor }]}>
          {noteLines.join('\n')}
        </Typography>
      )}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACE.xs, paddingTop: SPACE.md, borderTopWidth: 1 },
});
