import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Language, LANGUAGE_TAGS } from '@/domain/text/language';
import { TEXT_STYLES, type TextVariant } from '@/theme/textStyles';
import { useColors } from '@/theme/useColors';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  /** Set it for text that may differ from the app's language. */
  language?: Language;
}

export function Typography({
  variant = 'body',
  color,
  isMuted,
  language,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  return (
    <Text
      accessibilityLanguage={language && LANGUAGE_TAGS[language]}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: color ?? (isMuted ? colors.mutedText : colors.text) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Lets a long word break instead of overflowing its row.
  text: { minWidth: 0, maxWidth: '100%' },
});
