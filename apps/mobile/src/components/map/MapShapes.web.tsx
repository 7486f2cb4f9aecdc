import type { Vertex } from '@roamwell/contracts/fences';
import { alignLongitude } from '@roamwell/domain/geometry';
import * as Leaflet from 'leaflet';
import { useLayoutEffect, useRef } from 'react';

import { useLeaflet } from './leafletContext';
import type { MapCircle, MapPolyline, MapShape, MapShapesProps } from './MapView.types';

type ShapeAdapter<Shape, Layer> = {
  addLayer: (map: Leaflet.Map, options: Leaflet.PathOptions) => Layer;
  setGeometry: (layer: Layer, shape: Shape, referenceLng: number) => void;
};
type DrawnShape<Shape, Layer> = { shape: Shape; layer: Layer; referenceLng: number };

const BACKGROUND_PANE = 'background';
/** Between Leaflet's tile pane and its overlay pane. */
const BACKGROUND_Z_INDEX = '300';

const backgroundRenderers = new WeakMap<Leaflet.Map, Leaflet.Renderer>();

/** A change to one shape redraws every shape that overlaps it on the same canvas. */
function getBackgroundRenderer(map: Leaflet.Map): Leaflet.Renderer {
  let renderer = backgroundRenderers.get(map);
  if (!renderer) {
    map.createPane(BACKGROUND_PANE).style.zIndex = BACKGROUND_Z_INDEX;
    renderer = Leaflet.canvas({ ...map.options.renderer?.options, pane: BACKGROUND_PANE });
    backgroundRenderers.set(map, renderer);
  }
  return renderer;
}

function alignVertices(vertices: Vertex[], referenceLng: number): Leaflet.LatLng[] {
  let previousLng = referenceLng;
  return vertices.map(([lat, lng]) => {
    previousLng = alignLongitude(lng, previousLng);
    return Leaflet.latLng(lat, previousLng);
  });
}

const polylineAdapter: ShapeAdapter<MapPolyline, Leaflet.Polyline | Leaflet.Polygon> = {
  addLayer: (map, options) => Leaflet.polyline([], options).addTo(map),
  setGeometry: (layer, { vertices }, referenceLng) =>
    layer.setLatLngs(alignVertices(vertices, referenceLng)),
};

const polygonAdapter: typeof polylineAdapter = {
  ...polylineAdapter,
  addLayer: (map, options) => Leaflet.polygon([], options).addTo(map).bringToBack(),
};

const circleAdapter: ShapeAdapter<MapCircle, Leaflet.Circle> = {
  addLayer: (map, options) => Leaflet.circle(map.getCenter(), { ...options, radius: 0 }).addTo(map),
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
  isBackground: boolean,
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
    const renderer = isBackground ? getBackgroundRenderer(map) : undefined;
    for (const shape of shapes ?? []) {
      const previous = previousShapes.get(shape.id);
      const layer = previous?.layer ?? adapter.addLayer(map, { interactive: false, renderer });
      if (previous?.shape !== shape || previous.referenceLng !== referenceLng) {
        adapter.setGeometry(layer, shape, referenceLng);
        layer.setStyle(getPathStyle(shape));
      }
      previousShapes.delete(shape.id);
      drawnShapesRef.current.set(shape.id, { shape, layer, referenceLng });
    }
    previousShapes.forEach(({ layer }) => layer.remove());
  }, [map, referenceLng, shapes, adapter, isBackground]);
}

export function MapShapes({
  polygons,
  polylines,
  circles,
  isBackground = false,
}: MapShapesProps): null {
  useShapeLayers(polygons, polygonAdapter, isBackground);
  useShapeLayers(circles, circleAdapter, isBackground);
  useShapeLayers(polylines, polylineAdapter, isBackground);
  return null;
}
