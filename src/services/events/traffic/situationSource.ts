import { readList } from '../listReader';
import type { Source, SourceDependencies } from '../source';
import { readSituation, readSituationCounties } from './situationReader';
import { SITUATION_FIELDS } from './situationSchema';
import { fetchTrafficUpdate, type SyncPlan } from './trafficSync';

export function createSituationSource(dependencies: SourceDependencies): Source {
  const plan: SyncPlan = {
    sourceId: 'traffic',
    objectType: { name: 'Situation', schemaVersion: '1.6' },
    fields: SITUATION_FIELDS,
    // About 1 MB a page.
    pageSize: 350,
    listingFilter: { operator: 'NE', name: 'Deviation.Suspended', value: 'true' },
    async readItems(items) {
      const locator = await dependencies.getLocator();
      return readList(items, (item) => readSituation(item, locator), readSituationCounties);
    },
  };
  const { trafficApiKey } = dependencies;
  return { fetchUpdate: (request) => fetchTrafficUpdate(plan, { ...request, trafficApiKey }) };
}
