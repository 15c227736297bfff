import { memo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { EventSection, PoliceSection } from '@/components/events/EventSection';
import { OutageHelp } from '@/components/home/OutageHelp';
import { QuickActions } from '@/components/home/QuickActions';
import { SirenTestNotice } from '@/components/home/SirenTestNotice';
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
import { useIsFirstFrameDrawn } from '@/hooks/useFirstFrame';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** These start below the first screen, which is drawn without waiting for them. */
function LowerSections() {
  if (!useIsFirstFrameDrawn()) return null;
  return (
    <>
      <EventSection segment="weather" />
      <EventSection segment="traffic" />
      <PoliceSection />
      <NearestShelterSection />
    </>
  );
}

/** Memoized, so that the refresh indicator does not render it again just as a response arrives. */
const HomeContent = memo(function HomeContent() {
  return (
    <>
      <StatusBanner />
      <QuickActions />
      <VmaNotices />
      <SirenTestNotice />
      <OutageHelp />
      <PositionNotice />
      <View style={styles.sections}>
        <FollowedPlacesSection />
        <EventSection segment="crisis" />
        <ReadinessSection />
        <LowerSections />
      </View>
    </>
  );
});

export function HomeScreen() {
  const { t } = useTranslator();
  const colors = useColors();
  const { isRefreshing, refreshSources } = useRefresh();

  return (
    <ScrollContent
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshSources} />}
    >
      <TitleRow>
        <ScreenTitle variant="display" color={colors.primary}>
          Varsko
        </ScreenTitle>
        <IconButton
          icon="refresh"
          label={t('alerts.selfCheck.checkNow')}
          isRepeatable
          onPress={refreshSources}
        />
      </TitleRow>
      <HomeContent />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  sections: { gap: SPACE.xs },
});
