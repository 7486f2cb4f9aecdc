import type { Units } from '@roamwell/contracts/accounts';
import type { Vertex } from '@roamwell/contracts/fences';
import type { Position } from '@roamwell/domain/geometry';
import type { ReactNode, Ref } from 'react';

import type { MapCamera, MapPadding, MapPoint } from './camera';

/** Colors are `#RRGGBB`. There is no dash pattern, which Google Maps on iOS cannot draw. */
export type MapShape = {
  id: string;
  color: string;
  /** In pixels; 0 draws no outline. */
  strokeWidth: number;
  /** Defaults to 1. */
  strokeOpacity?: number;
  /** Defaults to 0. */
  fillOpacity?: number;
};

export type MapPolygon = MapShape & { vertices: Vertex[] };
export type MapPolyline = Omit<MapPolygon, 'fillOpacity'>;
export type MapCircle = MapShape & { center: Position; radiusM: number };

/** A shape is redrawn only when the object with its `id` changes identity. Shapes take no taps. */
export type MapShapesProps = {
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  /** For large shapes that rarely change. A browser draws them below the others, on their own canvas. */
  isBackground?: boolean;
};

export type MapPinProps = {
  position: Position;
  /** The accessible name. */
  label: string;
  /** The point of the content that lies on `position`, as fractions of its size. */
  anchor: MapPoint;
  /** Phones draw the content into a bitmap, and again only when this value changes. */
  appearanceKey?: string;
  zIndex?: number;
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
};

export type MapLayer = 'standard' | 'satellite';

export type MapViewHandle = {
  setCamera: (camera: MapCamera, options?: { isAnimated?: boolean }) => void;
};

/** The map fills its parent. North is always up. */
export type MapViewProps = Omit<MapShapesProps, 'isBackground'> & {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  /** The edges that overlays cover. Map credits stay inside it; the camera ignores it. */
  padding?: MapPadding;
  /** Phones only: the browser has one tile source. */
  layer?: MapLayer;
  /** Of the browser's scale bar. */
  units: Units;
  /** Defaults to true. */
  areGesturesEnabled?: boolean;
  /** Called on every frame in which the camera moves, for any reason. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: () => void;
  /** Setting it turns double-tap zoom off, except on Android. */
  onPress?: (position: Position) => void;
  /** `MapPin` and `MapShapes` elements, at any depth. They update without rendering the map. */
  children?: ReactNode;
};
