import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { MapShapes } from '@/src/components/map/MapShapes';

import { applyChange, type DraftStore } from '../../stores/draftStore';
import { isDensePolygon } from '../../utils/handles';

type Props = { draft: DraftStore; color: string };

/** A `MapView` child. A dense polygon is redrawn when a drag ends, not on each of its frames. */
export function DraftShape({ draft, color }: Props): ReactElement | null {
  const polygon = useStore(draft, (state) => state.polygon);
  const drag = useStore(draft, (state) => (isDensePolygon(state.polygon) ? null : state.drag));
  const shapes = useMemo(() => {
    const vertices = drag ? applyChange(polygon, drag) : polygon;
    return [{ id: 'draft', vertices, color, strokeWidth: 3, fillOpacity: 0.22 }];
  }, [polygon, drag, color]);
  if (polygon.length < 2) return null;
  return polygon.length === 2 ? <MapShapes polylines={shapes} /> : <MapShapes polygons={shapes} />;
}
