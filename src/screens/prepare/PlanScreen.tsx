import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { ContactsSection } from '@/components/prepare/ContactsSection';
import { PlanFields } from '@/components/prepare/PlanFields';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useChecklistExport } from '@/hooks/prepare/useChecklistExport';
import { useTranslator } from '@/hooks/useTranslator';

export function PlanScreen() {
  const { t } = useTranslator();
  const { printPlan, sharePlan } = useChecklistExport();
  return (
    <StackScreen
      barActions={
        <Button
          appearance="text"
          icon="share-outline"
          label={t('prepare.plan.send')}
          onPress={sharePlan}
        />
      }
      footer={<Button icon="print" label={t('prepare.plan.print')} onPress={printPlan} />}
    >
      <ScreenTitle>{t('prepare.plan.title')}</ScreenTitle>
      <Typography isMuted>{t('prepare.plan.intro')}</Typography>
      <PlanFields />
      <ContactsSection />
    </StackScreen>
  );
}
