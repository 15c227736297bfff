import type { Position } from '@/domain/places/geometry';

import type { PermissionService } from '../permissions';

export interface PositionService extends PermissionService {
  /** Null when location is switched off for the whole phone. Rejects when no fix is available. */
  getPosition(): Promise<Position | null>;
  /** The system's cached fix, which any app may have requested. Null when it has none. */
  getLastKnownPosition(): Promise<{ position: Position; ageMs: number } | null>;
}
