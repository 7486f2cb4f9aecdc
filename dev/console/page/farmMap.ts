import type { Position } from '@roamwell/domain/geometry';
import * as leaflet from 'leaflet';

import { FARM_ORIGIN } from '../../demo-farm/layout';
import type { CollarView, FenceView } from '../snapshot';
import { createElement, getElement } from './dom';

const INITIAL_ZOOM = 18;
const MAX_ZOOM = 21;
const FENCE_COLORS = { safe: '#1B7340', restricted: '#6B46B0' };
const BEACON_COLORS = { keepClose: FENCE_COLORS.safe, keepAway: FENCE_COLORS.restricted };
const SELECTED_DOG_COLOR = '#FF8A4C';
const OTHER_DOG_COLOR = '#5C5A55';

type FarmMap = {
  showDogs: (collars: CollarView[], selectedCollar: CollarView | undefined) => void;
  showFences: (fences: FenceView[]) => void;
  panToPosition: (position: Position) => void;
};

export function createFarmMap(onClick: (position: Position) => void): FarmMap {
  const map = leaflet.map(getElement('map'), { center: FARM_ORIGIN, zoom: INITIAL_ZOOM });
  map.attributionControl.setPrefix(false);
  // The map's height follows the collar panel, and Leaflet tracks only the window's size.
  new ResizeObserver(() => map.invalidateSize({ pan: false })).observe(map.getContainer());
  leaflet
    .tileLayer('/tiles/{z}/{x}/{y}.svg', { maxZoom: MAX_ZOOM, attribution: 'Demo map' })
    .addTo(map);
  map.on('click', ({ latlng }) => onClick(latlng.wrap()));
  const fenceLayer = leaflet.layerGroup().addTo(map);
  const beaconLayer = leaflet.layerGroup().addTo(map);
  const markers = new Map<string, leaflet.CircleMarker>();

  function addMarker({ id, motion }: CollarView): leaflet.CircleMarker {
    const style = { radius: 8, color: '#FFFFFF', fillOpacity: 1 };
    const marker = leaflet
      .circleMarker(motion.position, { ...style, pane: 'markerPane', interactive: false })
      .bindTooltip('', { permanent: true, direction: 'top', offset: [0, -8] })
      .addTo(map);
    markers.set(id, marker);
    return marker;
  }

  function showBeacons(beacons: CollarView['beacons']): void {
    beaconLayer.clearLayers();
    for (const { position, mode, radiusM } of beacons) {
      const style = { color: BEACON_COLORS[mode], dashArray: '4 6', interactive: false };
      leaflet.circle(position, { ...style, radius: radiusM }).addTo(beaconLayer);
    }
  }

  function panToPosition(position: Position): void {
    map.panInside(position, { padding: [80, 80] });
  }

  /** Follows a dog that runs out of view, but not one that the user has panned away from. */
  function followDog({ id, motion }: CollarView): void {
    const bounds = map.getBounds();
    const marker = markers.get(id);
    if (marker && bounds.contains(marker.getLatLng()) && !bounds.contains(motion.position))
      panToPosition(motion.position);
  }

  return {
    panToPosition,
    showDogs(collars, selectedCollar) {
      showBeacons(selectedCollar?.beacons ?? []);
      if (selectedCollar) followDog(selectedCollar);
      for (const [id, marker] of markers) {
        if (collars.some((collar) => collar.id === id)) continue;
        marker.remove();
        markers.delete(id);
      }
      for (const collar of collars) {
        (markers.get(collar.id) ?? addMarker(collar))
          .setLatLng(collar.motion.position)
          .setStyle({ fillColor: collar === selectedCollar ? SELECTED_DOG_COLOR : OTHER_DOG_COLOR })
          // Leaflet parses a string as HTML.
          .setTooltipContent(createElement('span', {}, collar.dogName));
      }
    },
    showFences(fences) {
      fenceLayer.clearLayers();
      for (const { type, polygon } of fences) {
        const style = { color: FENCE_COLORS[type], fillOpacity: 0.1, interactive: false };
        leaflet.polygon(polygon, style).addTo(fenceLayer);
      }
    },
  };
}
