import { StyleSheet, View } from 'react-native';

import type { Severity } from '@/domain/events/event';
import { RADIUS } from '@/theme/metrics';

interface SeverityShapeProps {
  severity: Severity;
  size: number;
  color: string;
  /** Fills the circle too. A small one is hollow, since it would pass for the octagon. */
  isFilled?: boolean;
}

/** Circle, triangle, diamond or octagon, so that severity reads without colour. */
export function SeverityShape({ severity, size, color, isFilled }: SeverityShapeProps) {
  const box = { width: size, height: size };
  const square = { ...box, backgroundColor: color };
  switch (severity) {
    case 'info':
      return (
        <View
          style={[
            isFilled ? square : box,
            styles.circle,
            { borderColor: color, borderWidth: size / 5 },
          ]}
        />
      );
    case 'moderate': {
      const sides = { borderLeftWidth: size / 2, borderRightWidth: size / 2 };
      const base = { borderBottomWidth: size * 0.9, borderBottomColor: color };
      return <View style={[styles.triangle, sides, base]} />;
    }
    case 'severe':
      return <View style={[square, styles.diamond]} />;
    case 'extreme':
      // A square that clips a rotated copy of itself leaves a regular octagon.
      return (
        <View style={[box, styles.clip]}>
          <View style={[square, styles.rotated]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, transform: [{ scale: 0.9 }] },
  triangle: { borderLeftColor: 'transparent', borderRightColor: 'transparent' },
  diamond: { transform: [{ rotate: '45deg' }, { scale: Math.SQRT1_2 }] },
  clip: { overflow: 'hidden' },
  rotated: { transform: [{ rotate: '45deg' }] },
});
