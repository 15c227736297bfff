/** `undetermined` can still be asked for; `denied` can be changed only in system settings. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export function toPermissionState(response: {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  // Android reports this pair when the permission is held but notifications are switched off.
  if (response.granted) return response.status === 'denied' ? 'denied' : 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export type PermissionName = 'notifications' | 'position';

/** Read again at each return to the foreground, since it can change in system settings. */
export function getPermissionQuery(
  services: Record<PermissionName, PermissionService>,
  name: PermissionName,
) {
  return { queryKey: ['permission', name], queryFn: () => services[name].getPermission() };
}
