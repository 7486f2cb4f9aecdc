import { create } from 'zustand';

import type { MapCamera } from '@/src/components/map/camera';
import type { MapLayer } from '@/src/components/map/MapView.types';
import { deviceStorage } from '@/src/services/deviceStorage';
import { onSessionEnd } from '@/src/services/session';

const LAYER_STORAGE_KEY = 'roamwell.mapLayer';

/** `camera` changes on every frame of a pan, so read it with `getState()`. */
type MapViewState = { camera: MapCamera | null; layer: MapLayer };

export const useMapViewStore = create<MapViewState>(() => ({ camera: null, layer: 'satellite' }));

export function rememberCamera(camera: MapCamera): void {
  useMapViewStore.setState({ camera });
}

// The `persist` middleware would write to storage on every camera change.
export function selectLayer(layer: MapLayer): void {
  useMapViewStore.setState({ layer });
  void deviceStorage.setItem(LAYER_STORAGE_KEY, layer);
}

void deviceStorage.getItem(LAYER_STORAGE_KEY).then((layer) => {
  if (layer === 'standard') useMapViewStore.setState({ layer });
});

onSessionEnd(() => useMapViewStore.setState(useMapViewStore.getInitialState()));
