import { useNavigation } from '@react-navigation/native';

import type { Position } from '@/domain/places/geometry';
import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';

import { ShelterRow } from './ShelterRow';
import { Section } from '../layout/Section';
import { Typography } from '../ui/Typography';

function NearestShelter({ origin }: { origin: Position }) {
  const { t } = useTranslator();
  const { register, status } = useShelterState();
  const shelter = register?.findNearestUsable(origin);
  if (shelter) return <ShelterRow shelter={shelter} />;
  const isPending = status === 'loading' || status === 'downloading';
  return (
    <Typography isMuted>{t(isPending ? 'shelters.loading' : 'shelters.notDownloaded')}</Typography>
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
      {origin ? (
        <NearestShelter origin={origin} />
      ) : (
        <Typography isMuted>{t('shelters.noOrigin')}</Typography>
      )}
    </Section>
  );
}
