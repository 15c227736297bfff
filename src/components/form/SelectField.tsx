import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { FONTS, TEXT_STYLES } from '@/theme/textStyles';
import { useColors } from '@/theme/useColors';

import type { ChoiceProps } from './PillGroup';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

export function SelectField<Value extends string>(props: ChoiceProps<Value>) {
  const { label, options, value, getOptionLabel, onChange } = props;
  const colors = useColors();
  const { t } = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(option) => onChange(option)}
      dropdownIconColor={colors.text}
      itemStyle={{ color: colors.text }}
      style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option} value={option} label={getOptionLabel(option)} />
      ))}
    </Picker>
  );

  // On iOS the picker is a tall wheel, which belongs in a sheet.
  if (Platform.OS === 'ios') {
    const closeSheet = () => setIsSheetOpen(false);
    const doneButton = <Button label={t('common.done')} onPress={closeSheet} />;
    return (
      <>
        <ListRow
          title={label}
          subtitle={getOptionLabel(value)}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <Sheet title={label} onClose={closeSheet} footer={doneButton}>
            {picker}
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <Typography variant="label" style={styles.label}>
        {label}
      </Typography>
      <View style={[styles.frame, { borderColor: colors.controlBorder }]}>{picker}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  label: { minWidth: 72 },
  frame: {
    flexGrow: 1,
    flexBasis: 170,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  picker: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
