import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { StackScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { AdviceAccordions, AdviceCard } from '@/components/prepare/AdviceCards';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { PageHeader } from '@/components/prepare/PageHeader';
import { ACTION_CARD_ICONS } from '@/components/prepare/prepareIcons';
import { Button } from '@/components/ui/Button';
import { ACTION_CARD_IDS } from '@/content/actionCardIds';
import { ACTION_CARDS } from '@/content/actionCards';
import { EMERGENCY_NUMBER } from '@/content/phoneNumbers';
import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';

function EmergencyCallButton() {
  const { t } = useTranslator();
  const { openUrl } = useServices();
  return (
    <Button
      appearance="destructive"
      icon="call"
      label={t('common.callNumber', { number: EMERGENCY_NUMBER })}
      onPress={() => openUrl(toPhoneUrl(EMERGENCY_NUMBER))}
    />
  );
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

export function ActionCardScreen({ route }: StaticScreenProps<{ cardId: string }>) {
  const { t } = useTranslator();
  const cardId = ACTION_CARD_IDS.find((id) => id === route.params.cardId.toLowerCase());
  if (!cardId) return <MissingGuide />;
  const card = ACTION_CARDS[cardId];
  const shelterButton = cardId === 'air-raid' && <FindShelterButton />;
  return (
    <StackScreen footer={card.hasEmergencyCall ? <EmergencyCallButton /> : shelterButton}>
      <PageHeader
        icon={ACTION_CARD_ICONS[cardId]}
        title={t(`prepare.actionCards.names.${cardId}`)}
        summary={cardId === 'vma' ? t('events.vmaName') : undefined}
      />
      <AdviceCard advice={card} isOrdered />
      <Section title={t('prepare.actionCards.related')}>
        <AdviceAccordions adviceIds={card.relatedAdviceIds} />
      </Section>
    </StackScreen>
  );
}
