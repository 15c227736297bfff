import type { Services } from '@/services/services';
import type { ComponentType, ReactNode } from 'react';

import type { ScenarioName } from './scenarios/scenarios';

/** What differs between running the dev entry in a browser and on a phone. */
export interface DevPlatform {
  services: Services;
  launchOptions: {
    scenario?: ScenarioName;
    /** Skips onboarding with this home municipality, or with none when null. */
    homeCode?: string | null;
    /** False makes the shelter services hang, which spares a test the download. */
    hasShelters?: boolean;
  };
  Frame: ComponentType<{ children: ReactNode }>;
  reloadApp(): unknown;
  applyLanguage?(language: string): void;
}
