import type { Vertex } from '@roamwell/contracts/fences';
import { memo, type ReactElement, useContext } from 'react';
import { Circle, type LatLng, Polygon, Polyline } from 'react-native-maps';

import { lightColors } from '@/src/theme';

import { convertToLatLng } from './googleCamera';
import { MapLayerContext } from './mapLayerContext';
import type { MapCircle, MapPolygon, MapPolyline, MapShape, MapShapesProps } from './MapView.types';

const Z_INDEXES = { casing: 0, polygon: 1, circle: 2, polyline: 3 };
const CASING_WIDTH = 3;

function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

function getStrokeProps({ color, strokeWidth, strokeOpacity = 1 }: MapShape): {
  strokeColor: string;
  strokeWidth: number;
} {
  return { strokeColor: applyOpacity(color, strokeWidth > 0 ? strokeOpacity : 0), strokeWidth };
}

function convertVertices(vertices: Vertex[]): LatLng[] {
  return vertices.map(([latitude, longitude]) => ({ latitude, longitude }));
}

/** On iOS, a polygon that moves among its siblings loses its path, so their order must be stable. */
function sortById(polygons: MapPolygon[] = []): MapPolygon[] {
  return [...polygons].sort((first, second) => (first.id < second.id ? -1 : 1));
}

const PolygonShape = memo(function PolygonShape({ shape }: { shape: MapPolygon }) {
  const layer = useContext(MapLayerContext);
  // Android throws on a polygon without vertices.
  if (shape.vertices.length === 0) return null;
  const coordinates = convertVertices(shape.vertices);
  return (
    <>
      {/* A dark outline needs a light casing to be visible on imagery. */}
      {layer === 'satellite' && shape.strokeWidth > 0 && (
        <Polygon
          coordinates={coordinates}
          fillColor={applyOpacity(lightColors.surface, 0)}
          strokeColor={applyOpacity(lightColors.surface, shape.strokeOpacity ?? 1)}
          strokeWidth={shape.strokeWidth + CASING_WIDTH}
          tappable={false}
          zIndex={Z_INDEXES.casing}
        />
      )}
      <Polygon
        {...getStrokeProps(shape)}
        coordinates={coordinates}
        fillColor={applyOpacity(shape.color, shape.fillOpacity ?? 0)}
        tappable={false}
        zIndex={Z_INDEXES.polygon}
      />
    </>
  );
});

const PolylineShape = memo(function PolylineShape({ shape }: { shape: MapPolyline }) {
  return (
    <Polyline
      {...getStrokeProps(shape)}
      coordinates={convertVertices(shape.vertices)}
      lineCap="round"
      lineJoin="round"
      tappable={false}
      zIndex={Z_INDEXES.polyline}
    />
  );
});

const CircleShape = memo(function CircleShape({ shape }: { shape: MapCircle }) {
  return (
    <Circle
      {...getStrokeProps(shape)}
      center={convertToLatLng(shape.center)}
      fillColor={applyOpacity(shape.color, shape.fillOpacity ?? 0)}
      radius={shape.radiusM}
      zIndex={Z_INDEXES.circle}
    />
  );
});

export const MapShapes = memo(function MapShapes({
  polygons,
  polylines,
  circles,
}: MapShapesProps): ReactElement {
  return (
    <>
      {sortById(polygons).map((shape) => (
        <PolygonShape key={shape.id} shape={shape} />
      ))}
      {circles?.map((shape) => (
        <CircleShape key={shape.id} shape={shape} />
      ))}
      {polylines?.map((shape) => (
        <PolylineShape key={shape.id} shape={shape} />
      ))}
    </>
  );
});
