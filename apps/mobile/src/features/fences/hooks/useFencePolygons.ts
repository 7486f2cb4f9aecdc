import { useMemo } from 'react';

import type { MapPolygon } from '@/src/components/map/MapView.types';

import { buildFenceShapes } from '../utils/fenceShapes';
import { useFences } from './useFences';

/** The selected household's fences, for the `polygons` of a `MapView`. */
export function useFencePolygons(excludedFenceId?: string): MapPolygon[] {
  const { data: fences } = useFences();
  return useMemo(() => buildFenceShapes(fences ?? [], excludedFenceId), [fences, excludedFenceId]);
}
