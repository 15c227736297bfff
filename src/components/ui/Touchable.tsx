import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/theme/metrics';

import { detectSecondTap } from './doubleTap';
import { showFailureToast } from './toasts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** If it returns a promise that rejects, the user is told that the action failed. */
  onPress(): unknown;
  /** True where quick taps are each meant, as on a stepper. Otherwise a double tap counts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything tappable: a label, a minimum size and press feedback. */
export function Touchable(props: TouchableProps) {
  const { label, onPress, isRepeatable, style, ...pressableProps } = props;

  function handlePress(event?: GestureResponderEvent): void {
    if (!isRepeatable && event && detectSecondTap(event)) return;
    Promise.resolve(onPress()).catch(showFailureToast);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPress={handlePress}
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
