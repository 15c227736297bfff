import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/hooks/useTranslator';

import { LIBRARY_ICON } from './prepareIcons';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function LibraryLink() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <RowCard>
      <ListRow
        icon={LIBRARY_ICON}
        title={t('prepare.library.title')}
        subtitle={t('prepare.library.examples')}
        onPress={() => navigation.navigate('Library')}
      />
    </RowCard>
  );
}
