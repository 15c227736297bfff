import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().connectivity).isOnline;
}
