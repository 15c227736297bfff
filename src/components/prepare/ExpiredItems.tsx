import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { DatedItem } from '@/domain/prepare/dueDates';
import { EXPIRY_OUTCOMES, type ExpiryOutcome, resolveExpiry } from '@/domain/prepare/itemEdits';
import { joinSentences } from '@/domain/text/normalization';
import { useChecklistReader, useItemEditor, useToday } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeDueDate, formatCalendarDate } from '@/i18n/prepare/prepareText';
import { selectExpiredItems } from '@/redux/prepareSelectors';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { showToast } from '../ui/toasts';
import { Typography } from '../ui/Typography';

const NEEDS_WITH_HINT = ['water', 'food', 'health'] as const;

/** How to judge an item that is due, and one button for each outcome. */
export function ExpiryActions({ item }: { item: ChecklistItem }) {
  const { t, language } = useTranslator();
  const applyEdits = useItemEditor();
  const readState = useChecklistReader();
  const need = NEEDS_WITH_HINT.find((candidate) => candidate === item.need);
  const describeOutcome = (outcome: ExpiryOutcome) =>
    `${t(`supplies.expiry.outcomes.${outcome}`)}: ${item.title[language]}`;

  function recordOutcome(outcome: ExpiryOutcome) {
    const undoEdits = applyEdits((state, now) => resolveExpiry(item, outcome, state, now));
    const date = readState().details[item.id]?.date;
    const text = joinSentences([
      describeOutcome(outcome),
      date && t('supplies.expiry.nextCheck', { date: formatCalendarDate(date, language) }),
      !date && outcome === 'replaced' && t('supplies.expiry.addDate'),
    ]);
    showToast({ text, onUndo: undoEdits });
  }

  return (
    <View style={styles.content}>
      {need && (
        <Typography variant="caption" isMuted>
          {t(`supplies.expiry.hints.${need}`)}
        </Typography>
      )}
      <View style={styles.buttons}>
        {EXPIRY_OUTCOMES.map((outcome) => (
          <Button
            key={outcome}
            appearance="outlined"
            label={t(`supplies.expiry.outcomes.${outcome}`)}
            spokenLabel={describeOutcome(outcome)}
            onPress={() => recordOutcome(outcome)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

export function ExpiredItemCard({ datedItem }: { datedItem: DatedItem }) {
  const translator = useTranslator();
  const colors = useColors();
  const today = useToday();
  const { item } = datedItem;
  return (
    <Card style={styles.card}>
      <View accessible>
        <Typography variant="label">{item.title[translator.language]}</Typography>
        <Typography variant="captionStrong" color={colors.tones.severe.text}>
          {describeDueDate(datedItem, today, translator)}
        </Typography>
      </View>
      <ExpiryActions item={item} />
    </Card>
  );
}

/** The first `maxCount` items that are past their date, and a button for the rest. */
export function ExpiredItems({ maxCount, onShowMore }: { maxCount: number; onShowMore(): void }) {
  const { t } = useTranslator();
  const today = useToday();
  const expiredItems = useUserData((state) => selectExpiredItems(state, today));
  const remainder = expiredItems.length - maxCount;
  return (
    <>
      {expiredItems.slice(0, maxCount).map((datedItem) => (
        <ExpiredItemCard key={datedItem.item.id} datedItem={datedItem} />
      ))}
      {remainder > 0 && (
        <Button
          appearance="text"
          label={t('supplies.expiry.more', { count: remainder })}
          onPress={onShowMore}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md },
  content: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
});
