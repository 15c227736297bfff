import type { ReactNode } from 'react';

import type { Viewport } from '@/domain/map/clustering';
import type { BoundingBox, Position, Shape } from '@/domain/places/geometry';

export interface MapMarker {
  /** Changes whenever `position`, `label` or `content` does, so a view need not compare them. */
  key: string;
  position: Position;
  label: string;
  zIndex: number;
  /** True for a marker that only highlights another, and so takes no focus of its own. */
  isDecorative?: boolean;
  size: number;
  /** `size` square, centred on the position. */
  content: ReactNode;
}

export interface MapOverlay {
  key: string;
  shape: Exclude<Shape, { type: 'Point' }>;
  label: string;
  zIndex: number;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

/** A map view only draws. What to draw is decided in `domain/map`. */
export interface MapViewProps {
  label: string;
  /** The view moves whenever this is a new array. */
  cameraBox: BoundingBox;
  markers: readonly MapMarker[];
  /** An overlay keeps its identity for as long as it is unchanged. */
  overlays: readonly MapOverlay[];
  isDark: boolean;
  /** Omitted for a static map. Receives the key of a marker or overlay, or null for the ground. */
  onPress?(key: string | null): void;
  onViewportChange?(viewport: Viewport): void;
  onLoadError(): void;
}
