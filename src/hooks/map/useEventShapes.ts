import { useQuery } from '@tanstack/react-query';

import type { Event } from '@/domain/events/event';
import type { Shape } from '@/domain/places/geometry';

import { useRuntime } from '../useRuntime';

/** The event's own shapes, or else those of its municipalities. */
export function useEventShapes({ shapes, areas }: Event): readonly Shape[] {
  const { getLocator } = useRuntime();
  const hasOwnShapes = shapes.length > 0;
  const { data: areaShapes } = useQuery({
    queryKey: ['areaShapes', areas],
    queryFn: async () => (await getLocator()).getAreaShapes(areas),
    enabled: !hasOwnShapes,
    staleTime: Infinity,
  });
  return hasOwnShapes ? shapes : (areaShapes ?? shapes);
}
