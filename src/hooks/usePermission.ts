import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getPermissionQuery,
  type PermissionName,
  type PermissionState,
} from '@/services/permissions';

import { useServices } from './useRuntime';

export function usePermission(name: PermissionName) {
  const services = useServices();
  const queryClient = useQueryClient();
  const query = getPermissionQuery(services, name);
  const { data: permission } = useQuery(query);

  async function requestPermission(): Promise<PermissionState> {
    const result = await services[name].requestPermission();
    queryClient.setQueryData(query.queryKey, result);
    return result;
  }

  return { permission, requestPermission };
}
