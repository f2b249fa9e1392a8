import type { Position } from '@scuba-social/core/common';
import type { Bounds } from '@scuba-social/core/sites';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../ui/index.ts';

export interface MapPin extends Position {
  id: string;
  label: string;
  color?: ColorName;
  /** How many things the pin stands for. A cluster shows the sum. */
  count?: number;
}

export interface MapViewProps {
  /** What the map shows, for screen readers. */
  label: string;
  pins: readonly MapPin[];
  /** The points to bring into view, whenever the box around them changes. By default, the pins. */
  focus?: readonly Position[];
  /** This pin is drawn large, and never inside a cluster. */
  selectedId?: string | undefined;
  onPinPress?: (id: string) => void;
  /** For picking a point. */
  onPress?: (position: Position) => void;
  /** Called when the user has moved the map. */
  onAreaChange?: (area: Bounds) => void;
  onFail?: () => void;
  /** `false` for a map that only shows where something is. */
  interactive?: boolean;
  /** Lets the mouse wheel zoom, for a map that is not in a page that scrolls. */
  wheelZoom?: boolean;
  /** Must give it a size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the map. */
  children?: ReactNode;
}

export interface Camera extends Position {
  zoom: number;
}

export interface Viewport {
  camera: Camera;
  area: Bounds;
}

export interface CanvasHandle {
  moveTo(camera: Camera, durationMs: number): void;
}

/** What MapLibre draws, on a phone and in a browser. */
export interface CanvasProps {
  label: string;
  /** Detailed tiles. Null for the bundled base map. */
  styleUrl: string | null;
  initialCamera: Camera;
  interactive: boolean;
  wheelZoom: boolean;
  markers: (Position & { key: string; view: ReactElement; onPress: (() => void) | undefined })[];
  onMoved(viewport: Viewport, byUser: boolean): void;
  onPress(position: Position): void;
  onFail(): void;
  ref: Ref<CanvasHandle>;
}
