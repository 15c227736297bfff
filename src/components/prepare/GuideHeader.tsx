import type { GuideId } from '@/domain/prepare/checklist';
import { useProgress } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';

import { PageHeader } from './PageHeader';
import { GUIDE_ICONS } from './prepareIcons';
import { ProgressSummary } from './ProgressSummary';

export function GuideHeader({ guideId }: { guideId: GuideId }) {
  const { t } = useTranslator();
  const progress = useProgress(guideId);
  return (
    <PageHeader
      icon={GUIDE_ICONS[guideId]}
      title={t(`prepare.guides.names.${guideId}`)}
      summary={t(`prepare.guides.summaries.${guideId}`)}
    >
      <ProgressSummary
        label={t('prepare.guides.views.checklist')}
        progress={progress}
        countTestID="checklist-progress"
      />
    </PageHeader>
  );
}
