import { getHazardPreparation } from '@/content/hazardPreparation';
import type { EventState } from '@/domain/events/lifecycle';
import { getMissingItems } from '@/domain/prepare/shortfall';
import { useChecklistValue } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';

import { Section } from '../layout/Section';
import { AdviceAccordions } from '../prepare/AdviceCards';
import { AdvicePoints } from '../prepare/AdvicePoints';
import { NextItemRow } from '../prepare/NextItems';
import { Card, RowCard } from '../ui/Card';
import { Typography } from '../ui/Typography';

function MissingItems({ itemIds }: { itemIds: readonly string[] }) {
  const { t } = useTranslator();
  const items = useChecklistValue((allItems, state) => {
    const missingItems = getMissingItems(allItems, state);
    return itemIds.flatMap((itemId) => missingItems.find(({ id }) => id === itemId) ?? []);
  });

  return (
    <Section title={t('events.preparation.missing')}>
      {items.length > 0 ? (
        <RowCard>
          {items.map((item) => (
            <NextItemRow key={item.id} item={item} />
          ))}
        </RowCard>
      ) : (
        <Typography>{t('events.preparation.nothingMissing')}</Typography>
      )}
    </Section>
  );
}

export function HazardPreparation({ item }: { item: EventState }) {
  const { t } = useTranslator();
  const { steps, itemIds, adviceIds } = getHazardPreparation(item);
  return (
    <>
      <Card>
        <AdvicePoints points={steps} />
      </Card>
      {itemIds.length > 0 && <MissingItems itemIds={itemIds} />}
      <Section title={t('prepare.actionCards.related')}>
        <AdviceAccordions adviceIds={adviceIds} />
      </Section>
    </>
  );
}
