import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { centerCamera, type MapCamera } from '@/src/components/map/camera';
import type { MapPolygon, MapViewHandle } from '@/src/components/map/MapView.types';
import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { usePhonePosition } from '../hooks/usePhonePosition';
import type { MapFocus } from '../stores/useMapFocusStore';
import { useMapViewStore } from '../stores/useMapViewStore';
import { framePositions, isPinVisible, type Viewport } from '../utils/framing';

const MIN_FOLLOW_ZOOM = 17;
/** A pin stands above its position, so centering the pin takes this much extra top padding. */
const PIN_HEIGHT = 80;

type Props = {
  mapRef: RefObject<MapViewHandle | null>;
  focus: MapFocus;
  selectedDogId: string | undefined;
  fences: MapPolygon[];
  viewport: Viewport;
};
type Framing = { focus: MapFocus; contentKey: string; camera: MapCamera };

/** Moves the camera as `focus` asks. It is a component so that a fix does not render the screen. */
export function CameraController({ mapRef, focus, selectedDogId, fences, viewport }: Props): null {
  const householdId = useHousehold().id;
  const isScreenFocused = useIsFocused();
  const phonePosition = usePhonePosition();
  const dogPositions = useDogSelection((dogs) =>
    dogs.flatMap(({ id, collarId, status: { lastFix }, ...dog }) =>
      lastFix && collarId && dog.householdId === householdId
        ? { id, lat: lastFix.lat, lng: lastFix.lng }
        : [],
    ),
  );
  const framingRef = useRef<Framing>(undefined);

  useEffect(() => {
    if (focus.cameraMode === 'manual' || !isScreenFocused) return;
    const selectedPositions = dogPositions.filter(({ id }) => id === selectedDogId);
    const isShowingPhone = focus.cameraMode === 'phone' && phonePosition !== null;
    const positions = isShowingPhone ? [phonePosition, ...selectedPositions] : dogPositions;
    const contentKey = [householdId, positions.length, fences.length, viewport.size.width].join();
    const previous = framingRef.current;
    const isUnchanged = previous?.focus === focus && previous.contentKey === contentKey;

    let camera: MapCamera | undefined;
    if (focus.cameraMode === 'follow' && selectedPositions.length > 0) {
      const zoom = (isUnchanged ? previous.camera : useMapViewStore.getState().camera)?.zoom ?? 0;
      const padding = { ...viewport.padding, top: viewport.padding.top + PIN_HEIGHT };
      camera = centerCamera(selectedPositions[0], Math.max(zoom, MIN_FOLLOW_ZOOM), padding);
    } else if (
      !isUnchanged ||
      !positions.every((position) => isPinVisible(position, previous.camera, viewport))
    ) {
      const polygons = isShowingPhone ? [] : fences.map(({ vertices }) => vertices);
      camera = framePositions(positions, polygons, viewport);
    }
    // Another dog's fix must not restart the animation toward the same camera.
    if (!camera || (isUnchanged && shallow(camera, previous.camera))) return;
    mapRef.current?.setCamera(camera, {
      isAnimated: previous?.contentKey === contentKey || isShowingPhone,
    });
    framingRef.current = { focus, contentKey, camera };
  });

  return null;
}
