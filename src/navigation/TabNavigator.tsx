import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { FeedScreen } from '@/screens/events/FeedScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { PrepareScreen } from '@/screens/prepare/PrepareScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SheltersScreen } from '@/screens/shelters/SheltersScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Feed" getComponent={() => FeedScreen} />
      <Tabs.Screen name="Map" getComponent={() => MapScreen} />
      <Tabs.Screen name="Shelters" getComponent={() => SheltersScreen} />
      <Tabs.Screen name="Prepare" getComponent={() => PrepareScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
