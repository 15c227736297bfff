import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BOX_SIZE = 24;
/** From the left edge of the box to that of its `children`. */
export const CHECKBOX_INDENT = BOX_SIZE + SPACE.md;

interface CheckboxProps {
  /** Spoken instead of `children`. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** The box and its `children` form one touch target. */
export function Checkbox({ label, isChecked, onToggle, children }: CheckboxProps) {
  const colors = useColors();
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.controlBorder };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={onToggle}
      style={styles.checkbox}
    >
      <View style={[styles.box, boxColors]}>
        {isChecked && <Icon name="checkmark-sharp" size={18} color={colors.inverseText} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1, flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BOX_SIZE,
    height: BOX_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.sm,
  },
  content: { flex: 1, gap: SPACE.xs },
});
