import type { Dog } from '@roamwell/contracts/dogs';
import type { Polygon, Vertex } from '@roamwell/contracts/fences';
import { computeBounds } from '@roamwell/domain/geometry';
import { type RefObject, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import {
  fitCamera,
  isPointVisible,
  type MapCamera,
  type MapSize,
  MAX_ZOOM,
  NO_PADDING,
  WORLD_CAMERA,
} from '@/src/components/map/camera';
import type { MapViewHandle } from '@/src/components/map/MapView.types';
import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { requestPhonePosition } from '@/src/features/live-map/hooks/usePhonePosition';
import { useMapViewStore } from '@/src/features/live-map/stores/useMapViewStore';
import { framePositions } from '@/src/features/live-map/utils/framing';
import { queryClient } from '@/src/services/queryClient';

import { projectVertex, type Viewport } from '../utils/handles';
import { useFences } from './useFences';

const MAX_OVERVIEW_ZOOM = 18.5;
const PHONE_ZOOM = 17.5;
/** Keeps handles clear of the hint above and the buttons below. */
const FENCE_PADDING = { top: 72, right: 40, bottom: 96, left: 40 };
/** An error message is taller than the hint. */
const VIOLATION_PADDING = { ...FENCE_PADDING, top: 124 };

export type FenceCamera = {
  /** Changes on every frame of a pan, so only the handle overlay subscribes to it. */
  viewportStore: StoreApi<Viewport>;
  /** Undefined until the map's size is known. */
  initialCamera: MapCamera | undefined;
  mapRef: RefObject<MapViewHandle | null>;
  resizeViewport: (size: MapSize) => void;
  /** Frames `polygon`. When it is empty, frames the dogs, the other fences or the phone. */
  showOverview: (polygon: Polygon) => Promise<void>;
  /** Moves only as far as needed, unless `isZoomingIn`. */
  revealVertices: (vertices: Vertex[], isZoomingIn: boolean) => void;
};

async function requestPhoneCamera(): Promise<MapCamera | null> {
  const position = await requestPhonePosition();
  return position && { lat: position.lat, lng: position.lng, zoom: PHONE_ZOOM };
}

export function useFenceCamera(initialPolygon: Polygon): FenceCamera {
  const householdId = useHousehold().id;
  const { data: fences = [] } = useFences();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera, setInitialCamera] = useState<MapCamera>();
  const [viewportStore] = useState(() =>
    createStore<Viewport>(() => ({ camera: WORLD_CAMERA, size: { width: 0, height: 0 } })),
  );

  function computeOverview(polygon: Polygon, size: MapSize): MapCamera | undefined {
    if (polygon.length > 0)
      return fitCamera(computeBounds(polygon), size, FENCE_PADDING, MAX_OVERVIEW_ZOOM);
    // Read on demand, since a subscription would render the editor on every fix.
    const dogs = queryClient.getQueryData<Dog[]>(getDogsQueryOptions(householdId).queryKey) ?? [];
    const dogPositions = dogs.flatMap(({ status }) => status.lastFix ?? []);
    return framePositions(
      dogPositions,
      fences.map((fence) => fence.polygon),
      { size, padding: NO_PADDING },
    );
  }

  function moveCamera(camera: MapCamera | null): void {
    if (camera) mapRef.current?.setCamera(camera, { isAnimated: true });
  }

  return {
    viewportStore,
    initialCamera,
    mapRef,
    resizeViewport(size) {
      // In a browser, a screen that another one covers has no size.
      if (size.width === 0) return;
      viewportStore.setState({ size });
      if (initialCamera) return;
      const mapTabCamera = initialPolygon.length === 0 ? useMapViewStore.getState().camera : null;
      const camera = mapTabCamera ?? computeOverview(initialPolygon, size) ?? WORLD_CAMERA;
      viewportStore.setState({ camera });
      setInitialCamera(camera);
    },
    async showOverview(polygon) {
      moveCamera(
        computeOverview(polygon, viewportStore.getState().size) ?? (await requestPhoneCamera()),
      );
    },
    revealVertices(vertices, isZoomingIn) {
      const viewport = viewportStore.getState();
      const isVisible = (vertex: Vertex): boolean =>
        isPointVisible(projectVertex(vertex, viewport), viewport.size, VIOLATION_PADDING);
      if (!isZoomingIn && vertices.every(isVisible)) return;
      const maxZoom = isZoomingIn ? MAX_ZOOM : viewport.camera.zoom;
      moveCamera(fitCamera(computeBounds(vertices), viewport.size, VIOLATION_PADDING, maxZoom));
    },
  };
}
