import { StyleSheet } from 'react-native';

import { getPublisher } from '@/domain/events/publishers';
import type { FeedItem } from '@/domain/events/ranking';
import { isWarningSource, type WarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useSourceHealth, useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useQueryEnvironment';
import { useTranslator } from '@/hooks/useTranslator';
import { describeLastCheck, describeOutage } from '@/i18n/coverageText';
import { describePeriod, getDisplayText, getEventLabel } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { BannerFrame } from './BannerFrame';
import { getEventTone, getStatusMarks, MarkChips } from '../events/EventChips';
import { getEventIcon } from '../events/eventIcons';
import { ActionHint } from '../ui/ActionHint';
import { Chip, WrappingRow } from '../ui/Chip';
import { Typography } from '../ui/Typography';

/** Enough to reach the instructions of a typical VMA. */
const VMA_OPENING_LENGTH = 300;

interface AlertBannerProps {
  item: FeedItem;
  otherCount: number;
  coverage: WarningCoverage;
  onOpenEvent?(eventId: string): void;
}

/** Says so when the alert may be outdated or a worse one may be missing. */
function useStalenessNote({ event }: FeedItem, coverage: WarningCoverage): string | null {
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();
  const isOnline = useIsOnline();
  const isFresh = useSourceHealth([event.source]) === 'fresh';
  const { fetchedAt } = useSourceStatuses()[event.source];

  if (coverage.health === 'unavailable') {
    const outage = describeOutage(coverage, now, translator);
    return joinSentences([t('status.cannotCheck'), outage, t('status.listenToRadio')]);
  }
  const note = joinSentences([
    coverage.health === 'checking' && t('status.checking'),
    (!isFresh || !isOnline) && fetchedAt && describeLastCheck(fetchedAt, now, translator),
  ]);
  return note || null;
}

export function AlertBanner({ item, otherCount, coverage, onOpenEvent }: AlertBannerProps) {
  const { event } = item;
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();
  const tone = getEventTone(item);
  const borderColor = useColors().tones[tone].border;
  const stalenessNote = useStalenessNote(item, coverage);

  const { headline, body, areaLabel, language } = getDisplayText(event, translator);
  const title = getEventLabel(event, translator);
  const origin = `${getPublisher(event.source).name} · ${formatTime(event.updatedAt, now, translator.language)}`;
  const opening = event.kind === 'vma' ? truncateText(body, VMA_OPENING_LENGTH) : null;
  const scope = [areaLabel, describePeriod(event, now, translator)].filter(Boolean).join(' · ');
  const otherAlerts = otherCount > 0 ? t('status.otherAlerts', { otherCount }) : null;
  const isActionable = isWarningSource(event.source) && !event.isTest;

  return (
    <BannerFrame
      tone={tone}
      icon={getEventIcon(event)}
      title={title}
      subtitle={<Typography variant="caption">{origin}</Typography>}
      action={{
        label: joinSentences([title, headline, scope, opening, origin, otherAlerts, stalenessNote]),
        onPress: () => onOpenEvent?.(event.id),
      }}
    >
      <Typography variant="subheading" language={language}>
        {headline}
      </Typography>
      <Typography variant="captionStrong">{scope}</Typography>
      {opening && <Typography language={language}>{opening}</Typography>}
      <WrappingRow>
        <ActionHint label={t(isActionable ? 'events.whatToDo' : 'events.readMore')} />
        <MarkChips marks={getStatusMarks(item, translator)} />
        {language !== translator.language && <Chip label={t('events.marks.inSwedish')} />}
        {otherAlerts && <Typography variant="label">{otherAlerts}</Typography>}
      </WrappingRow>
      {stalenessNote && (
        <Typography variant="captionStrong" style={[styles.note, { borderColor }]}>
          {stalenessNote}
        </Typography>
      )}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACE.xs, paddingTop: SPACE.md, borderTopWidth: 1 },
});
