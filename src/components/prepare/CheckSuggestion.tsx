import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserDataDispatch } from '@/hooks/useUserData';
import { formatCalendarDate } from '@/i18n/prepare/prepareText';
import { editItems } from '@/redux/slices/prepareSlice';
import { SPACE } from '@/theme/metrics';

import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Typography } from '../ui/Typography';

interface CheckSuggestionProps {
  itemId: string;
  note: string;
  date: CalendarDate;
}

/** Offers a check date at the foot of a checklist row. */
export function CheckSuggestion({ itemId, note, date }: CheckSuggestionProps) {
  const { t, language } = useTranslator();
  const dispatch = useUserDataDispatch();
  const canRemind = !usePermissionProblem();
  return (
    <View style={styles.suggestion}>
      <Divider />
      <TitleRow>
        <Typography variant="caption" style={styles.text}>
          {t('prepare.checklist.suggestCheck', { date: formatCalendarDate(date, language) })}
          {!canRemind && ` ${t('prepare.dates.noPermission')}`}
        </Typography>
        <Button
          appearance="text"
          label={t(`prepare.checklist.${canRemind ? 'acceptSuggestion' : 'acceptDate'}`)}
          onPress={() =>
            dispatch(editItems([{ itemId, details: { note, date, dateKind: 'checkBy' } }]))
          }
        />
      </TitleRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingRight: SPACE.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: SPACE.sm },
});
