import type { UserArea } from '@/domain/places/userArea';

import { useObservable } from '../useObservable';
import { useRuntime } from '../useRuntime';

export function useUserArea(): UserArea {
  return useObservable(useRuntime().areaContext).area;
}
