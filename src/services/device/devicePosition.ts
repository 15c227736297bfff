import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { toPermissionState } from '../permissions';
import type { PositionService } from '../places/positionService';

export const devicePosition: PositionService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionState),
  async getPosition() {
    if (!(await hasServicesEnabledAsync())) return null;
    const { coords } = await getCurrentPositionAsync({
      // High accuracy uses satellites, which still work when the mobile network does not.
      accuracy: Accuracy.High,
      // The periodic refresh must never interrupt with a system dialog.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
