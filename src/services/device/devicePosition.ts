import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { toPermissionState } from '../permissions';
import type { PositionService } from '../places/positionService';

const readPosition = ({ coords }: LocationObject) => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

export const devicePosition: PositionService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionState),
  async getPosition() {
    if (!(await hasServicesEnabledAsync())) return null;
    const location = await getCurrentPositionAsync({
      // High accuracy uses satellites, which still work when the mobile network does not.
      accuracy: Accuracy.High,
      // The periodic refresh must never interrupt with a system dialog.
      mayShowUserSettingsDialog: false,
    });
    return readPosition(location);
  },
  async getLastKnownPosition() {
    const location = await getLastKnownPositionAsync();
    if (!location) return null;
    // Absolute, so that a fix does not pass for new when the phone's clock has been set back.
    return { position: readPosition(location), ageMs: Math.abs(Date.now() - location.timestamp) };
  },
};
