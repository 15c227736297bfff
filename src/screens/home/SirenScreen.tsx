import { useNavigation } from '@react-navigation/native';

import { SirenTestNotice } from '@/components/home/SirenTestNotice';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { AdviceCredit } from '@/components/prepare/AdviceCredit';
import { OwnPlanSection } from '@/components/prepare/OwnPlanSection';
import { SignalCard } from '@/components/prepare/SignalCard';
import { StepsCard } from '@/components/prepare/StepsCard';
import { ActionCardRow } from '@/components/prepare/TopicRows';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ACTION_CARDS } from '@/content/cards';
import { SIGNALS } from '@/content/signals';
import { useRealVma } from '@/hooks/events/useFeed';
import { useTranslator } from '@/hooks/useTranslator';

export function SirenScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const vma = useRealVma();
  return (
    <StackScreen>
      <ScreenTitle>{t('home.siren')}</ScreenTitle>
      {vma ? (
        <Button
          appearance="destructive"
          icon="megaphone"
          label={t('home.sirenScreen.readVma')}
          onPress={() => navigation.navigate('EventDetail', { id: vma.id })}
        />
      ) : (
        <Notice text={t('home.sirenScreen.notPublished')} />
      )}
      <SirenTestNotice />
      {/* Before the steps, since they are wrong for this one signal. */}
      <RowCard>
        <ActionCardRow cardId="air-raid" subtitle={t('home.sirenScreen.airRaid')} />
      </RowCard>
      <StepsCard title={t('home.sirenScreen.longTones')} steps={ACTION_CARDS.vma} />
      <Section title={t('home.sirenScreen.whichSignal')}>
        {SIGNALS.map((signal) => (
          <SignalCard key={signal.id} signal={signal} />
        ))}
      </Section>
      <OwnPlanSection />
      <AdviceCredit advice={ACTION_CARDS.vma} />
    </StackScreen>
  );
}
