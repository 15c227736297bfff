import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** The card surface, also for tappable cards. With a tone it is tinted and outlined. */
export function useCardStyle(tone?: Tone): StyleProp<ViewStyle> {
  const colors = useColors();
  if (!tone) return [styles.card, { backgroundColor: colors.card, boxShadow: colors.shadow }];
  const { background, border } = colors.tones[tone];
  return [styles.card, styles.tinted, { backgroundColor: background, borderColor: border }];
}

export function Card({ tone, style, ...viewProps }: ViewProps & { tone?: Tone }) {
  return <View {...viewProps} style={[useCardStyle(tone), style]} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of rows with dividers between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS.card },
  tinted: { borderWidth: 1 },
  rows: { paddingVertical: SPACE.xs, gap: 0 },
  divider: { height: StyleSheet.hairlineWidth },
});
