import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher, isWarningSource } from '@/domain/events/sourcePolicies';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useIsUnread } from '@/hooks/events/useUnread';
import { useClockValue } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describePeriod, getEventLabel, getShortText } from '@/i18n/eventText';
import { formatRelativeTime } from '@/i18n/timeFormat';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { getContextMarks, getEventTone, getStatusMarks, MarkChips } from './EventChips';
import { getEventIcon } from './eventIcons';
import { SeverityShape } from './SeverityShape';
import { useCardStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const MAX_SUMMARY_LENGTH = 160;
/** Below this screen width, at normal text size, the area beside a headline would break its words. */
const MIN_INLINE_AREA_WIDTH = 360;

interface EventRowProps {
  item: FeedItem;
  /** For Home: a row within a card, without the summary and the marks that Home makes plain. */
  isCompact?: boolean;
}

const joinParts = (parts: readonly (string | false | null)[]) => parts.filter(Boolean).join(' · ');

export const EventRow = memo(function EventRow({ item, isCompact }: EventRowProps) {
  const { event } = item;
  const navigation = useNavigation();
  const colors = useColors();
  const cardStyle = useCardStyle();
  const translator = useTranslator();
  const { t } = translator;
  const isUnread = useIsUnread(item);
  const age = useClockValue((now) => formatRelativeTime(event.updatedAt, now, translator));
  const period = useClockValue((now) =>
    item.isEnded ? null : describePeriod(event, now, translator),
  );
  const { width, fontScale } = useWindowDimensions();
  const isAreaInline = isCompact && width / fontScale >= MIN_INLINE_AREA_WIDTH;
  // Larger text needs more lines for the same words.
  const lineCount = Math.round(fontScale);
  const isCrisisItem = event.kind === 'vma' || event.kind === 'news';
  const headlineLineCount = isCompact && !isCrisisItem ? lineCount : 2 * lineCount;

  const { headline, summary, areaLabel, language } = getShortText(event, translator);
  const lead = truncateText(summary, MAX_SUMMARY_LENGTH);
  const label = getEventLabel(event, translator);
  const showsLabel = !isCompact || (isWarningSource(event.source) && event.severity !== 'info');
  const severity = t(`events.severities.${event.severity}`);
  const publisher = getPublisher(event.source).name;
  const toneColor = colors.tones[getEventTone(item)].text;
  const statusMarks = getStatusMarks(item, translator);
  const contextLabels = getContextMarks(item, language, translator).map((mark) => mark.label);
  // A police headline ends with its place.
  const area = !headline.endsWith(areaLabel) && areaLabel;
  const details = joinParts(isCompact ? [area] : [area, period, ...contextLabels]);
  const spokenText = joinSentences([
    isUnread && t('events.marks.unread'),
    ...statusMarks.map((mark) => mark.label),
    `${label}, ${severity}`,
    headline,
    !isCompact && lead,
    area,
    period,
    ...contextLabels,
    `${t('events.sourceCredit', { publisher })}, ${age}`,
  ]);

  return (
    <Touchable
      testID="event-row"
      label={spokenText}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
      style={isCompact ? styles.compactRow : [cardStyle, styles.card]}
    >
      <View style={styles.typeLine}>
        <SeverityShape severity={event.severity} size={12} color={toneColor} />
        <Typography variant="captionStrong" color={toneColor} style={styles.typeText}>
          {joinParts([severity, showsLabel && label])}
        </Typography>
        <MarkChips marks={statusMarks} />
        <Typography variant="caption" isMuted style={styles.origin}>
          {publisher} · {age}
        </Typography>
      </View>
      <View style={styles.headlineLine}>
        <Icon name={getEventIcon(event)} size={18} color={toneColor} />
        <Typography
          variant={isCompact ? 'label' : 'subheading'}
          color={colors.primary}
          language={language}
          numberOfLines={headlineLineCount}
          style={styles.headline}
        >
          {headline}
        </Typography>
        {isAreaInline && area && (
          <Typography
            variant="caption"
            isMuted
            numberOfLines={headlineLineCount}
            style={styles.compactArea}
          >
            {area}
          </Typography>
        )}
        {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
      </View>
      {!isCompact && lead !== '' && (
        <Typography variant="caption" language={language} numberOfLines={lineCount}>
          {lead}
        </Typography>
      )}
      {!isAreaInline && details !== '' && (
        <Typography variant="caption" isMuted numberOfLines={2 * lineCount}>
          {details}
        </Typography>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  compactRow: { paddingVertical: 6 },
  typeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  typeText: { flexShrink: 1, maxWidth: '90%' },
  origin: { marginLeft: 'auto' },
  headlineLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  headline: { flex: 1 },
  compactArea: { maxWidth: '34%', textAlign: 'right' },
  unreadDot: { width: 9, height: 9, borderRadius: RADIUS.round },
});
