import { StyleSheet, View } from 'react-native';

import type { AdvicePoint } from '@/content/types';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from '../ui/Typography';

interface AdvicePointsProps {
  points: readonly AdvicePoint[];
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

export function AdvicePoints({ points, isOrdered }: AdvicePointsProps) {
  const { t, language } = useTranslator();
  const colors = useColors();
  return (
    <View style={{ gap: isOrdered ? SPACE.lg : SPACE.md }}>
      {points.map((point, index) => (
        <View key={point.en} accessible style={styles.point}>
          {isOrdered ? (
            <StepNumber number={index + 1} />
          ) : (
            <Typography aria-hidden color={colors.primary}>
              •
            </Typography>
          )}
          <Typography variant={isOrdered ? 'lead' : 'body'} style={styles.text}>
            {point[language]}
            {point.isSecondary && '*'}
          </Typography>
        </View>
      ))}
      {points.some((point) => point.isSecondary) && (
        <Typography variant="caption" isMuted>
          {t('prepare.advice.secondaryNote')}
        </Typography>
      )}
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
  text: { flex: 1, minWidth: 0 },
});
