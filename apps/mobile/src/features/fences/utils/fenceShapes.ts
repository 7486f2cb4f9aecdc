import type { FenceContent, Polygon } from '@roamwell/contracts/fences';

import type { MapPolygon } from '@/src/components/map/MapView.types';
import { lightColors } from '@/src/theme';

import type { LocalFence } from './mergeFences';

/** Only a fence that every collar enforces has a solid outline and a fill. */
const SHAPE_STYLES = {
  confirmed: { strokeWidth: 3, strokeOpacity: 1, fillOpacity: 0.16 },
  unconfirmed: { strokeWidth: 2, strokeOpacity: 0.6, fillOpacity: 0 },
};

/** The map redraws a shape that changes identity, which is slow for a large fence. */
const shapesByPolygon = new WeakMap<Polygon, MapPolygon>();

function getShape(
  id: string,
  { type, polygon }: FenceContent,
  isActive: boolean,
  isSynced: boolean,
): MapPolygon {
  const color = lightColors.tones[isActive ? type : 'neutral'].foreground;
  const style = SHAPE_STYLES[isActive && isSynced ? 'confirmed' : 'unconfirmed'];
  let shape = shapesByPolygon.get(polygon);
  if (shape?.id !== id || shape.color !== color || shape.fillOpacity !== style.fillOpacity) {
    shape = { ...style, id, color, vertices: polygon };
    shapesByPolygon.set(polygon, shape);
  }
  return shape;
}

/** Draws each stored fence, which is what the collars hold, and any queued draft beside it. */
export function buildFenceShapes(fences: LocalFence[], excludedFenceId?: string): MapPolygon[] {
  const disabledIds = new Set<string | null>(
    fences.filter(({ storedFence }) => storedFence?.enabled === false).map(({ id }) => id),
  );
  const isActive = ({ enabled, parentId }: FenceContent): boolean =>
    enabled && !disabledIds.has(parentId);

  return fences.flatMap(({ id, storedFence, edit }) => {
    if (id === excludedFenceId) return [];
    const shapes: MapPolygon[] = [];
    if (storedFence) {
      const isSynced = storedFence.syncState === 'synced';
      shapes.push(getShape(id, storedFence, isActive(storedFence), isSynced));
    }
    const draft = edit?.failure ? undefined : edit?.draft?.content;
    if (draft && draft.polygon !== storedFence?.polygon)
      shapes.push(getShape(`${id}:draft`, draft, isActive(draft), false));
    return shapes;
  });
}
