import { type StaticScreenProps, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { StackScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { AdviceAccordions } from '@/components/prepare/AdviceCards';
import { AdviceCredit } from '@/components/prepare/AdviceCredit';
import { CprFooter } from '@/components/prepare/CprFooter';
import { EmergencyFooter } from '@/components/prepare/EmergencyFooter';
import { FlameWarning } from '@/components/prepare/FlameWarning';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { OwnPlanSection } from '@/components/prepare/OwnPlanSection';
import { PageHeader } from '@/components/prepare/PageHeader';
import { PartLinks } from '@/components/prepare/PartLinks';
import { ACTION_CARD_ICONS } from '@/components/prepare/prepareIcons';
import { StepsCard } from '@/components/prepare/StepsCard';
import { Button } from '@/components/ui/Button';
import { ACTION_CARDS } from '@/content/cards';
import { ACTION_CARD_IDS, type ActionCardId } from '@/content/cards/cardIds';
import { getHouseholdAdviceIds } from '@/content/guideAdvice';
import { usePartScroll } from '@/hooks/prepare/usePartScroll';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';

const CARD_IDS_WITH_PLAN: readonly ActionCardId[] = ['power-cut', 'vma', 'evacuation'];

function RelatedAdvice({ cardId }: { cardId: ActionCardId }) {
  const household = useUserData(selectHousehold);
  const householdIds = cardId === 'power-cut' ? getHouseholdAdviceIds(cardId, household) : [];
  const adviceIds = new Set([...householdIds, ...ACTION_CARDS[cardId].relatedAdviceIds]);
  return <AdviceAccordions adviceIds={[...adviceIds]} />;
}

function FindShelterButton() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <Button
      icon="business"
      label={t('shelters.nearest')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Shelters' }, { pop: true })}
    />
  );
}

function renderFooter(cardId: ActionCardId) {
  if (cardId === 'cardiac-arrest') return <CprFooter />;
  if (cardId === 'air-raid') return <FindShelterButton />;
  return ACTION_CARDS[cardId].hasEmergencyCall && <EmergencyFooter />;
}

function ActionCard({ cardId, initialPartId }: { cardId: ActionCardId; initialPartId?: string }) {
  const { t, language } = useTranslator();
  const { keepScreenAwake } = useServices();
  const { scrollRef, scrollToPart, handlePartLayout, setTitleView } = usePartScroll(initialPartId);
  const card = ACTION_CARDS[cardId];
  const { heading, parts, isFirstAid } = card;
  useFocusEffect(
    useCallback(() => (isFirstAid ? keepScreenAwake() : undefined), [isFirstAid, keepScreenAwake]),
  );

  return (
    <StackScreen ref={scrollRef} footer={renderFooter(cardId)}>
      <PageHeader
        icon={ACTION_CARD_ICONS[cardId]}
        title={t(`prepare.actionCards.names.${cardId}`)}
        summary={cardId === 'vma' ? t('events.vmaName') : undefined}
      >
        {parts && <PartLinks parts={parts} onSelect={scrollToPart} />}
      </PageHeader>
      <StepsCard title={heading?.[language] ?? t('prepare.actionCards.title')} steps={card} />
      {parts?.map((part) => (
        <StepsCard
          key={part.id}
          title={part.title[language]}
          steps={part}
          titleRef={(view) => setTitleView(part.id, view)}
          onLayout={(event) => handlePartLayout(part.id, event)}
        />
      ))}
      {card.hasFlameWarning && <FlameWarning />}
      {CARD_IDS_WITH_PLAN.includes(cardId) && <OwnPlanSection />}
      <AdviceCredit advice={card} />
      <Section title={t('prepare.actionCards.related')}>
        <RelatedAdvice cardId={cardId} />
      </Section>
    </StackScreen>
  );
}

export function ActionCardScreen({ route }: StaticScreenProps<{ cardId: string; part?: string }>) {
  const cardId = ACTION_CARD_IDS.find((id) => id === route.params.cardId.toLowerCase());
  return cardId ? (
    <ActionCard cardId={cardId} initialPartId={route.params.part} />
  ) : (
    <MissingGuide />
  );
}
