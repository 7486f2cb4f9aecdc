import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NO_PADDING, WORLD_CAMERA } from '@/src/components/map/camera';
import type { MapViewHandle } from '@/src/components/map/MapView.types';
import { useFencePolygons } from '@/src/features/fences/hooks/useFencePolygons';
import { CameraButtons } from '@/src/features/live-map/components/CameraButtons';
import { CameraController } from '@/src/features/live-map/components/CameraController';
import { DogPins } from '@/src/features/live-map/components/DogPins';
import { DogTrail } from '@/src/features/live-map/components/DogTrail';
import { PhoneDot } from '@/src/features/live-map/components/PhoneDot';
import { UserMapView } from '@/src/features/live-map/components/UserMapView';
import type { CameraMode, MapFocus } from '@/src/features/live-map/stores/useMapFocusStore';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { spacing } from '@/src/theme';

import { TriggerPin } from '../TriggerPins';

type Props = { dog: Dog; incident: Incident | undefined };

export function FollowingMap({ dog, incident }: Props): ReactElement {
  const fences = useFencePolygons();
  const height = Math.round(useWindowDimensions().height * (useIsShortWindow() ? 0.27 : 0.36));
  const mapRef = useRef<MapViewHandle>(null);
  const [size, handleLayout] = useLayoutSize();
  const [focus, setFocus] = useState<MapFocus>({ dogId: dog.id, cameraMode: 'follow' });
  function setCameraMode(cameraMode: CameraMode): void {
    setFocus({ dogId: dog.id, cameraMode });
  }

  return (
    <View onLayout={handleLayout} style={[styles.area, { height }]} testID="incident-map">
      <UserMapView
        initialCamera={WORLD_CAMERA}
        onGestureStart={() => setCameraMode('manual')}
        polygons={fences}
        ref={mapRef}
      >
        <DogTrail dogId={dog.id} />
        {incident && <TriggerPin incident={incident} />}
        <PhoneDot />
        <DogPins selectedDogId={dog.id} />
      </UserMapView>
      {size && (
        <CameraController
          fences={fences}
          focus={focus}
          mapRef={mapRef}
          selectedDogId={dog.id}
          viewport={{ size, padding: NO_PADDING }}
        />
      )}
      <View style={styles.buttons}>
        <CameraButtons cameraMode={focus.cameraMode} dog={dog} onChange={setCameraMode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the three buttons to end above the map's attribution.
  area: { minHeight: 168, overflow: 'hidden' },
  buttons: {
    gap: spacing.xs,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.sm,
    top: 6,
  },
});
