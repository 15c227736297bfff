import { useNavigation } from '@react-navigation/native';

import type { GuideId } from '@/domain/prepare/checklist';
import { useProgress } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';

import { GUIDE_ICONS } from './prepareIcons';
import { ProgressSummary } from './ProgressSummary';
import { SubjectCard } from './SubjectCard';

export function GuideCard({ guideId }: { guideId: GuideId }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const progress = useProgress(guideId);
  const name = t(`prepare.guides.names.${guideId}`);
  return (
    <SubjectCard
      icon={GUIDE_ICONS[guideId]}
      title={name}
      summary={t(`prepare.guides.summaries.${guideId}`)}
      spokenStatus={t('prepare.progress.spoken', { ...progress })}
      onPress={() => navigation.navigate('Guide', { guideId })}
    >
      <ProgressSummary label={name} progress={progress} />
    </SubjectCard>
  );
}
