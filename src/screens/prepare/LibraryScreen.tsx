import { useNavigation } from '@react-navigation/native';

import { StackScreen } from '@/components/layout/ScrollScreen';
import { PageHeader } from '@/components/prepare/PageHeader';
import { LIBRARY_ICON } from '@/components/prepare/prepareIcons';
import { SubjectCard } from '@/components/prepare/SubjectCard';
import { LIBRARY_SUBJECTS } from '@/content/library';
import { useTranslator } from '@/hooks/useTranslator';

export function LibraryScreen() {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <StackScreen>
      <PageHeader
        icon={LIBRARY_ICON}
        title={t('prepare.library.title')}
        summary={t('prepare.library.summary')}
      />
      {LIBRARY_SUBJECTS.map(({ id, icon, title, summary }) => (
        <SubjectCard
          key={id}
          icon={icon}
          title={title[language]}
          summary={summary[language]}
          onPress={() => navigation.navigate('LibrarySubject', { subjectId: id })}
        />
      ))}
    </StackScreen>
  );
}
