import { StyleSheet, View } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { buildTimeline } from '@/domain/events/timeline';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { getEndedLabel } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Section } from '../layout/Section';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

export function EventTimeline({ item }: { item: FeedItem }) {
  const translator = useTranslator();
  const { t, language } = translator;
  const colors = useColors();
  const now = useNow();
  const entries = buildTimeline(item);
  if (entries.length === 1) return null;

  return (
    <Section title={t('events.detail.timeline')}>
      <Card>
        {entries.map(({ type, time, text }, index) => (
          <View key={index} style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: colors.primary }]} />
              {index < entries.length - 1 && (
                <View style={[styles.line, { backgroundColor: colors.border }]} />
              )}
            </View>
            <View style={styles.texts}>
              <Typography variant="label">
                {formatTime(time, now, language)} ·{' '}
                {type === 'ended'
                  ? getEndedLabel(item.event, translator)
                  : t(`events.detail.${type}`)}
              </Typography>
              {text ? (
                <Typography variant="caption" isMuted language="sv">
                  {text}
                </Typography>
              ) : null}
            </View>
          </View>
        ))}
        <Typography variant="caption" isMuted>
          {t('events.detail.timelineNote')}
        </Typography>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2, marginBottom: -14 },
  texts: { flex: 1 },
});
