import { shallowEqual } from 'react-redux';

import { getHazardPreparation } from '@/content/hazardPreparation';
import type { EventState } from '@/domain/events/lifecycle';
import { getRemainingItems } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { selectItems } from '@/redux/prepareSelectors';

import { Section } from '../layout/Section';
import { AdviceAccordions } from '../prepare/AdviceCards';
import { AdvicePoints } from '../prepare/AdvicePoints';
import { NextItemRow } from '../prepare/ReadinessSection';
import { Card, RowCard } from '../ui/Card';
import { Typography } from '../ui/Typography';

function MissingItems({ itemIds }: { itemIds: readonly string[] }) {
  const { t } = useTranslator();
  const items = useUserData((state) => {
    const remainingItems = getRemainingItems(selectItems(state), state.prepare);
    return itemIds.flatMap((itemId) => remainingItems.find(({ id }) => id === itemId) ?? []);
  }, shallowEqual);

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
