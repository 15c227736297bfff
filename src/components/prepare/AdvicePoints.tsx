import { StyleSheet, View } from 'react-native';

import type { LocalizedText } from '@/domain/prepare/localizedText';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from '../ui/Typography';

/** At 200 % this makes the action as large as its detail, and keeps most words on one line. */
const MAX_ACTION_SCALE = 1.7;

interface AdvicePointsProps {
  points: readonly LocalizedText[];
  /** Shows the points as numbered steps, in larger type. */
  isOrdered?: boolean;
}

function StepNumber({ number }: { number: number }) {
  const colors = useColors();
  return (
    <View style={[styles.stepNumber, { backgroundColor: colors.action }]}>
      <Typography variant="subheading" color={colors.inverseText}>
        {number}
      </Typography>
    </View>
  );
}

/** The first sentence is the action with its condition. A question stays with its answer. */
function StepText({ text }: { text: string }) {
  const [action, ...details] = text.split(/(?<=\.) /);
  return (
    <View style={styles.text}>
      <Typography variant="heading" maxFontSizeMultiplier={MAX_ACTION_SCALE}>
        {action}
      </Typography>
      {details.length > 0 && <Typography variant="lead">{details.join(' ')}</Typography>}
    </View>
  );
}

export function AdvicePoints({ points, isOrdered }: AdvicePointsProps) {
  const { language } = useTranslator();
  const colors = useColors();
  return (
    <View style={{ gap: isOrdered ? SPACE.lg : SPACE.md }}>
      {points.map((point, index) => (
        <View key={point.en} accessible style={styles.point}>
          {isOrdered ? (
            <StepNumber number={index + 1} />
          ) : (
            <Typography variant="lead" aria-hidden color={colors.primary}>
              •
            </Typography>
          )}
          {isOrdered ? (
            <StepText text={point[language]} />
          ) : (
            <Typography variant="lead" style={styles.text}>
              {point[language]}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  text: { flex: 1, minWidth: 0, gap: 2 },
});
