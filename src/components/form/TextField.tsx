import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { FONTS, TEXT_STYLES } from '@/theme/textStyles';
import { useColors } from '@/theme/useColors';

import { Typography } from '../ui/Typography';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  error?: string;
  /** A button beside the input. */
  accessory?: ReactNode;
}

export function FieldError({ text }: { text: string }) {
  const color = useColors().tones.extreme.text;
  return (
    <Typography role="alert" aria-live="polite" variant="captionStrong" color={color}>
      {text}
    </Typography>
  );
}

export function TextField({ label, hint, error, accessory, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const borderColor = error ? colors.tones.extreme.text : colors.controlBorder;
  return (
    <View style={styles.field}>
      <Typography variant="label">{label}</Typography>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, backgroundColor: colors.card, borderColor },
          ]}
        />
        {accessory}
      </View>
      {error ? <FieldError text={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" isMuted>
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.lead.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
