import type { Position } from '@roamwell/domain/geometry';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DogPins } from '@/src/features/live-map/components/DogPins';
import { LayerButton } from '@/src/features/live-map/components/LayerButton';
import { PhoneDot } from '@/src/features/live-map/components/PhoneDot';
import { UserMapView } from '@/src/features/live-map/components/UserMapView';
import { spacing } from '@/src/theme';

import type { FenceCamera } from '../hooks/useFenceCamera';
import { useFencePolygons } from '../hooks/useFencePolygons';

type Props = PropsWithChildren<{
  camera: FenceCamera;
  /** The fence that `draftShape` stands in for. */
  excludedFenceId?: string;
  draftShape?: ReactNode;
  buttons?: ReactNode;
  onPress?: (position: Position) => void;
}>;

/** The household's fences and dogs on a map. `children` are drawn above it. */
export function FenceMap({
  camera: { mapRef, initialCamera, viewportStore, resizeViewport },
  excludedFenceId,
  draftShape,
  buttons,
  onPress,
  children,
}: Props): ReactElement {
  const polygons = useFencePolygons(excludedFenceId);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        resizeViewport({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
      testID="fence-map"
    >
      {initialCamera && (
        <>
          <UserMapView
            initialCamera={initialCamera}
            onCameraChange={(camera) => viewportStore.setState({ camera })}
            onPress={onPress}
            polygons={polygons}
            ref={mapRef}
          >
            {draftShape}
            <PhoneDot />
            <DogPins />
          </UserMapView>
          {children}
          <View style={styles.buttons}>
            <LayerButton />
            {buttons}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    bottom: spacing.xl,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  frame: { flex: 1, overflow: 'hidden' },
});
