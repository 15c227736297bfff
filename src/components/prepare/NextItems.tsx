import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import { getNextItems } from '@/domain/prepare/supplyDays';
import { useChecklistValue, useProgress } from '@/hooks/prepare/useChecklist';
import { useItemState } from '@/hooks/prepare/useItemState';
import { useTranslator } from '@/hooks/useTranslator';
import { describeMissing } from '@/i18n/prepare/stockText';
import { SPACE } from '@/theme/metrics';

import { ItemLinkRow } from './ItemLinkRow';
import { ProgressSummary } from './ProgressSummary';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

/** A missing item with its shortfall. */
export function NextItemRow({ item }: { item: ChecklistItem }) {
  const translator = useTranslator();
  const { t } = translator;
  // Not the guide's name: beside a warning, "Power cut" would read as an event.
  const subtitle =
    describeMissing(item, useItemState(item), translator) ??
    t(item.isTask ? 'prepare.progress.free' : `prepare.needs.${item.need}`);
  return <ItemLinkRow item={item} subtitle={subtitle} />;
}

function NextItems() {
  const { t } = useTranslator();
  const items = useChecklistValue(getNextItems);
  if (items.length === 0) return <Typography>{t('prepare.progress.complete')}</Typography>;
  return (
    <View style={styles.nextItems}>
      <Typography variant="captionStrong" isMuted role="heading">
        {t('prepare.progress.next')}
      </Typography>
      {items.map((item) => (
        <NextItemRow key={item.id} item={item} />
      ))}
    </View>
  );
}

function OverallProgress() {
  const { t } = useTranslator();
  return <ProgressSummary label={t('prepare.progress.overall')} progress={useProgress()} />;
}

export function NextItemsCard() {
  return (
    <Card style={styles.card}>
      <OverallProgress />
      <NextItems />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  // The last row has padding of its own.
  nextItems: { marginBottom: -SPACE.md },
});
