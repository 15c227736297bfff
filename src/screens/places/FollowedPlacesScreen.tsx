import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { FollowedPlaceForm } from '@/components/places/FollowedPlaceForm';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName, MAX_FOLLOWED_PLACES } from '@/domain/places/userArea';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useTranslator } from '@/hooks/useTranslator';

export function FollowedPlacesScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { followedPlaces } = useUserArea();
  const [editedCode, setEditedCode] = useState<string | null>(null);
  const closeForm = () => setEditedCode(null);
  const limit = MAX_FOLLOWED_PLACES;

  return (
    <StackScreen>
      <ScreenTitle>{t('places.followed.title')}</ScreenTitle>
      <Typography isMuted>{t('places.followed.intro', { limit })}</Typography>
      {followedPlaces.length > 0 && (
        <RowCard>
          {followedPlaces.map((place) => (
            <ListRow
              key={place.municipalityCode}
              icon={place.notify ? 'notifications' : 'notifications-off-outline'}
              tone={place.notify ? 'info' : 'neutral'}
              title={getPlaceName(place)}
              subtitle={[
                ...(place.label ? [getMunicipalityName(place.municipalityCode)] : []),
                t(`places.followed.${place.notify ? 'notificationsOn' : 'notificationsOff'}`),
              ].join(' · ')}
              onPress={() => setEditedCode(place.municipalityCode)}
            />
          ))}
        </RowCard>
      )}
      {followedPlaces.length < limit ? (
        <Button
          icon="add"
          label={t('places.followed.add')}
          onPress={() => navigation.navigate('AddFollowedPlace')}
        />
      ) : (
        <Notice text={t('places.followed.limitReached', { limit })} />
      )}
      {editedCode && (
        <FollowedPlaceForm municipalityCode={editedCode} onSaved={closeForm} onClose={closeForm} />
      )}
    </StackScreen>
  );
}
