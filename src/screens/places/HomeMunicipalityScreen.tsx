import { useNavigation } from '@react-navigation/native';

import { BackBar } from '@/components/layout/BackBar';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { MunicipalityPicker } from '@/components/places/MunicipalityPicker';
import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

export function HomeMunicipalityScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [homeCode, setHomeCode] = useSetting('homeMunicipality');

  function saveHomeCode(code: string | null) {
    setHomeCode(code);
    navigation.goBack();
  }

  return (
    <>
      <BackBar>
        {homeCode && (
          <Button
            appearance="destructiveText"
            label={t('places.removeHome')}
            onPress={() => saveHomeCode(null)}
          />
        )}
      </BackBar>
      <MunicipalityPicker
        header={<ScreenTitle>{t('places.home')}</ScreenTitle>}
        selectedCodes={[homeCode]}
        onSelect={saveHomeCode}
      />
    </>
  );
}
