import type { Position } from '@roamwell/domain/geometry';

import type { MapCircle } from '@/src/components/map/MapView.types';

export function createAccuracyCircle(
  center: Position & { accuracyM: number },
  color: string,
): MapCircle {
  const style = { color, strokeWidth: 1, strokeOpacity: 0.5, fillOpacity: 0.16 };
  return { ...style, id: 'accuracy', center, radiusM: center.accuracyM };
}
