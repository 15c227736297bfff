import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { canPrepareFor } from '@/domain/events/lifecycle';
import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher } from '@/domain/events/sourcePolicies';
import type { WarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeLastCheck, describeOtherWarnings } from '@/i18n/coverageText';
import { describeItemArea, describePeriod, getEventLabel, getLeadingText } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { BannerFrame } from './BannerFrame';
import { getEventTone, getStatusMarks, MarkChips } from '../events/EventChips';
import { getEventIcon } from '../events/eventIcons';
import { getEnglishHelp, VmaEnglishHelp } from '../events/VmaEnglishHelp';
import { ActionHint } from '../ui/ActionHint';
import { Button } from '../ui/Button';
import { WrappingRow } from '../ui/Chip';
import { WholeWordText } from '../ui/WholeWordText';

const MAX_OPENING_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 160;

interface AlertBannerProps {
  item: FeedItem;
  /** All alerts that affect the user, `item` included. */
  alerts: readonly FeedItem[];
  coverage: WarningCoverage;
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
  const { item, alerts } = props;
  const { event } = item;
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();
  const tone = getEventTone(item);
  const borderColor = useColors().tones[tone].border;
  const noteLines = useNoteLines(props);

  const isVma = event.kind === 'vma';
  const { lead, remainder, language } = getLeadingText(event, translator);
  const detail = truncateText(remainder, isVma ? MAX_OPENING_LENGTH : MAX_SUMMARY_LENGTH);
  const title = getEventLabel(event, translator);
  const time = formatTime(event.updatedAt, now, translator.language);
  const languageNote = language !== translator.language && t('events.marks.inSwedish');
  const origin = [getPublisher(event.source).name, time, languageNote].filter(Boolean).join(' · ');
  const scope = [describeItemArea(item, translator), describePeriod(event, now, translator)]
    .filter(Boolean)
    .join(' · ');
  const marks = getStatusMarks(item, translator);
  if (event.status === 'updated')
    marks.push({ label: t('events.marks.updatedAt', { time }), tone, isSolid: true });
  const englishHelp = getEnglishHelp(event, translator);
  const otherCount = alerts.length - 1;
  const canPrepare = canPrepareFor(item);
  const spokenText = joinSentences([
    title,
    ...marks.map(({ label }) => label),
    scope,
    ...Object.values(englishHelp ?? {}),
    lead,
    detail,
    origin,
    ...noteLines,
  ]);

  const buttons = (canPrepare || otherCount > 0) && (
    <WrappingRow>
      {canPrepare && (
        <Button
          label={t('events.beforeItStarts')}
          onPress={() => navigation.navigate('BeforeItStarts', { id: event.id })}
          style={styles.button}
        />
      )}
      {otherCount > 0 && (
        <Button
          appearance="outlined"
          label={t('status.otherAlerts', { otherCount })}
          onPress={() => navigation.navigate('Alerts')}
          style={styles.button}
        />
      )}
    </WrappingRow>
  );

  return (
    <BannerFrame
      tone={tone}
      icon={getEventIcon(event)}
      title={title}
      subtitle={origin}
      action={{
        label: spokenText,
        onPress: () => navigation.navigate('EventDetail', { id: event.id }),
      }}
      footer={buttons}
    >
      {marks.length > 0 && (
        <WrappingRow>
          <MarkChips marks={marks} />
        </WrappingRow>
      )}
      {isVma && <WholeWordText variant="subheading">{scope}</WholeWordText>}
      {englishHelp && <VmaEnglishHelp help={englishHelp} />}
      <View>
        <WholeWordText variant={isVma ? 'heading' : 'subheading'} language={language}>
          {lead}
        </WholeWordText>
        {!isVma && <WholeWordText variant="captionStrong">{scope}</WholeWordText>}
      </View>
      {detail !== '' && <WholeWordText language={language}>{detail}</WholeWordText>}
      {isVma && <ActionHint label={t('events.wholeMessage')} />}
      {noteLines.length > 0 && (
        <WholeWordText variant="captionStrong" style={[styles.note, { borderColor }]}>
          {noteLines.join('\n')}
        </WholeWordText>
      )}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACE.sm, borderTopWidth: 1 },
  button: { flexGrow: 1 },
});
