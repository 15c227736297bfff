import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from './Typography';

/** Looks like a small button, inside a card that is the real touch target. */
export function ActionHint({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View style={[styles.hint, { backgroundColor: colors.action }]}>
      <Typography variant="captionStrong" color={colors.inverseText}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
