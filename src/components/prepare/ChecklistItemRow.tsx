import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { FLAME_WARNING } from '@/content/flameWarning';
import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { type ChecklistItem, createTick, getItemStatus } from '@/domain/prepare/checklist';
import { getDueStatus, suggestCheckDate } from '@/domain/prepare/dueDates';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { describeAmount, describeDueDate, formatCalendarDate } from '@/i18n/prepare/prepareText';
import { saveItemDetails, setTick } from '@/redux/slices/prepareSlice';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { DUE_TONES } from './DueSoonSection';
import { Checkbox } from '../form/Checkbox';
import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Chip, WrappingRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toasts';
import { Typography, type TypographyProps } from '../ui/Typography';

const NOTE_EXCERPT_LENGTH = 140;

interface ChecklistItemRowProps {
  item: ChecklistItem;
  isHighlighted: boolean;
  /** Set while a tick removes the row from the list. */
  offersUndo: boolean;
  onEdit(item: ChecklistItem): void;
}

function Remark({ children, ...textProps }: TypographyProps) {
  return children ? (
    <Typography variant="caption" {...textProps}>
      {children}
    </Typography>
  ) : null;
}

function CheckSuggestion({ date, onAccept }: { date: CalendarDate; onAccept(): void }) {
  const { t, language } = useTranslator();
  return (
    <View style={styles.suggestion}>
      <Divider />
      <TitleRow>
        <Typography variant="caption" style={styles.suggestionText}>
          {t('prepare.checklist.suggestCheck', { date: formatCalendarDate(date, language) })}
        </Typography>
        <Button
          appearance="text"
          label={t('prepare.checklist.acceptSuggestion')}
          onPress={onAccept}
        />
      </TitleRow>
    </View>
  );
}

/** Selects only this item's state, so that ticking another item does not render the row. */
function useItemState(item: ChecklistItem) {
  return useUserData(
    ({ prepare }) => ({
      household: prepare.household,
      tick: prepare.ticks[item.id],
      details: prepare.details[item.id],
      status: getItemStatus(item, prepare),
      suggestedDate: suggestCheckDate(item, prepare),
    }),
    shallowEqual,
  );
}

export const ChecklistItemRow = memo(function ChecklistItemRow(props: ChecklistItemRowProps) {
  const { item, isHighlighted, offersUndo, onEdit } = props;
  const translator = useTranslator();
  const { t, language } = translator;
  const colors = useColors();
  const today = useToday();
  const dispatch = useUserDataDispatch();
  const { household, tick, details, status, suggestedDate } = useItemState(item);

  const itemId = item.id;
  const title = item.title[language];
  const hint = item.hint?.[language];
  const amount = item.amountKind && describeAmount(item.amountKind, household, translator);
  const recheckText = status === 'recheck' && t('prepare.checklist.recheck');
  const warning = item.hasFlameWarning && FLAME_WARNING.short[language];
  const { note = '', date = null, dateKind = 'checkBy' } = details ?? {};
  const dateText = date && describeDueDate({ date, dateKind }, today, translator);
  const noteExcerpt = truncateText(note, NOTE_EXCERPT_LENGTH);
  const spokenParts = [
    title,
    recheckText,
    amount?.total,
    dateText,
    amount?.calculation,
    hint,
    warning,
    noteExcerpt,
  ];

  function toggleTick() {
    const newTick = status === 'done' ? undefined : createTick(item, household, Date.now());
    dispatch(setTick({ itemId, tick: newTick }));
    if (!offersUndo || !newTick) return;
    showToast({
      text: t('prepare.checklist.ticked', { title }),
      onUndo: () => dispatch(setTick({ itemId, tick })),
    });
  }

  return (
    <Card style={[styles.card, isHighlighted && { borderColor: colors.primary }]}>
      <View style={styles.row}>
        <Checkbox
          label={joinSentences(spokenParts)}
          isChecked={status === 'done'}
          onToggle={toggleTick}
        >
          <Typography variant="label">{title}</Typography>
          {(amount || date) && (
            <WrappingRow>
              {amount && <Chip tone="info" label={amount.total} />}
              {recheckText && <Chip tone="moderate" label={recheckText} />}
              {dateText && <Chip tone={DUE_TONES[getDueStatus(date, today)]} label={dateText} />}
            </WrappingRow>
          )}
          <Remark>{amount?.calculation}</Remark>
          <Remark isMuted>{hint}</Remark>
          <Remark color={colors.tones.severe.text}>{warning}</Remark>
          <Remark style={[styles.note, { borderColor: colors.controlBorder }]}>
            {noteExcerpt}
          </Remark>
        </Checkbox>
        <IconButton
          icon="create-outline"
          label={t(`prepare.item.${item.need === 'own' ? 'editOf' : 'detailsOf'}`, { title })}
          onPress={() => onEdit(item)}
        />
      </View>
      {suggestedDate && (
        <CheckSuggestion
          date={suggestedDate}
          onAccept={() =>
            dispatch(saveItemDetails({ itemId, note, date: suggestedDate, dateKind: 'checkBy' }))
          }
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingLeft: SPACE.md, borderWidth: 2, borderColor: 'transparent' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  note: { paddingLeft: SPACE.sm, borderLeftWidth: 2 },
  suggestion: { paddingRight: SPACE.md },
  suggestionText: { flexShrink: 1, paddingVertical: SPACE.sm },
});
