import { HOUR_MS } from '@/domain/time/durations';

import { SourceError } from '../../http/sourceError';
import { createUnchangedUpdate, fetchList } from '../conditionalList';
import { createMemoizedListReader } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readWarningArea, splitIntoWarningAreas } from './weatherReader';

const WARNINGS_URL = 'https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json';
const MAX_CLOCK_LEAD_MS = 2 * HOUR_MS;

/** A clock that runs ahead makes current warnings look expired, which would read as calm. */
function detectClockSkew(serverTime: number): SourceError | undefined {
  const leadMs = Date.now() - serverTime;
  if (!(leadMs > MAX_CLOCK_LEAD_MS)) return undefined;
  return new SourceError('clockSkew', `The device clock leads the server by leadMs=${leadMs}`);
}

export function createWeatherSource({ fetch, getLocator }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  return {
    async fetchUpdate(request) {
      const { items, sync, serverTime } = await fetchList(fetch, WARNINGS_URL, request.sync);
      const clockError = detectClockSkew(serverTime);
      if (!items) return { ...createUnchangedUpdate(sync), error: clockError };

      const locator = await getLocator();
      const { events, error } = await readItems(items.flatMap(splitIntoWarningAreas), (item) =>
        readWarningArea(item, locator),
      );
      return { events, error: error ?? clockError, coverage: 'complete', sync };
    },
  };
}
