import { useNavigation } from '@react-navigation/native';

import { useIsNetworkDown } from '@/hooks/status/useSourceStatus';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { formatPlanValue } from '@/i18n/prepare/prepareText';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** The household's own ways to get information, offered while the network is down. */
export function OutageHelp() {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  const plan = useUserData((state) => state.prepare.plan);
  if (!useIsNetworkDown()) return null;

  const { safetyPoint } = plan;
  const radioFrequency = formatPlanValue(plan, 'radioFrequency', language);
  return (
    <RowCard>
      {radioFrequency !== '' && (
        <ListRow icon="radio" title={t('home.outage.radio', { frequency: radioFrequency })} />
      )}
      {safetyPoint !== '' && (
        <ListRow icon="location" title={t('home.outage.safetyPoint', { place: safetyPoint })} />
      )}
      <ListRow
        icon="people"
        title={t('home.outage.plan')}
        subtitle={t('home.outage.planText')}
        onPress={() => navigation.navigate('Plan')}
      />
    </RowCard>
  );
}
