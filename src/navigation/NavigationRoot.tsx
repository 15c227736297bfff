import {
  DefaultTheme,
  NavigationContainer,
  useLinkTo,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { VmaStrip } from '@/components/alerts/VmaStrip';
import { OfflineBar } from '@/components/status/OfflineBar';
import { useServices } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useUserData';
import { useColors } from '@/theme/useColors';

import { LINKING, type RootStackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

/** Opens the path of each tapped notification. It needs a navigator that is ready. */
function NotificationLinks() {
  const { notifications } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => notifications.subscribeToTaps(linkTo), [notifications, linkTo]);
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
      {isRunning && <NotificationLinks />}
      {isRunning && routeName !== 'Home' && <VmaStrip />}
      {isOnboarded && <OfflineBar />}
      {navigator}
    </NavigationContainer>
  );
}
