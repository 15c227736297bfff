export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  skipAll: 'Skip setup',
  why: 'Why we ask',
  welcome: {
    title: 'Welcome to Varsko',
    text: 'See at a glance whether something serious affects you, and get your household ready.',
    action: 'Get started',
    officialTitle: 'Official information',
    officialText:
      'Warnings come straight from Swedish authorities. Varsko is an independent app and is not run by them.',
    accountTitle: 'No account',
    accountText: 'There is nothing to sign up for, and no tracking.',
    locationTitle: 'Private by design',
    locationText: 'Your location never leaves the phone.',
  },
  location: {
    title: 'Warnings where you are',
    text: 'With your location, what is near you comes first, and you see the nearest shelters.',
    why: 'Your location is used only while the app is open and is matched on the phone. Google, which draws the map, sees the area you view, so the map goes to your position only when you tap “My location”.',
    action: 'Allow location',
  },
  notifications: {
    title: 'Be told when it matters',
    text: 'Get a notification for a VMA (Sweden’s official emergency warning), an orange or red weather warning, or crisis news in your area.',
    limitsTitle: 'Do not rely on Varsko alone',
  },
  home: {
    title: 'Where do you live?',
    why: 'Your home municipality is watched even when you are away or location is off.',
  },
};
