import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { VmaStrip } from '@/components/alerts/VmaStrip';
import { OfflineBar } from '@/components/status/OfflineBar';
import { useAlertDelivery } from '@/hooks/alerts/useAlertDelivery';
import { useScreenReaderAlerts } from '@/hooks/alerts/useScreenReaderAlerts';
import { usePositionTracking } from '@/hooks/places/usePosition';
import { useChecklistReminders } from '@/hooks/prepare/useChecklistReminders';
import { useShelterRefresh } from '@/hooks/shelters/useShelterRefresh';
import { useSetting } from '@/hooks/useUserData';
import { useColors } from '@/theme/useColors';

import { LINKING, type RootStackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

/** The work that runs for as long as the app is open. It starts once the first screen is up. */
function ForegroundTasks() {
  usePositionTracking();
  useShelterRefresh();
  useAlertDelivery();
  useScreenReaderAlerts();
  useChecklistReminders();
  return null;
}

export function NavigationRoot() {
  const { scheme, page } = useColors();
  const [isOnboarded] = useSetting('isOnboarded');
  const containerRef = useNavigationContainerRef<RootStackParamList>();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = () => setRouteName(containerRef.getCurrentRoute()?.name);
  const isRunning = isOnboarded && routeName !== undefined && routeName !== 'Onboarding';

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [scheme, page],
  );
  const navigator = useMemo(() => <StackNavigator isOnboarded={isOnboarded} />, [isOnboarded]);

  return (
    <NavigationContainer
      ref={containerRef}
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      {isRunning && <ForegroundTasks />}
      {isRunning && routeName !== 'Home' && <VmaStrip />}
      {isOnboarded && <OfflineBar />}
      {navigator}
    </NavigationContainer>
  );
}
