import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Colors } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Appearance = 'filled' | 'outlined' | 'text' | 'destructive' | 'destructiveText';

export interface Action {
  label: string;
  onPress(): unknown;
}

interface ButtonProps extends Action {
  /** For a visible label that is ambiguous out of context. It should begin with that label. */
  spokenLabel?: string;
  appearance?: Appearance;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAppearanceColors(colors: Colors, appearance: Appearance) {
  const danger = colors.tones.extreme.text;
  return {
    filled: { color: colors.inverseText, backgroundColor: colors.action },
    outlined: { color: colors.primary, backgroundColor: colors.card, borderColor: colors.border },
    text: { color: colors.primary },
    destructive: { color: colors.inverseText, backgroundColor: danger },
    destructiveText: { color: danger },
  }[appearance];
}

export function Button(props: ButtonProps) {
  const {
    label,
    spokenLabel = label,
    onPress,
    appearance = 'filled',
    icon,
    isDisabled,
    style,
  } = props;
  const { color, ...surfaceColors } = getAppearanceColors(useColors(), appearance);
  const hasSurface = 'backgroundColor' in surfaceColors;
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, hasSurface && styles.surface, surfaceColors, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
  surface: {
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
