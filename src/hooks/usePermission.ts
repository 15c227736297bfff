import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionState } from '@/services/permissions';

import { useServices } from './useRuntime';

/** Read again at each return to the foreground, since it can change in system settings. */
export function usePermission(name: 'notifications' | 'position') {
  const service = useServices()[name];
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: permission } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission(): Promise<PermissionState> {
    const result = await service.requestPermission();
    queryClient.setQueryData(queryKey, result);
    return result;
  }

  return { permission, requestPermission };
}
