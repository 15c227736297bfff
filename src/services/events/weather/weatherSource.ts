import { createErrorLogger } from '../../diagnostics/errorLog';
import { fetchList, readListResponse } from '../conditionalList';
import { createMemoizedListReader } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readWarningArea, readWarningCounties, splitIntoWarningAreas } from './weatherReader';

const WARNINGS_URL = 'https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json';

export function createWeatherSource({ getLocator }: SourceDependencies): Source {
  const readItems = createMemoizedListReader();
  return {
    async fetchUpdate({ sendRequest, sync }) {
      // Without validators a full list is certain, so the boundaries load while it downloads.
      if (!sync.validators) getLocator().catch(createErrorLogger('Load boundaries'));
      const response = await fetchList(sendRequest, WARNINGS_URL, sync);
      return readListResponse(response, async (warnings) => {
        const locator = await getLocator();
        const readItem = (item: unknown) => readWarningArea(item, locator);
        return readItems(warnings.flatMap(splitIntoWarningAreas), readItem, readWarningCounties);
      });
    },
  };
}
