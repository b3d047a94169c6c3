import type { Point } from '@domain/geo';
import type { CityZone } from '@domain/zone';

/** Centre on a point at street zoom, or frame several. */
export type Camera = { centre: Point } | { frame: Point[] };

export interface MapMarker {
  /** A marker that keeps its id glides to a new point instead of being redrawn. */
  id: string;
  kind: 'home' | 'work' | 'other' | 'destination' | 'courier';
  point: Point;
  label: string;
  onPress?: () => void;
}

/** What the phone's map and the web's have in common. The map fills its parent. */
export interface CityMapProps {
  label: string;
  /** The map moves when this is a new object, and otherwise stays where the customer left it. */
  camera: Camera;
  zones?: CityZone[];
  markers?: MapMarker[];
  /** False inside a scrolling screen, where a drag should scroll the screen. */
  interactive?: boolean;
  /** The customer began to move the map. The map's own animation never reports. */
  onDragStart?: () => void;
  /** The map came to rest after the customer moved it. */
  onDragEnd?: (centre: Point) => void;
  /** There is no map to show: no key, or it failed to load. */
  onUnavailable: () => void;
}
