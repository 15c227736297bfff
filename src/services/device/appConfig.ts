import Constants from 'expo-constants';
import { z } from 'zod/v3';

import type { AppConfig } from '../services';

const extraSchema = z.object({ trafficApiKey: z.string().trim().min(1).nullable().catch(null) });

export function readAppConfig(): AppConfig {
  const { version = '', extra = {} } = Constants.expoConfig ?? {};
  return { version, ...extraSchema.parse(extra) };
}
