import { useNavigation } from '@react-navigation/native';

import type { Position } from '@/domain/places/geometry';
import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';

import { MissingRegister, ShelterAdvice } from './RegisterNotices';
import { ShelterRow } from './ShelterRow';
import { Section } from '../layout/Section';
import { MessageCard } from '../ui/MessageCard';
import { Typography } from '../ui/Typography';

function NearestShelter({ origin }: { origin: Position }) {
  const shelter = useShelterState().register?.findNearestUsable(origin);
  return shelter ? <ShelterRow shelter={shelter} /> : <MissingRegister />;
}

export function NearestShelterSection() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { origin, centerName } = useShelterOrigin();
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
        <MessageCard icon="location-outline" text={t('shelters.noOrigin')} />
      )}
      {centerName && (
        <Typography variant="caption" isMuted>
          {t('shelters.fromCenter', { municipality: centerName })}
        </Typography>
      )}
      <ShelterAdvice />
    </Section>
  );
}
