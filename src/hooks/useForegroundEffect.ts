import { useEffect } from 'react';

import { useServices } from './useRuntime';

/** Runs `callback` on mount in the foreground, and at each return there. It must be stable. */
export function useForegroundEffect(callback: () => unknown): void {
  const { subscribeToForeground } = useServices();
  useEffect(
    () => subscribeToForeground((isInForeground) => isInForeground && callback()),
    [subscribeToForeground, callback],
  );
}
