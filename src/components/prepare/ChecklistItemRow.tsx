import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAME_WARNING } from '@/content/flameWarning';
import { type ChecklistItem, EMPTY_DETAILS } from '@/domain/prepare/checklist';
import { getDueStatus, needsCheck, suggestCheckDate } from '@/domain/prepare/dueDates';
import { toggleTick } from '@/domain/prepare/itemEdits';
import { getItemStatus } from '@/domain/prepare/progress';
import { getStock, isExpired } from '@/domain/prepare/stock';
import { joinSentences, truncateText } from '@/domain/text/normalization';
import { useItemEditor } from '@/hooks/prepare/useChecklist';
import { useItemState } from '@/hooks/prepare/useItemState';
import { useTranslator } from '@/hooks/useTranslator';
import { describeAmount, describeDueDate } from '@/i18n/prepare/prepareText';
import { describeParts, describeStock } from '@/i18n/prepare/stockText';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { CheckSuggestion } from './CheckSuggestion';
import { DUE_TONES } from './DueItems';
import { ExpiryActions } from './ExpiredItems';
import { ItemStockButton, OpenBundleButton } from './ItemStockButton';
import { Checkbox, CHECKBOX_INDENT } from '../form/Checkbox';
import { Card } from '../ui/Card';
import { Chip, WrappingRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toasts';
import { Typography, type TypographyProps } from '../ui/Typography';

const NOTE_EXCERPT_LENGTH = 140;

interface ChecklistItemRowProps {
  item: ChecklistItem;
  isHighlighted?: boolean;
  /** Set while a tick removes the row from the list. */
  offersUndo?: boolean;
  /** Omitted where the row is only for ticking. */
  onEdit?(item: ChecklistItem): void;
}

function Remark({ children, ...textProps }: TypographyProps) {
  return children ? (
    <Typography variant="caption" {...textProps}>
      {children}
    </Typography>
  ) : null;
}

function getEditLabelKey({ need, amountKind, pack }: ChecklistItem) {
  if (need === 'own') return 'editOf';
  return (amountKind ?? pack) ? 'amountOf' : 'detailsOf';
}

export const ChecklistItemRow = memo(function ChecklistItemRow(props: ChecklistItemRowProps) {
  const { item, isHighlighted, offersUndo, onEdit } = props;
  const translator = useTranslator();
  const { t, language } = translator;
  const colors = useColors();
  const applyEdits = useItemEditor();
  const state = useItemState(item);
  const { today, household } = state;

  const status = getItemStatus(item, state);
  const isDone = status === 'done';
  const title = item.title[language];
  const hint = item.hint?.[language];
  const stockText =
    describeStock(item, state, translator) ?? describeParts(item, state, translator);
  const isPartlyStocked = Boolean(getStock(item, state)?.held);
  const calculation = item.amountKind
    ? describeAmount(item.amountKind, household, translator).calculation
    : item.pack && isPartlyStocked && t('supplies.stock.packSize', { grams: item.pack.grams });
  const recheckText = status === 'recheck' && t('prepare.checklist.recheck');
  const warning = item.hasFlameWarning && FLAME_WARNING.short[language];
  const { note, date, dateKind } = state.details[item.id] ?? EMPTY_DETAILS;
  const dateText = date && describeDueDate({ date, dateKind }, today, translator);
  const expiredPartText =
    status === 'expired' && !isExpired(item.id, state) && t('supplies.expiry.somePassed');
  const noteExcerpt = truncateText(note, NOTE_EXCERPT_LENGTH);
  const suggestedDate = suggestCheckDate(item, state);
  const problemText = recheckText || expiredPartText;

  function handleToggle() {
    const undoEdits = applyEdits((currentState, now) => toggleTick(item, currentState, now));
    // Unticking a bundle clears the ticks of its parts too.
    const clearsParts = isDone && item.parts?.some(({ id }) => id in state.ticks);
    if (clearsParts || (offersUndo && !isDone)) {
      const text = t(isDone ? 'prepare.checklist.unticked' : 'prepare.checklist.ticked', { title });
      showToast({ text, onUndo: undoEdits });
    }
  }

  const summary = isDone ? (
    <Remark isMuted>{[isPartlyStocked && stockText, dateText].filter(Boolean).join(' · ')}</Remark>
  ) : (
    <>
      {(stockText || date) && (
        <WrappingRow>
          {stockText && <Chip tone={isPartlyStocked ? 'moderate' : 'info'} label={stockText} />}
          {problemText && <Chip tone="moderate" label={problemText} />}
          {dateText && <Chip tone={DUE_TONES[getDueStatus(date, today)]} label={dateText} />}
        </WrappingRow>
      )}
      <Remark>{calculation}</Remark>
      <Remark isMuted>{hint}</Remark>
    </>
  );

  return (
    <Card style={[styles.card, isHighlighted && { borderColor: colors.primary }]}>
      <View style={[styles.row, !onEdit && styles.rowWithoutButton]}>
        <Checkbox
          label={joinSentences([
            title,
            problemText,
            stockText,
            dateText,
            calculation,
            hint,
            warning,
            noteExcerpt,
          ])}
          isChecked={isDone}
          onToggle={handleToggle}
        >
          <Typography variant="label">{title}</Typography>
          {summary}
          <Remark color={colors.tones.severe.text}>{warning}</Remark>
          <Remark style={[styles.note, { borderColor: colors.controlBorder }]}>
            {noteExcerpt}
          </Remark>
        </Checkbox>
        {item.parts && isDone && <OpenBundleButton item={item} isCompact />}
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={t(`prepare.item.${getEditLabelKey(item)}`, { title })}
            onPress={() => onEdit(item)}
          />
        )}
      </View>
      {date && needsCheck(date, today) && (
        <View style={styles.expiry}>
          <ExpiryActions item={item} />
        </View>
      )}
      {onEdit && !isDone && (item.parts ?? item.amountKind) && (
        <View style={styles.stockButton}>
          <ItemStockButton item={item} onEdit={onEdit} />
        </View>
      )}
      {suggestedDate && <CheckSuggestion itemId={item.id} note={note} date={suggestedDate} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingLeft: SPACE.md, borderWidth: 2, borderColor: 'transparent' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  rowWithoutButton: { paddingRight: SPACE.md },
  note: { paddingLeft: SPACE.sm, borderLeftWidth: 2 },
  expiry: { paddingRight: SPACE.md, paddingBottom: SPACE.md },
  stockButton: { alignItems: 'flex-start', paddingLeft: CHECKBOX_INDENT, marginTop: -SPACE.md },
});
