import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { LANGUAGE_TAGS } from '@/domain/text/language';

import type { DatePickerProps } from '../services';

/** Opened once per mount: the declarative form resets the dialog's date at every render. */
function AndroidDateDialog({ value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDateWheel({ label, value, language, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      locale={LANGUAGE_TAGS[language]}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function DeviceDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateWheel {...props} />;
}
