import type { StaticScreenProps } from '@react-navigation/native';

import { StackScreen } from '@/components/layout/ScrollScreen';
import { AdviceCard } from '@/components/prepare/AdviceCards';
import { EmergencyFooter } from '@/components/prepare/EmergencyFooter';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { PageHeader } from '@/components/prepare/PageHeader';
import { ADVICE_IDS, ADVICE_SECTIONS } from '@/content/advice';
import { useTranslator } from '@/hooks/useTranslator';

export function AdviceScreen({ route }: StaticScreenProps<{ adviceId: string }>) {
  const { language } = useTranslator();
  const adviceId = ADVICE_IDS.find((id) => id === route.params.adviceId.toLowerCase());
  if (!adviceId) return <MissingGuide />;
  const section = ADVICE_SECTIONS[adviceId];
  return (
    <StackScreen footer={section.hasEmergencyCall && <EmergencyFooter />}>
      <PageHeader icon={section.icon} title={section.title[language]} />
      <AdviceCard advice={section} />
    </StackScreen>
  );
}
