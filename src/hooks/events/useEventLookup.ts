import { useQuery } from '@tanstack/react-query';

import { findSourceId } from '@/domain/events/event';
import { getErrorCode } from '@/domain/status/sourceHealth';

import { useSourceStatuses } from '../status/useSourceStatus';
import { useRuntime } from '../useRuntime';

/** Asks the source for an event that the phone lacks, since a link can be newer than the last poll. */
export function useEventLookup(eventId: string): 'checking' | 'notFound' | 'unknown' {
  const { repository } = useRuntime();
  const statuses = useSourceStatuses();
  const sourceId = findSourceId(eventId);
  const { isPending } = useQuery({
    queryKey: ['eventLookup', eventId],
    async queryFn() {
      if (sourceId) await repository.pollSources([sourceId]);
      return null;
    },
  });

  if (!sourceId) return 'notFound';
  if (isPending) return 'checking';
  return getErrorCode(statuses[sourceId]) ? 'unknown' : 'notFound';
}
