import type { ReactElement } from 'react';

import { MapView } from '@/src/components/map/MapView';
import type { MapViewProps } from '@/src/components/map/MapView.types';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { useMapViewStore } from '../stores/useMapViewStore';

/** A `MapView` with the user's layer and units. */
export function UserMapView(props: Omit<MapViewProps, 'layer' | 'units'>): ReactElement {
  const { units } = useAccount().user;
  const layer = useMapViewStore((state) => state.layer);
  return <MapView {...props} layer={layer} units={units} />;
}
