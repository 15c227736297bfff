import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { TitleRow } from '@/components/layout/TitleRow';
import { HouseholdRow } from '@/components/prepare/HouseholdRow';
import { ItemForm } from '@/components/prepare/ItemForm';
import { ItemStockButton } from '@/components/prepare/ItemStockButton';
import { SupplyFigure } from '@/components/prepare/SupplyDaysCard';
import { Card, Divider, RowCard } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { ChecklistItem, ChecklistState } from '@/domain/prepare/checklist';
import {
  countSupplyDays,
  getSupplies,
  sortSupplyNeeds,
  type Supply,
} from '@/domain/prepare/supplyDays';
import { useChecklistValue } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { describeMissing } from '@/i18n/prepare/stockText';
import { describeArithmetic } from '@/i18n/prepare/supplyArithmetic';
import { SPACE } from '@/theme/metrics';

interface SupplyDetailsProps {
  supply: Supply;
  state: ChecklistState;
  onEdit(item: ChecklistItem): void;
}

function SupplyDetails({ supply, state, onEdit }: SupplyDetailsProps) {
  const translator = useTranslator();
  const { item } = supply;
  return (
    <>
      {describeArithmetic(supply, state, translator).map(({ label, value }) => (
        <View key={label} accessible>
          <Typography variant="caption" isMuted>
            {label}
          </Typography>
          <Typography>{value}</Typography>
        </View>
      ))}
      <View>
        <Divider />
        <TitleRow>
          <Typography variant="label" style={styles.shortfall}>
            {describeMissing(item, state, translator) ?? translator.t('supplies.days.enough')}
          </Typography>
          <ItemStockButton item={item} onEdit={onEdit} />
        </TitleRow>
      </View>
    </>
  );
}

export function SupplyDaysScreen() {
  const { t } = useTranslator();
  const { items, state } = useChecklistValue((items, state) => ({ items, state }));
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const supplies = getSupplies(items, state);
  const dayCounts = countSupplyDays(items, state);

  return (
    <StackScreen>
      <ScreenTitle>{t('supplies.days.title')}</ScreenTitle>
      <Typography isMuted>{t('supplies.days.intro')}</Typography>
      {sortSupplyNeeds(dayCounts).map((need) => (
        <Card key={need} style={styles.card}>
          <SupplyFigure need={need} dayCount={dayCounts[need]} />
          {supplies
            .filter(({ item }) => item.need === need)
            .map((supply) => (
              <SupplyDetails
                key={supply.item.id}
                supply={supply}
                state={state}
                onEdit={setEditedItem}
              />
            ))}
        </Card>
      ))}
      <RowCard>
        <HouseholdRow />
      </RowCard>
      <Typography variant="caption" isMuted>
        {t('supplies.days.method')}
      </Typography>
      <Typography variant="caption" isMuted>
        {t('supplies.food.credit')}
      </Typography>
      {editedItem && (
        <ItemForm
          guideId={editedItem.guideId}
          item={editedItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  shortfall: { paddingVertical: SPACE.sm },
  card: { gap: SPACE.md, paddingBottom: SPACE.xs },
});
