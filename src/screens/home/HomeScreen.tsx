import { useNavigation } from '@react-navigation/native';
import { RefreshControl } from 'react-native';

import { EventSection, PoliceSection } from '@/components/events/EventSection';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { ScrollContent } from '@/components/layout/ScrollScreen';
import { TitleRow } from '@/components/layout/TitleRow';
import { FollowedPlacesSection } from '@/components/places/FollowedPlacesSection';
import { PositionNotice } from '@/components/places/PositionNotice';
import { ReadinessSection } from '@/components/prepare/ReadinessSection';
import { NearestShelterSection } from '@/components/shelters/NearestShelterSection';
import { StatusBanner } from '@/components/status/StatusBanner';
import { VmaNotices } from '@/components/status/VmaNotices';
import { IconButton } from '@/components/ui/IconButton';
import { useRefresh } from '@/hooks/events/useRefresh';
import { useIsFirstFrameDrawn } from '@/hooks/useIsFirstFrameDrawn';
import { useTranslator } from '@/hooks/useTranslator';
import { useColors } from '@/theme/useColors';

function HomeSections() {
  return (
    <>
      <FollowedPlacesSection />
      <EventSection subject="crisis" />
      <EventSection subject="weather" />
      <EventSection subject="traffic" />
      <PoliceSection />
      <NearestShelterSection />
      <ReadinessSection />
    </>
  );
}

export function HomeScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const colors = useColors();
  const { isRefreshing, refreshSources } = useRefresh();
  // The banner is drawn on its own first, so that it does not wait for a dozen rows.
  const showsSections = useIsFirstFrameDrawn();

  return (
    <ScrollContent
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshSources} />}
    >
      <TitleRow>
        <ScreenTitle variant="display" color={colors.primary}>
          Varsko
        </ScreenTitle>
        <IconButton
          icon="refresh"
          label={t('alerts.selfCheck.checkNow')}
          onPress={refreshSources}
        />
      </TitleRow>
      <StatusBanner
        onOpenEvent={(id) => navigation.navigate('EventDetail', { id })}
        onOpenAlerts={() => navigation.navigate('Alerts')}
        onChooseArea={() => navigation.navigate('HomeMunicipality')}
      />
      <VmaNotices />
      <PositionNotice />
      {showsSections && <HomeSections />}
    </ScrollContent>
  );
}
