import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/theme/metrics';

import { showFailureToast } from './toasts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** If it returns a promise that rejects, the user is told that the action failed. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything tappable: a label, a minimum size and press feedback. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={() => void Promise.resolve(onPress()).catch(showFailureToast)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
