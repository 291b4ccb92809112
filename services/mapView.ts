import type { ReactNode, Ref } from 'react';
import type { Position, Region } from '~/domain/geo';

export interface MapMarker extends Position {
  /** Changes whenever `content` does: a phone draws a marker once, as a picture. */
  key: string;
  label: string;
  content: ReactNode;
  zIndex?: number;
  onPress?(): void;
}

export interface MapLine {
  key: string;
  points: Position[];
  /** One color per entry of `points`. */
  colors: string[];
  width: number;
}

export interface MapHandle {
  moveTo(region: Region): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** A still map lets the page around it scroll. */
  still?: boolean;
  onRegionChange?(region: Region): void;
}
