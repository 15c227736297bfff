import {
  DefaultTheme,
  NavigationContainer,
  useLinkTo,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState } from 'react';

import { VmaStrip } from '@/components/alerts/VmaStrip';
import { OfflineBar } from '@/components/status/OfflineBar';
import { useServices } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useUserData';
import { useColors } from '@/theme/useColors';

import { LINKING, type RootStackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

// React Native's own `getInitialURL` misses a link that arrives after an iOS background launch.
const LINKING_OPTIONS = { ...LINKING, getInitialURL: getLinkingURL };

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
  // Android can mount the app again in the same process, which must not reopen an old link.
  useEffect(() => clearInitialURL, []);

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
      linking={LINKING_OPTIONS}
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
