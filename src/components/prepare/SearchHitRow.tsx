import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { type ChecklistItem, isApplicable } from '@/domain/prepare/checklist';
import type { PlanField } from '@/domain/prepare/plan';
import { truncateText } from '@/domain/text/normalization';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { formatPlanValue } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';
import type { SearchHit } from '@/services/prepare/searchDocuments';

import { ItemLinkRow } from './ItemLinkRow';
import { NEED_ICONS } from './prepareIcons';
import { ToolRow } from './ToolRow';
import { ActionCardRow, AdviceRow, SignalsRow } from './TopicRows';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PhoneNumberRow } from '../ui/PhoneNumberRow';

const TEST_ID = 'search-result';
const PLAN_EXCERPT_LENGTH = 80;

const joinLabels = (...labels: (string | undefined)[]) => labels.filter(Boolean).join(' · ');

/** An item that no checklist shows for this household leads to the household instead. */
function ItemHitRow({ item }: { item: ChecklistItem }) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  const household = useUserData(selectHousehold);
  if (isApplicable(item, household)) {
    const subtitle = joinLabels(
      t(`prepare.guides.names.${item.guideId}`),
      t('prepare.guides.views.checklist'),
    );
    return <ItemLinkRow testID={TEST_ID} item={item} subtitle={subtitle} />;
  }
  return (
    <ListRow
      testID={TEST_ID}
      icon={NEED_ICONS[item.need]}
      tone="neutral"
      title={item.title[language]}
      subtitle={t('prepare.search.notApplicable')}
      onPress={() => navigation.navigate('Household')}
    />
  );
}

function PlanHitRow({
  icon = 'document-text',
  ...texts
}: {
  icon?: IconName;
  title: string;
  subtitle: string;
}) {
  const navigation = useNavigation();
  return (
    <ListRow {...texts} testID={TEST_ID} icon={icon} onPress={() => navigation.navigate('Plan')} />
  );
}

function PlanFieldHitRow({ field }: { field: PlanField }) {
  const { t, language } = useTranslator();
  const value = useUserData((state) => formatPlanValue(state.prepare.plan, field, language));
  return (
    <PlanHitRow
      title={t(`prepare.plan.fields.${field}`)}
      subtitle={joinLabels(t('prepare.plan.title'), truncateText(value, PLAN_EXCERPT_LENGTH))}
    />
  );
}

export const SearchHitRow = memo(function SearchHitRow({ hit }: { hit: SearchHit }) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  switch (hit.kind) {
    case 'card': {
      const cardName = hit.part && t(`prepare.actionCards.names.${hit.id}`);
      const subtitle = joinLabels(t('prepare.actionCards.title'), cardName);
      return <ActionCardRow testID={TEST_ID} cardId={hit.id} part={hit.part} subtitle={subtitle} />;
    }
    case 'section':
      return (
        <AdviceRow testID={TEST_ID} adviceId={hit.id} subtitle={hit.subject.title[language]} />
      );
    case 'signals':
      return <SignalsRow testID={TEST_ID} />;
    case 'phoneNumber':
      return <PhoneNumberRow testID={TEST_ID} number={hit.id} purpose={hit.purpose[language]} />;
    case 'position':
      return (
        <ListRow
          testID={TEST_ID}
          icon="location"
          title={t('prepare.position.title')}
          subtitle={t('prepare.position.readOut')}
          onPress={() => navigation.navigate('PhoneNumbers')}
        />
      );
    case 'item':
      return <ItemHitRow item={hit.item} />;
    case 'plan':
    case 'tool':
      return <ToolRow testID={TEST_ID} toolId={hit.id} />;
    case 'planField':
      return <PlanFieldHitRow field={hit.id} />;
    case 'contact': {
      const { name, phoneNumber } = hit.contact;
      return (
        <PlanHitRow
          icon="person"
          title={name}
          subtitle={joinLabels(t('prepare.plan.title'), phoneNumber)}
        />
      );
    }
  }
});
