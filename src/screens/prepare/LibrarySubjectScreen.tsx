import type { StaticScreenProps } from '@react-navigation/native';

import { StackScreen } from '@/components/layout/ScrollScreen';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { PageHeader } from '@/components/prepare/PageHeader';
import { ActionCardRow, AdviceRow, SignalsRow } from '@/components/prepare/TopicRows';
import { RowCard } from '@/components/ui/Card';
import { LIBRARY_SUBJECTS } from '@/content/library';
import { useTranslator } from '@/hooks/useTranslator';

export function LibrarySubjectScreen({ route }: StaticScreenProps<{ subjectId: string }>) {
  const { t, language } = useTranslator();
  const subject = LIBRARY_SUBJECTS.find(({ id }) => id === route.params.subjectId.toLowerCase());
  if (!subject) return <MissingGuide />;
  const { icon, title, summary, cardIds, adviceIds, hasSignals } = subject;
  return (
    <StackScreen>
      <PageHeader icon={icon} title={title[language]} summary={summary[language]} />
      {cardIds.length > 0 && (
        <RowCard>
          {cardIds.map((cardId) => (
            <ActionCardRow key={cardId} cardId={cardId} subtitle={t('prepare.actionCards.title')} />
          ))}
        </RowCard>
      )}
      <RowCard>
        {hasSignals && <SignalsRow />}
        {adviceIds.map((adviceId) => (
          <AdviceRow key={adviceId} adviceId={adviceId} />
        ))}
      </RowCard>
    </StackScreen>
  );
}
