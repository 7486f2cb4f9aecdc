import type { Dog } from '@roamwell/contracts/dogs';
import type { Fence } from '@roamwell/contracts/fences';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { type MapCamera, NO_PADDING, WORLD_CAMERA } from '@/src/components/map/camera';
import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { getFencesQueryOptions } from '@/src/features/fences/api/fenceCache';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useAppServices } from '@/src/services/appServices';
import { queryClient } from '@/src/services/queryClient';
import { MAX_COLUMN_WIDTH } from '@/src/theme';

import { framePositions, type Viewport } from '../utils/framing';

const ESTIMATED_HEADER_AND_TAB_BAR_HEIGHT = 116;
const ESTIMATED_SEARCH_ROW_HEIGHT = 56;
/** The share of the map below the top of the resting sheet, at most. */
const ESTIMATED_COVERED_FRACTION = 0.5;

function estimateViewport(): Viewport {
  const window = Dimensions.get('window');
  const height = window.height - ESTIMATED_HEADER_AND_TAB_BAR_HEIGHT;
  return {
    size: { width: Math.min(window.width, MAX_COLUMN_WIDTH), height },
    padding: {
      ...NO_PADDING,
      top: ESTIMATED_SEARCH_ROW_HEIGHT,
      bottom: height * ESTIMATED_COVERED_FRACTION,
    },
  };
}

function frameCachedDogs(householdId: string): MapCamera | undefined {
  const dogs = queryClient.getQueryData<Dog[]>(getDogsQueryOptions(householdId).queryKey) ?? [];
  const fences = queryClient.getQueryData<Fence[]>(getFencesQueryOptions(householdId).queryKey);
  return framePositions(
    dogs.flatMap(({ collarId, status: { lastFix } }) => (collarId && lastFix ? lastFix : [])),
    fences?.map(({ polygon }) => polygon) ?? [],
    estimateViewport(),
  );
}

/**
 * The camera of the Map's first frame, which has the cached pins in view. `CameraController` takes
 * over only once the sheet is rendered and measured.
 */
export function useInitialCamera(): MapCamera {
  const { initialMapCamera = WORLD_CAMERA } = useAppServices();
  const householdId = useHousehold().id;
  const [camera] = useState(() => frameCachedDogs(householdId) ?? initialMapCamera);
  return camera;
}
