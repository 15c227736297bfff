import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslator();
  const { screenReader } = useServices();
  const buttonStyle = [styles.button, { borderColor: useColors().primary }];
  const limitMessage = t('prepare.household.limitReached', { limit: max });
  const caption = value >= max ? limitMessage : hint;

  function changeValue(newValue: number) {
    onChange(newValue);
    // Focus stays on the button, so the result would otherwise not be spoken.
    screenReader.announceText(newValue >= max ? `${newValue}. ${limitMessage}` : `${newValue}`);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <Typography variant="label" style={styles.label}>
          {label}
        </Typography>
        <View role="group" aria-label={label} style={styles.controls}>
          <IconButton
            icon="remove"
            label={t('prepare.household.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(value - 1)}
            isRepeatable
            style={buttonStyle}
          />
          <Typography variant="heading" style={styles.value}>
            {value}
          </Typography>
          <IconButton
            icon="add"
            label={t('prepare.household.increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(value + 1)}
            isRepeatable
            style={buttonStyle}
          />
        </View>
      </View>
      {caption && (
        <Typography variant="caption" isMuted>
          {caption}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: 'auto' },
  button: { borderWidth: 1.5, borderRadius: RADIUS.control },
  value: { minWidth: MIN_TOUCH_SIZE, textAlign: 'center' },
});
