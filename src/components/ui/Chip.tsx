import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from './Typography';

interface ChipProps {
  label: string;
  tone?: Tone;
  isSolid?: boolean;
  renderIcon?(color: string): ReactNode;
}

export function Chip({ label, tone = 'neutral', isSolid, renderIcon }: ChipProps) {
  const colors = useColors();
  const { text, background, border } = colors.tones[tone];
  const color = isSolid ? colors.inverseText : text;
  const surfaceColors = isSolid
    ? { backgroundColor: text, borderColor: text }
    : { backgroundColor: background, borderColor: border };
  return (
    <View style={[styles.chip, surfaceColors]}>
      {renderIcon?.(color)}
      <Typography variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

/** Lays out chips or small buttons side by side, wrapping as needed. */
export function WrappingRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
