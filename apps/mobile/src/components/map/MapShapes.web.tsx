import type { Vertex } from '@roamwell/contracts/fences';
import { alignLongitude } from '@roamwell/domain/geometry';
import * as Leaflet from 'leaflet';
import { useLayoutEffect, useRef } from 'react';

import { useLeaflet } from './leafletContext';
import type { MapCircle, MapPolyline, MapShape, MapShapesProps } from './MapView.types';

type ShapeAdapter<Shape, Layer> = {
  addLayer: (map: Leaflet.Map) => Layer;
  setGeometry: (layer: Layer, shape: Shape, referenceLng: number) => void;
};
type DrawnShape<Shape, Layer> = { shape: Shape; layer: Layer; referenceLng: number };

const LAYER_OPTIONS = { interactive: false };

function alignVertices(vertices: Vertex[], referenceLng: number): Leaflet.LatLng[] {
  let previousLng = referenceLng;
  return vertices.map(([lat, lng]) => {
    previousLng = alignLongitude(lng, previousLng);
    return Leaflet.latLng(lat, previousLng);
  });
}

const polylineAdapter: ShapeAdapter<MapPolyline, Leaflet.Polyline | Leaflet.Polygon> = {
  addLayer: (map) => Leaflet.polyline([], LAYER_OPTIONS).addTo(map),
  setGeometry: (layer, { vertices }, referenceLng) =>
    layer.setLatLngs(alignVertices(vertices, referenceLng)),
};

const polygonAdapter: typeof polylineAdapter = {
  ...polylineAdapter,
  addLayer: (map) => Leaflet.polygon([], LAYER_OPTIONS).addTo(map).bringToBack(),
};

const circleAdapter: ShapeAdapter<MapCircle, Leaflet.Circle> = {
  addLayer: (map) => Leaflet.circle(map.getCenter(), { ...LAYER_OPTIONS, radius: 0 }).addTo(map),
  setGeometry: (layer, { center, radiusM }, referenceLng) =>
    layer.setLatLng([center.lat, alignLongitude(center.lng, referenceLng)]).setRadius(radiusM),
};

function getPathStyle(shape: MapShape): Leaflet.PathOptions {
  const { color, strokeWidth: weight, strokeOpacity: opacity = 1, fillOpacity = 0 } = shape;
  return { color, weight, opacity, fillOpacity, stroke: weight > 0, fill: fillOpacity > 0 };
}

/** Keeps one layer per shape id, and updates only those whose shape changed identity. */
function useShapeLayers<Shape extends MapShape, Layer extends Leaflet.Path>(
  shapes: Shape[] | undefined,
  adapter: ShapeAdapter<Shape, Layer>,
): void {
  const { map, referenceLng } = useLeaflet();
  const drawnShapesRef = useRef(new Map<string, DrawnShape<Shape, Layer>>());

  useLayoutEffect(
    () => () => {
      drawnShapesRef.current.forEach(({ layer }) => layer.remove());
      drawnShapesRef.current.clear();
    },
    [map],
  );

  useLayoutEffect(() => {
    const previousShapes = drawnShapesRef.current;
    drawnShapesRef.current = new Map();
    for (const shape of shapes ?? []) {
      const previous = previousShapes.get(shape.id);
      const layer = previous?.layer ?? adapter.addLayer(map);
      if (previous?.shape !== shape || previous.referenceLng !== referenceLng) {
        adapter.setGeometry(layer, shape, referenceLng);
        layer.setStyle(getPathStyle(shape));
      }
      previousShapes.delete(shape.id);
      drawnShapesRef.current.set(shape.id, { shape, layer, referenceLng });
    }
    previousShapes.forEach(({ layer }) => layer.remove());
  }, [map, referenceLng, shapes, adapter]);
}

export function MapShapes({ polygons, polylines, circles }: MapShapesProps): null {
  useShapeLayers(polygons, polygonAdapter);
  useShapeLayers(circles, circleAdapter);
  useShapeLayers(polylines, polylineAdapter);
  return null;
}
