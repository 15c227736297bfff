import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BackBar } from '@/components/layout/BackBar';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { FollowedPlaceForm } from '@/components/places/FollowedPlaceForm';
import { MunicipalityPicker } from '@/components/places/MunicipalityPicker';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';

export function AddFollowedPlaceScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { followedPlaces } = useUserArea();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  function closeScreen() {
    setSelectedCode(null);
    navigation.goBack();
  }

  return (
    <>
      <BackBar />
      <MunicipalityPicker
        header={<ScreenTitle>{t('places.followed.add')}</ScreenTitle>}
        selectedCodes={followedPlaces.map((place) => place.municipalityCode)}
        onSelect={setSelectedCode}
      />
      {selectedCode && (
        <FollowedPlaceForm
          municipalityCode={selectedCode}
          onSaved={closeScreen}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </>
  );
}
