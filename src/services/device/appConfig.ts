import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import type { AppConfig } from '../services';

const extraSchema = z.object({ trafficApiKey: z.string().trim().min(1).nullable().catch(null) });

export function readAppConfig(): AppConfig {
  const { version = '', extra = {} } = Constants.expoConfig ?? {};
  return { version, ...extraSchema.parse(extra) };
}

/** Without a key, Google's SDK crashes the app when a map is created. */
export function hasMapKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}

/** True when the iOS build has Apple's entitlement for sounds that pass the mute switch. */
export function hasCriticalAlerts(): boolean {
  return Platform.OS === 'ios' && Constants.expoConfig?.extra?.hasCriticalAlerts === true;
}

export function getAndroidPackageName(): string {
  return Constants.expoConfig?.android?.package ?? '';
}
