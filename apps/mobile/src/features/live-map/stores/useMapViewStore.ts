import { create } from 'zustand';

import { getPaddedCenter, type MapCamera, type MapPadding } from '@/src/components/map/camera';
import type { MapLayer } from '@/src/components/map/MapView.types';
import { deviceStorage } from '@/src/services/deviceStorage';
import { onSessionEnd } from '@/src/services/session';

const LAYER_STORAGE_KEY = 'roamwell.mapLayer';

/** `camera` changes on every frame of a pan, so read it with `getState()`. */
type MapViewState = { camera: MapCamera | null; layer: MapLayer };

export const useMapViewStore = create<MapViewState>(() => ({ camera: null, layer: 'satellite' }));

/** Stores `camera` centered on the area that `padding` leaves visible, for other screens to open at. */
export function storeCamera(camera: MapCamera, padding: MapPadding): void {
  useMapViewStore.setState({ camera: { ...camera, ...getPaddedCenter(camera, padding) } });
}

// The `persist` middleware would write to storage on every camera change.
export function selectLayer(layer: MapLayer): void {
  useMapViewStore.setState({ layer });
  void deviceStorage.setItem(LAYER_STORAGE_KEY, layer);
}

export async function restoreLayer(): Promise<void> {
  const layer = await deviceStorage.getItem(LAYER_STORAGE_KEY);
  if (layer === 'standard') useMapViewStore.setState({ layer });
}

onSessionEnd(() => useMapViewStore.setState(useMapViewStore.getInitialState()));
