import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import {
  MissingRegister,
  RegisterDate,
  ShelterAdvice,
} from '@/components/shelters/RegisterNotices';
import { ShelterSign } from '@/components/shelters/ShelterSign';
import { Button } from '@/components/ui/Button';
import { FactList } from '@/components/ui/FactList';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { getMunicipalityName } from '@/domain/places/municipalities';
import type { ShelterRegister } from '@/domain/shelters/register';
import { buildDirectionsUrl, type Shelter } from '@/domain/shelters/shelter';
import { usePositionFollowing } from '@/hooks/places/usePosition';
import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { describeCapacity, describeDistance, getShelterName } from '@/i18n/shelterText';

function ShelterDetail({ shelter, register }: { shelter: Shelter; register: ShelterRegister }) {
  const translator = useTranslator();
  const { t } = translator;
  const { openUrl } = useServices();
  const shelterOrigin = useShelterOrigin();
  usePositionFollowing();
  const openDirections = () => openUrl(buildDirectionsUrl(shelter, Platform.OS));

  return (
    <StackScreen
      tabIndex={0}
      footer={<Button icon="walk" label={t('shelters.directions')} onPress={openDirections} />}
    >
      <ShelterSign size={56} isRestricted={shelter.isRestricted} />
      <ScreenTitle language="sv">{getShelterName(shelter, translator)}</ScreenTitle>
      {shelter.isRestricted && <Notice tone="severe" text={t('shelters.restrictedNotice')} />}
      <ShelterAdvice />
      <FactList
        facts={[
          {
            label: t('shelters.facts.municipality'),
            value: getMunicipalityName(shelter.municipalityCode),
          },
          { label: t('shelters.facts.capacity'), value: describeCapacity(shelter, translator) },
          {
            label: t('shelters.facts.distance'),
            value: describeDistance(shelter, shelterOrigin, translator),
          },
          { label: t('shelters.facts.id'), value: shelter.id },
          { label: t('shelters.facts.coordinates'), value: `${shelter.lat}, ${shelter.lon}` },
        ]}
      />
      <RegisterDate register={register} />
    </StackScreen>
  );
}

export function ShelterDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { register } = useShelterState();
  const shelter = register?.findById(route.params.id.trim());
  if (register && shelter) return <ShelterDetail shelter={shelter} register={register} />;

  return (
    <StackScreen>
      <ScreenTitle>{t(register ? 'shelters.notFound' : 'shelters.shelter')}</ScreenTitle>
      {register ? (
        <Typography variant="lead">{t('shelters.notFoundText')}</Typography>
      ) : (
        <MissingRegister />
      )}
      <Button
        label={t('shelters.goToList')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Shelters' }, { pop: true })}
      />
    </StackScreen>
  );
}
