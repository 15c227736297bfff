import { useNavigation } from '@react-navigation/native';

import { getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName } from '@/domain/places/userArea';
import { useLocationSetting, usePositionDescription } from '@/hooks/places/usePosition';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

import { SwitchRow } from '../form/SwitchRow';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { showFailureToast } from '../ui/toasts';

export function AreaSettings() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { openSystemSettings } = useServices();
  const [homeCode] = useSetting('homeMunicipality');
  const { followedPlaces } = useUserArea();
  const { isEnabled, permission, setLocationEnabled } = useLocationSetting();

  return (
    <Section title={t('settings.area')}>
      <RowCard>
        <ListRow
          icon="home"
          title={t('places.home')}
          subtitle={homeCode ? getMunicipalityName(homeCode) : t('places.noHome')}
          onPress={() => navigation.navigate('HomeMunicipality')}
        />
        <ListRow
          icon="people"
          title={t('places.followed.title')}
          subtitle={followedPlaces.map(getPlaceName).join(', ') || t('places.followed.none')}
          onPress={() => navigation.navigate('FollowedPlaces')}
        />
        <SwitchRow
          title={t('places.useLocation')}
          subtitle={usePositionDescription()}
          value={isEnabled}
          onChange={(value) => setLocationEnabled(value).catch(showFailureToast)}
        />
        {permission === 'denied' && (
          <ListRow title={t('common.openSystemSettings')} onPress={openSystemSettings} />
        )}
      </RowCard>
    </Section>
  );
}
