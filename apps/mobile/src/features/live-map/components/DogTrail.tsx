import { splitTrack } from '@roamwell/domain/history';
import { type ReactElement, useMemo } from 'react';

import { MapShapes } from '@/src/components/map/MapShapes';
import { useServerNow } from '@/src/hooks/useServerNow';
import { lightColors } from '@/src/theme';

import { useTrailPoints } from '../hooks/useTrailPoints';
import { TRAIL_DURATION_MS } from '../utils/trail';

const EXPIRY_INTERVAL_MS = 10_000;

type Props = { dogId: string };

/** A `MapView` child. */
export function DogTrail({ dogId }: Props): ReactElement {
  const points = useTrailPoints(dogId);
  const startMs = useServerNow(EXPIRY_INTERVAL_MS) - TRAIL_DURATION_MS;
  const polylines = useMemo(
    () =>
      splitTrack(points, startMs).map((vertices, index) => ({
        id: String(index),
        vertices,
        color: lightColors.accent,
        strokeWidth: 3,
      })),
    [points, startMs],
  );
  return <MapShapes polylines={polylines} />;
}
