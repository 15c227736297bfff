import { type Ref, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/prepare/calendarDate';
import { parseDateInput } from '@/domain/prepare/dateInput';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { formatCalendarDate } from '@/i18n/prepare/prepareText';

import { TextField } from './TextField';
import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

interface DateFieldProps {
  ref?: Ref<TextInput>;
  label: string;
  /** The text as typed. `parseDateInput` gives its date. */
  value: string;
  error?: string;
  onChange(text: string): void;
}

/** A date that is typed or chosen in the system's picker. It shows how the text was read. */
export function DateField({ ref, label, value, error, onChange }: DateFieldProps) {
  const { t, language } = useTranslator();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseDateInput(value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={label}
        value={value}
        error={error}
        onChangeText={onChange}
        onFocus={() => setIsPickerOpen(false)}
        placeholder={t('prepare.dates.placeholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        accessory={
          <IconButton
            icon={isPickerOpen ? 'calendar' : 'calendar-outline'}
            label={t('prepare.dates.openCalendar')}
            aria-expanded={isPickerOpen}
            onPress={togglePicker}
          />
        }
      />
      {date && (
        <TitleRow>
          <Typography isMuted>{formatCalendarDate(date, language)}</Typography>
          <Button
            appearance="text"
            label={t('prepare.dates.remove')}
            onPress={() => onChange('')}
          />
        </TitleRow>
      )}
      {isPickerOpen && (
        <DatePicker
          label={t('prepare.dates.openCalendar')}
          language={language}
          value={toLocalDate(date ?? today)}
          onChange={(pickedDate) => onChange(toCalendarDate(pickedDate))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
