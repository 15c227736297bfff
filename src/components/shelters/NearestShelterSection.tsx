import { useNavigation } from '@react-navigation/native';

import type { Position } from '@/domain/places/geometry';
import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';

import { MissingRegister, OriginNotice, ShelterAdvice } from './RegisterNotices';
import { ShelterRow } from './ShelterRow';
import { Section } from '../layout/Section';

function NearestShelter({ origin }: { origin: Position }) {
  const shelter = useShelterState().register?.findNearestUsable(origin);
  if (!shelter) return <MissingRegister />;
  return (
    <>
      <ShelterRow shelter={shelter} />
      <OriginNotice />
    </>
  );
}

export function NearestShelterSection() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { origin } = useShelterOrigin();
  const action = {
    label: t('common.viewAll'),
    spokenLabel: t('common.viewAllOf', { section: t('common.tabs.Shelters') }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Shelters' }),
  };

  return (
    <Section title={t('shelters.nearest')} action={action}>
      {origin ? <NearestShelter origin={origin} /> : <OriginNotice />}
      <ShelterAdvice />
    </Section>
  );
}
