import { useNavigation } from '@react-navigation/native';

import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';

import { PlaceStatusRow } from './PlaceStatusRow';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';

export function FollowedPlacesSection() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { followedPlaces } = useUserArea();
  if (followedPlaces.length === 0) return null;

  return (
    <Section
      title={t('places.followed.title')}
      action={{
        label: t('places.followed.manage'),
        onPress: () => navigation.navigate('FollowedPlaces'),
      }}
    >
      <RowCard>
        {followedPlaces.map((place) => (
          <PlaceStatusRow
            key={place.municipalityCode}
            place={place}
            onPress={() => navigation.navigate('PlaceFeed', { code: place.municipalityCode })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
