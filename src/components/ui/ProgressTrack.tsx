import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface ProgressTrackProps {
  label: string;
  value: number;
  max: number;
  color?: string;
}

export function ProgressTrack({ label, value, max, color }: ProgressTrackProps) {
  const colors = useColors();
  const width = `${max > 0 ? (value / max) * 100 : 0}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width, backgroundColor: color ?? colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.round },
});
