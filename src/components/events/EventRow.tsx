import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher, isWarningSource } from '@/domain/events/sourcePolicies';
import { joinSentences } from '@/domain/text/normalization';
import { useIsUnread } from '@/hooks/events/useUnread';
import { useClockValue } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describePeriod, getDisplayText, getEventLabel } from '@/i18n/eventText';
import { formatRelativeTime } from '@/i18n/timeFormat';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import {
  getContextMarks,
  getEventTone,
  getStatusMarks,
  MarkChips,
  SeverityChip,
} from './EventChips';
import { getEventIcon } from './eventIcons';
import { ActionHint } from '../ui/ActionHint';
import { useCardStyle } from '../ui/Card';
import { WrappingRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export const EventRow = memo(function EventRow({ item }: { item: FeedItem }) {
  const { event } = item;
  const navigation = useNavigation();
  const colors = useColors();
  const translator = useTranslator();
  const { t } = translator;
  const isUnread = useIsUnread(item);
  const age = useClockValue((now) => formatRelativeTime(event.updatedAt, now, translator));
  const period = useClockValue((now) =>
    item.isEnded ? null : describePeriod(event, now, translator),
  );

  const { headline, areaLabel, language } = getDisplayText(event, translator);
  const label = getEventLabel(event, translator);
  const statusMarks = getStatusMarks(item, translator);
  const contextMarks = getContextMarks(item, language, translator);
  const credit = t('events.sourceCredit', { publisher: getPublisher(event.source).name });
  const isActionable =
    isWarningSource(event.source) &&
    item.affectsUser &&
    !item.isRoutine &&
    statusMarks.length === 0;
  const spokenText = joinSentences([
    isUnread && t('events.marks.unread'),
    ...statusMarks.map((mark) => mark.label),
    `${label}, ${t(`events.severities.${event.severity}`)}`,
    headline,
    areaLabel,
    period,
    ...contextMarks.map((mark) => mark.label),
    `${credit}, ${age}`,
  ]);

  return (
    <Touchable
      testID="event-row"
      label={spokenText}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
      style={useCardStyle()}
    >
      <WrappingRow>
        <MarkChips marks={statusMarks} />
        <SeverityChip item={item} />
        <View style={styles.iconLine}>
          <Icon
            name={getEventIcon(event)}
            size={18}
            color={colors.tones[getEventTone(item)].text}
          />
          <Typography variant="captionStrong" style={styles.text}>
            {label}
          </Typography>
        </View>
      </WrappingRow>
      <View>
        <View style={styles.headline}>
          {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />}
          <Typography
            variant="subheading"
            color={colors.primary}
            language={language}
            style={styles.text}
          >
            {headline}
          </Typography>
        </View>
        <Typography isMuted>{areaLabel}</Typography>
      </View>
      {period && (
        <View style={styles.iconLine}>
          <Icon name="time-outline" size={16} color={colors.mutedText} />
          <Typography variant="caption" isMuted style={styles.text}>
            {period}
          </Typography>
        </View>
      )}
      {contextMarks.length > 0 && (
        <WrappingRow>
          <MarkChips marks={contextMarks} />
        </WrappingRow>
      )}
      <View style={styles.footer}>
        <Typography variant="caption" isMuted style={styles.credit}>
          {credit} · {age}
        </Typography>
        {isActionable ? (
          <ActionHint label={t('events.whatToDo')} />
        ) : (
          <Typography variant="captionStrong" color={colors.primary}>
            {t('events.readMore')}
          </Typography>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  iconLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
  headline: { flexDirection: 'row', gap: SPACE.sm },
  unreadDot: { width: 9, height: 9, marginTop: 7, borderRadius: RADIUS.round },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  credit: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
