import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, because a mounted form with changes prevents the screen's removal.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <BackBar />
      <MunicipalityPicker
        header={<ScreenTitle>{t('places.followed.add')}</ScreenTitle>}
        selectedCodes={followedPlaces.map((place) => place.municipalityCode)}
        onSelect={setSelectedCode}
      />
      {selectedCode && !isSaved && (
        <FollowedPlaceForm
          municipalityCode={selectedCode}
          onSaved={() => setIsSaved(true)}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </>
  );
}
