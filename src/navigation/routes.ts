import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';

import type { FeedParams } from '@/screens/events/FeedScreen';

export type TabParamList = {
  Home: undefined;
  Feed: FeedParams | undefined;
  Map: undefined;
  Shelters: undefined;
  Prepare: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Alerts: undefined;
  Siren: undefined;
  BeforeItStarts: { id: string };
  EventDetail: { id: string };
  ShelterDetail: { id: string };
  WebPage: { url: string };
  HomeMunicipality: undefined;
  FollowedPlaces: undefined;
  AddFollowedPlace: undefined;
  PlaceFeed: { code: string };
  Guide: { guideId: string; view?: string; itemId?: string };
  Advice: { adviceId: string };
  ActionCard: { cardId: string; part?: string };
  Library: undefined;
  LibrarySubject: { subjectId: string };
  Signals: undefined;
  PhoneNumbers: undefined;
  Household: undefined;
  HouseholdQuestions: undefined;
  Bundle: { bundleId: string; itemId?: string };
  SupplyDays: undefined;
  Review: undefined;
  Transfer: undefined;
  Plan: undefined;
  SelfCheck: undefined;
  Sources: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

/** These paths are public: links and stored notifications use them. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['varsko://'],
  config: {
    // A link to a screen above the tabs gets the tabs beneath it, so that Back has a target.
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: {
        screens: {
          Home: '',
          Feed: 'feed',
          Map: 'map',
          Shelters: 'shelters',
          Prepare: 'prepare',
          Settings: 'settings',
        },
      },
      Alerts: 'alerts',
      Siren: 'siren',
      BeforeItStarts: 'event/:id/before',
      EventDetail: 'event/:id',
      ShelterDetail: 'shelter/:id',
      Guide: 'prepare/:guideId',
      Advice: 'prepare/advice/:adviceId',
      ActionCard: 'prepare/now/:cardId',
      Library: 'prepare/library',
      LibrarySubject: 'prepare/library/:subjectId',
      Signals: 'prepare/signals',
      PhoneNumbers: 'prepare/numbers',
      Household: 'prepare/household',
      HouseholdQuestions: 'prepare/questions',
      Bundle: 'prepare/bundle/:bundleId',
      SupplyDays: 'prepare/days',
      Review: 'prepare/review',
      Transfer: 'prepare/copy',
      Plan: 'prepare/plan',
      HomeMunicipality: 'settings/home',
      FollowedPlaces: 'settings/places',
      SelfCheck: 'settings/self-check',
      Sources: 'settings/sources',
      Privacy: 'settings/privacy',
    },
  },
};
