import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

import { isInForeground } from './useForegroundEffect';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The phone's connection state can be wrong, so it never holds back a request.
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Creates the query client and tells React Query about the foreground and the connection. */
export function useQueryEnvironment(services: Services): QueryClient {
  useEffect(() => {
    const updateFocus = () => focusManager.setFocused(isInForeground());
    updateFocus();
    const subscription = AppState.addEventListener('change', updateFocus);
    return () => subscription.remove();
  }, []);
  useEffect(
    () => services.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );
  return useState(createQueryClient)[0];
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
