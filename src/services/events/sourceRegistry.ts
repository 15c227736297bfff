import type { SourceId } from '@/domain/events/event';

import { createNewsSource, createVmaSource } from './crisis/crisisSources';
import { createPoliceSource } from './police/policeSource';
import type { Source, SourceDependencies } from './source';
import { createRoadConditionSource } from './traffic/roadConditionSource';
import { createSituationSource } from './traffic/situationSource';
import { createWeatherSource } from './weather/weatherSource';

// A switch and not a table, so that each source's modules are evaluated only when it is polled.
export function createSource(sourceId: SourceId, dependencies: SourceDependencies): Source {
  switch (sourceId) {
    case 'vma':
      return createVmaSource(dependencies);
    case 'news':
      return createNewsSource();
    case 'weather':
      return createWeatherSource(dependencies);
    case 'traffic':
      return createSituationSource(dependencies);
    case 'roadCondition':
      return createRoadConditionSource(dependencies);
    case 'police':
      return createPoliceSource(dependencies);
  }
}
