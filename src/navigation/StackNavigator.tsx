import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { SelfCheckScreen } from '@/screens/alerts/SelfCheckScreen';
import { AlertsScreen } from '@/screens/events/AlertsScreen';
import { BeforeItStartsScreen } from '@/screens/events/BeforeItStartsScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { SirenScreen } from '@/screens/home/SirenScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { AddFollowedPlaceScreen } from '@/screens/places/AddFollowedPlaceScreen';
import { FollowedPlacesScreen } from '@/screens/places/FollowedPlacesScreen';
import { HomeMunicipalityScreen } from '@/screens/places/HomeMunicipalityScreen';
import { PlaceFeedScreen } from '@/screens/places/PlaceFeedScreen';
import { ActionCardScreen } from '@/screens/prepare/ActionCardScreen';
import { AdviceScreen } from '@/screens/prepare/AdviceScreen';
import { BundleScreen } from '@/screens/prepare/BundleScreen';
import { GuideScreen } from '@/screens/prepare/GuideScreen';
import { HouseholdQuestionsScreen } from '@/screens/prepare/HouseholdQuestionsScreen';
import { HouseholdScreen } from '@/screens/prepare/HouseholdScreen';
import { LibraryScreen } from '@/screens/prepare/LibraryScreen';
import { LibrarySubjectScreen } from '@/screens/prepare/LibrarySubjectScreen';
import { PhoneNumbersScreen } from '@/screens/prepare/PhoneNumbersScreen';
import { PlanScreen } from '@/screens/prepare/PlanScreen';
import { ReviewScreen } from '@/screens/prepare/ReviewScreen';
import { SignalsScreen } from '@/screens/prepare/SignalsScreen';
import { SupplyDaysScreen } from '@/screens/prepare/SupplyDaysScreen';
import { TransferScreen } from '@/screens/prepare/TransferScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SourcesScreen } from '@/screens/settings/SourcesScreen';
import { ShelterDetailScreen } from '@/screens/shelters/ShelterDetailScreen';
import { WebPageScreen } from '@/screens/WebPageScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

// With Metro's inline requires, `getComponent` defers a screen's modules until it is opened.
export function StackNavigator({ isOnboarded }: { isOnboarded: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : undefined,
        cardStyle: styles.card,
      }}
      screenLayout={({ children, navigation }) => (
        <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ErrorBoundary>
      )}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
          <Stack.Screen name="Siren" getComponent={() => SirenScreen} />
          <Stack.Screen name="BeforeItStarts" getComponent={() => BeforeItStartsScreen} />
          <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
          <Stack.Screen name="ShelterDetail" getComponent={() => ShelterDetailScreen} />
          <Stack.Screen name="WebPage" getComponent={() => WebPageScreen} />
          <Stack.Screen name="HomeMunicipality" getComponent={() => HomeMunicipalityScreen} />
          <Stack.Screen name="FollowedPlaces" getComponent={() => FollowedPlacesScreen} />
          <Stack.Screen name="AddFollowedPlace" getComponent={() => AddFollowedPlaceScreen} />
          <Stack.Screen name="PlaceFeed" getComponent={() => PlaceFeedScreen} />
          {/* One screen per guide, so that a link to another does not unmount an open form. */}
          <Stack.Screen
            name="Guide"
            getComponent={() => GuideScreen}
            getId={({ params }) => params.guideId}
          />
          <Stack.Screen name="Advice" getComponent={() => AdviceScreen} />
          <Stack.Screen
            name="ActionCard"
            getComponent={() => ActionCardScreen}
            getId={({ params }) => `${params.cardId}/${params.part}`}
          />
          <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
          <Stack.Screen name="LibrarySubject" getComponent={() => LibrarySubjectScreen} />
          <Stack.Screen name="Signals" getComponent={() => SignalsScreen} />
          <Stack.Screen name="PhoneNumbers" getComponent={() => PhoneNumbersScreen} />
          <Stack.Screen name="Household" getComponent={() => HouseholdScreen} />
          <Stack.Screen name="HouseholdQuestions" getComponent={() => HouseholdQuestionsScreen} />
          <Stack.Screen
            name="Bundle"
            getComponent={() => BundleScreen}
            getId={({ params }) => params.bundleId}
          />
          <Stack.Screen name="SupplyDays" getComponent={() => SupplyDaysScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen name="Transfer" getComponent={() => TransferScreen} />
          <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
          <Stack.Screen name="SelfCheck" getComponent={() => SelfCheckScreen} />
          <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  // Bounds a card from its first layout, which is when a link scrolls to its target.
  card: { flex: 1 },
});
