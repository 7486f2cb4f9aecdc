import type { Vertex } from '@roamwell/contracts/fences';
import { computeBounds } from '@roamwell/domain/geometry';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { fitCamera, type MapPadding } from '@/src/components/map/camera';
import type { MapViewProps } from '@/src/components/map/MapView.types';
import { useFencePolygons } from '@/src/features/fences/hooks/useFencePolygons';
import { UserMapView } from '@/src/features/live-map/components/UserMapView';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';

type Props = Pick<MapViewProps, 'areGesturesEnabled' | 'children' | 'circles'> & {
  /** Must not be empty. */
  vertices: Vertex[];
  margin: MapPadding;
  /** Without it, the map takes the room that its siblings leave. */
  height?: number;
};

/** A map with the household's fences that opens with `vertices` in view. */
export function FittedMap({ vertices, margin, height, ...props }: Props): ReactElement {
  const fences = useFencePolygons();
  const [size, handleLayout] = useLayoutSize();
  const bounds = useMemo(() => computeBounds(vertices), [vertices]);
  return (
    <View onLayout={handleLayout} style={height ? { height } : { flex: 1 }} testID="fitted-map">
      {size && (
        <UserMapView {...props} initialCamera={fitCamera(bounds, size, margin)} polygons={fences} />
      )}
    </View>
  );
}
