import { isMunicipalityCode } from '@/domain/places/municipalities';

import type { DevPlatform } from '../platform';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

/** Reads `scenario` and `home` and removes them from the address, so that they apply once. */
export function consumeLaunchOptions(): DevPlatform['launchOptions'] {
  const url = new URL(location.href);
  const consumeParameter = (name: string) => {
    const value = url.searchParams.get(name)?.trim().toLowerCase();
    url.searchParams.delete(name);
    return value;
  };
  const scenario = consumeParameter('scenario');
  const home = consumeParameter('home');
  history.replaceState(history.state, '', url);

  return {
    scenario: SCENARIO_NAMES.find((name) => name === scenario),
    homeCode: home === undefined || isMunicipalityCode(home) ? home : null,
  };
}
