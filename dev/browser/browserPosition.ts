import type { Position } from '@/domain/places/geometry';
import type { PermissionState } from '@/services/permissions';
import type { PositionService } from '@/services/places/positionService';

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
    ),
  );
}

export const browserPosition: PositionService = {
  getPermission,
  // A browser prompts only when a position is requested.
  requestPermission: () => getPosition().then(getPermission, getPermission),
  getPosition,
  // A page has no access to the system's cached fix.
  getLastKnownPosition: async () => null,
};
