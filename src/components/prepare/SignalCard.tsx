import { StyleSheet, View } from 'react-native';

import type { Signal } from '@/content/signals';
import { getToneOffsets, type SignalPattern } from '@/domain/prepare/sirens';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AdvicePoints } from './AdvicePoints';
import { Card, Divider } from '../ui/Card';
import { Typography } from '../ui/Typography';

/** The longest window in which a two-second blast is still visible on a narrow phone. */
const WINDOW_SECONDS = 120;
const AXIS_LABELS = [
  { minutes: 0, textAlign: 'left' },
  { minutes: 1, textAlign: 'center' },
  { minutes: 2, textAlign: 'right' },
] as const;

const toWindowPercentage = (seconds: number) => `${(seconds / WINDOW_SECONDS) * 100}%` as const;

/** Hidden from screen readers, which read the pattern in words instead. */
function SignalDiagram({ pattern, color }: { pattern: SignalPattern; color: string }) {
  const { t } = useTranslator();
  const width = toWindowPercentage(pattern.toneSeconds);
  return (
    <View aria-hidden>
      <View style={[styles.track, { borderColor: useColors().controlBorder }]}>
        {getToneOffsets(pattern, WINDOW_SECONDS).map((offset) => (
          <View
            key={offset}
            style={[
              styles.tone,
              { left: toWindowPercentage(offset), width, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_LABELS.map(({ minutes, textAlign }) => (
          <Typography
            key={minutes}
            variant="caption"
            isMuted
            style={[styles.axisLabel, { textAlign }]}
          >
            {t('prepare.signals.axisMinutes', { minutes })}
          </Typography>
        ))}
      </View>
    </View>
  );
}

export function SignalCard({ signal }: { signal: Signal }) {
  const { language } = useTranslator();
  const colors = useColors();
  const color = signal.id === 'all-clear' ? colors.tones.success.text : colors.primary;
  return (
    <Card>
      <View>
        <Typography variant="subheading" role="heading" color={color}>
          {signal.name[language]}
        </Typography>
        <Typography variant="label">{signal.meaning[language]}</Typography>
      </View>
      <SignalDiagram pattern={signal.pattern} color={color} />
      <Typography isMuted>{signal.sound[language]}</Typography>
      {signal.points.length > 0 && (
        <>
          <Divider />
          <AdvicePoints points={signal.points} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 36, marginVertical: SPACE.xs, borderBottomWidth: 1 },
  tone: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
  },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
