import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: NoInfer<Value>): void;
}

interface PillGroupProps<Value extends string> extends Omit<ChoiceProps<Value>, 'value'> {
  /** Several, when the screen shows those options together. */
  value: Value | readonly Value[];
  /** `tab` switches what the screen shows; `radio` sets a value. */
  role: 'tab' | 'radio';
}

export function PillGroup<Value extends string>(props: PillGroupProps<Value>) {
  const { label, options, value, getOptionLabel, onChange, role } = props;
  const colors = useColors();
  // Three or two to a row, whichever leaves no pill alone.
  const minWidth = options.length % 3 === 0 ? '30%' : '45%';
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = typeof value === 'string' ? option === value : value.includes(option);
        const pillColors = isSelected
          ? { backgroundColor: colors.action, borderColor: colors.action }
          : { backgroundColor: colors.card, borderColor: colors.border };
        return (
          <Touchable
            key={option}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            label={getOptionLabel(option)}
            onPress={() => onChange(option)}
            style={[styles.pill, pillColors, { minWidth }]}
          >
            <Typography variant="label" color={isSelected ? colors.inverseText : colors.text}>
              {getOptionLabel(option)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
