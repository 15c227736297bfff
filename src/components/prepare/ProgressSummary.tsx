import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/domain/prepare/checklist';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { ProgressTrack } from '../ui/ProgressTrack';
import { Typography } from '../ui/Typography';

interface ProgressSummaryProps {
  label: string;
  progress: Progress;
  countTestID?: string;
}

/** Progress as a count, a percentage and a bar. */
export function ProgressSummary({ label, progress, countTestID }: ProgressSummaryProps) {
  const colors = useColors();
  const { doneCount, totalCount, percentage } = progress;
  const color = doneCount === totalCount ? colors.tones.success.text : colors.primary;
  return (
    <View style={styles.summary}>
      <View accessible style={styles.figures}>
        <Typography
          testID={countTestID}
          variant="subheading"
          color={color}
        >{`${doneCount}/${totalCount}`}</Typography>
        <Typography variant="label">{`${percentage} %`}</Typography>
      </View>
      <ProgressTrack label={label} value={doneCount} max={totalCount} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
