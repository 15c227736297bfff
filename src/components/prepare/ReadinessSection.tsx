import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/hooks/useTranslator';

import { ExpiredItems } from './ExpiredItems';
import { SupplyDaysCard } from './SupplyDaysCard';
import { Section } from '../layout/Section';

const MAX_EXPIRED_COUNT = 2;

/** Home's section: the days that supplies last, and what is past its date. */
export function ReadinessSection() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const title = t('prepare.progress.title');
  const action = {
    label: t('common.viewAll'),
    spokenLabel: t('common.viewAllOf', { section: title }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Prepare' }),
  };
  return (
    <Section title={title} action={action}>
      <SupplyDaysCard isCompact />
      <ExpiredItems maxCount={MAX_EXPIRED_COUNT} onShowMore={() => navigation.navigate('Review')} />
    </Section>
  );
}
