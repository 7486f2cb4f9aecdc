import { alignLongitude } from '@roamwell/domain/geometry';
import * as Leaflet from 'leaflet';

import type { MapTileSource } from '@/src/services/appServices';

import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from './camera';
import type { MapViewHandle, MapViewProps } from './MapView.types';

const ANIMATION_DURATION_S = 0.4;
/** The canvas is redrawn when a pan ends, so it extends this fraction of the view on each side. */
const CANVAS_PADDING = 0.5;
/** Most tile servers stop here; closer zooms scale these tiles. */
const MAX_TILE_ZOOM = 19;

type Listeners = Required<Pick<MapViewProps, 'onCameraChange' | 'onGestureStart' | 'onPress'>>;
export type LeafletController = MapViewHandle & { map: Leaflet.Map; destroy: () => void };

const destroyedMaps = new WeakMap<HTMLElement, Leaflet.Map>();

function removeDestroyedMap(container: HTMLElement): void {
  destroyedMaps.get(container)?.remove();
  destroyedMaps.delete(container);
}

export function createBaseLayer(tileSource: MapTileSource | null): Leaflet.GridLayer {
  if (!tileSource) return Leaflet.gridLayer({ className: 'map-grid' });
  return Leaflet.tileLayer(tileSource.urlTemplate, {
    attribution: tileSource.attribution,
    maxNativeZoom: MAX_TILE_ZOOM,
    maxZoom: MAX_ZOOM,
    updateWhenIdle: false,
  });
}

export function setHandlersEnabled(handlers: Leaflet.Handler[], isEnabled: boolean): void {
  for (const handler of handlers) {
    if (isEnabled) handler.enable();
    else handler.disable();
  }
}

export function createLeafletController(
  container: HTMLElement,
  initialCamera: MapCamera,
  listeners: Listeners,
): LeafletController {
  // An effect that runs again reuses its container before the next frame.
  removeDestroyedMap(container);
  const map = Leaflet.map(container, {
    center: initialCamera,
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    boxZoom: false,
    bounceAtZoomLimits: false,
    trackResize: false,
    // Leaflet's zoom animation is a CSS transition, which reports no intermediate cameras.
    zoomAnimation: false,
    renderer: Leaflet.canvas({ padding: CANVAS_PADDING }),
  });
  map.attributionControl.setPrefix(false);

  let isSettingCamera = false;
  map.on('movestart', () => {
    if (!isSettingCamera) listeners.onGestureStart();
  });
  map.on('move', () => {
    const { lat, lng } = map.getCenter().wrap();
    listeners.onCameraChange({ lat, lng, zoom: map.getZoom() });
  });
  map.on('click', ({ latlng }) => {
    const { lat, lng } = latlng.wrap();
    listeners.onPress({ lat, lng });
  });

  const resizeObserver = new ResizeObserver(() => {
    // A screen that another one covers has no size, and must keep its camera.
    if (container.clientWidth > 0) map.invalidateSize();
  });
  resizeObserver.observe(container);

  return {
    map,
    setCamera({ lat, lng, zoom }, { isAnimated = false } = {}) {
      const center = Leaflet.latLng(lat, alignLongitude(lng, map.getCenter().lng));
      const animate =
        isAnimated && map.getSize().x > 0 && !matchMedia('(prefers-reduced-motion)').matches;
      const options = { animate, duration: ANIMATION_DURATION_S };
      isSettingCamera = true;
      if (animate && zoom !== map.getZoom()) map.flyTo(center, zoom, options);
      else map.setView(center, zoom, options);
      isSettingCamera = false;
    },
    destroy() {
      resizeObserver.disconnect();
      // A path that is removed after its renderer schedules a redraw of the destroyed canvas.
      map.eachLayer((layer) => {
        if (layer instanceof Leaflet.Path) layer.remove();
      });
      // Leaflet's canvas loses track of a queued redraw when the camera moves in the same frame,
      // and that redraw throws once the map is removed.
      destroyedMaps.set(container, map);
      requestAnimationFrame(() => removeDestroyedMap(container));
    },
  };
}
