import { StyleSheet, TextInput, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { FONTS, TEXT_STYLES } from '@/theme/textStyles';
import { useColors } from '@/theme/useColors';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
}

export function SearchField({ label, value, onChangeText, onFocus }: SearchFieldProps) {
  const colors = useColors();
  const { t } = useTranslator();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor: colors.border },
        ]}
      />
      <View style={styles.icon}>
        <Icon name="search" color={colors.mutedText} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color={colors.mutedText}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: 24,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
