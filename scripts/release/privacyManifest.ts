/**
 * Apple's reason codes for the APIs that React Native and the Expo modules call. They are linked
 * statically, so the app's own manifest must declare them.
 */
const REASONS_BY_API_CATEGORY = {
  // Files in the app's container, and files that the user has picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Checking for space before a write.
  DiskSpace: ['E174.1'],
  // Measuring elapsed time.
  SystemBootTime: ['35F9.1'],
  // Values that only this app reads.
  UserDefaults: ['CA92.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  // The Google Maps SDK declares what it collects in a manifest of its own.
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
