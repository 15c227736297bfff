import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@/domain/prepare/progress';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { ProgressTrack } from '../ui/ProgressTrack';
import { Typography } from '../ui/Typography';

interface ProgressSummaryProps {
  label: string;
  progress: Progress;
  countTestID?: string;
  /** Stands before the count, in place of the percentage. */
  title?: ReactNode;
}

/** Progress as a count, a percentage and a bar. */
export function ProgressSummary({ label, progress, countTestID, title }: ProgressSummaryProps) {
  const colors = useColors();
  const { doneCount, totalCount, percentage } = progress;
  const color = doneCount === totalCount ? colors.tones.success.text : colors.primary;
  return (
    <View style={styles.summary}>
      <View accessible={!title} style={styles.figures}>
        {title}
        <Typography
          testID={countTestID}
          variant="subheading"
          color={color}
        >{`${doneCount}/${totalCount}`}</Typography>
        {!title && <Typography variant="label">{`${percentage} %`}</Typography>}
      </View>
      <ProgressTrack label={label} value={doneCount} max={totalCount} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
