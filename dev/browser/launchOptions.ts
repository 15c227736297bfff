import { isMunicipalityCode } from '@/domain/places/municipalities';

import type { DevPlatform } from '../platform';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

/** Reads the launch parameters and removes them from the address, so that they apply once. */
export function consumeLaunchOptions(): DevPlatform['launchOptions'] {
  const url = new URL(location.href);
  const consumeParameter = (name: string) => {
    const value = url.searchParams.get(name)?.trim().toLowerCase();
    url.searchParams.delete(name);
    return value;
  };
  const scenario = consumeParameter('scenario');
  const home = consumeParameter('home');
  const hasShelters = consumeParameter('shelters') !== 'off';
  history.replaceState(history.state, '', url);

  return {
    hasShelters,
    scenario: SCENARIO_NAMES.find((name) => name === scenario),
    homeCode: home === undefined || isMunicipalityCode(home) ? home : null,
  };
}
