import type { Position } from '@/domain/places/geometry';

import type { PermissionService } from '../permissions';

export interface PositionService extends PermissionService {
  /** Null when location is switched off for the whole phone. Rejects when no fix is available. */
  getPosition(): Promise<Position | null>;
}
