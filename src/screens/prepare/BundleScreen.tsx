import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { BackBar } from '@/components/layout/BackBar';
import { Section } from '@/components/layout/Section';
import { Checklist } from '@/components/prepare/Checklist';
import { ShareListButton } from '@/components/prepare/ChecklistActions';
import { ExpiredItemCard } from '@/components/prepare/ExpiredItems';
import { ItemForm } from '@/components/prepare/ItemForm';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { PageHeader } from '@/components/prepare/PageHeader';
import { NEED_ICONS } from '@/components/prepare/prepareIcons';
import { ProgressSummary } from '@/components/prepare/ProgressSummary';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Typography } from '@/components/ui/Typography';
import { type ChecklistItem, EMPTY_DETAILS } from '@/domain/prepare/checklist';
import { calculateProgress } from '@/domain/prepare/progress';
import { getExampleRations, getRecordedQuantity, getStock } from '@/domain/prepare/stock';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useItemState } from '@/hooks/prepare/useItemState';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeDueDate } from '@/i18n/prepare/prepareText';
import { describeQuantity, describeStock } from '@/i18n/prepare/stockText';
import { selectAllItems, selectExpiredItems } from '@/redux/prepareSelectors';

function FoodStoreHeader({ item, onEdit }: { item: ChecklistItem; onEdit(): void }) {
  const translator = useTranslator();
  const { t } = translator;
  const state = useItemState(item);
  const { held = 0, required = 0 } = getStock(item, state) ?? {};
  const describeRations = (rations: number) =>
    describeQuantity(item, rations, state.household, translator);
  const otherRations = getRecordedQuantity(item.id, state, required);
  const { date, dateKind } = state.details[item.id] ?? EMPTY_DETAILS;
  const otherFoodFacts = [
    otherRations > 0 ? describeRations(otherRations) : t('supplies.food.otherHint'),
    date && describeDueDate({ date, dateKind }, state.today, translator),
  ];
  const title = t('supplies.food.title');

  return (
    <>
      <PageHeader icon={NEED_ICONS[item.need]} title={title}>
        <Typography variant="subheading">
          {held > 0 ? describeStock(item, state, translator) : t('supplies.food.empty')}
        </Typography>
        <ProgressTrack label={title} value={Math.floor(Math.min(held, required))} max={required} />
      </PageHeader>
      <RowCard>
        <ListRow
          title={t('supplies.food.other')}
          subtitle={otherFoodFacts.filter(Boolean).join(' · ')}
          accessory={<Icon name="create-outline" size={22} />}
          onPress={onEdit}
        />
      </RowCard>
      <BundleExpiry item={item} />
      <Section title={t('supplies.food.example')}>
        <Typography variant="caption" isMuted>
          {t('supplies.food.scale', { amount: describeRations(getExampleRations(item.id, state)) })}
        </Typography>
      </Section>
    </>
  );
}

function BundleHeader({ item }: { item: ChecklistItem }) {
  const { language } = useTranslator();
  const progress = calculateProgress(item.parts ?? [], useItemState(item));
  const title = item.title[language];
  return (
    <>
      <PageHeader icon={NEED_ICONS[item.need]} title={title}>
        <ProgressSummary label={title} progress={progress} />
      </PageHeader>
      <BundleExpiry item={item} />
    </>
  );
}

/** Renders nothing unless the bundle's own date has passed. */
function BundleExpiry({ item }: { item: ChecklistItem }) {
  const today = useToday();
  const datedItem = useUserData((state) =>
    selectExpiredItems(state, today).find((entry) => entry.item.id === item.id),
  );
  return datedItem && <ExpiredItemCard datedItem={datedItem} />;
}

/** The parts of one checklist item, such as the food store or the home pharmacy. */
export function BundleScreen({ route }: StaticScreenProps<{ bundleId: string; itemId?: string }>) {
  const { t } = useTranslator();
  const { bundleId, itemId } = route.params;
  const item = useUserData((state) => selectAllItems(state).find(({ id }) => id === bundleId));
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  if (!item?.parts) return <MissingGuide />;

  const isFoodStore = item.amountKind === 'food';
  const footer = (
    <>
      <ShareListButton guideId={item.guideId} />
      {isFoodStore && (
        <Typography variant="caption" isMuted>
          {t('supplies.food.credit')}
        </Typography>
      )}
    </>
  );
  return (
    <>
      <BackBar />
      <Checklist
        rows={item.parts}
        header={
          isFoodStore ? (
            <FoodStoreHeader item={item} onEdit={() => setEditedItem(item)} />
          ) : (
            <BundleHeader item={item} />
          )
        }
        footer={footer}
        highlightedId={itemId}
        isFiltered={false}
        onEditItem={setEditedItem}
      />
      {editedItem && (
        <ItemForm guideId={item.guideId} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </>
  );
}
