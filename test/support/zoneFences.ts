import type { Polygon } from '@roamwell/contracts/fences';
import { preparePolygon } from '@roamwell/domain/geometry';
import type { ZoneFence } from '@roamwell/domain/zones';

import { createRectangle } from './coordinates';

/** The id is the name. A fence with a `parentId` is Restricted. */
export function createZoneFence(
  name: string,
  polygon: Polygon,
  parentId: string | null = null,
): ZoneFence & { name: string; polygon: Polygon } {
  const type = parentId ? 'restricted' : 'safe';
  return {
    id: name,
    name,
    type,
    parentId,
    enabled: true,
    polygon,
    prepared: preparePolygon(polygon),
  };
}

export const YARD = createZoneFence('Yard', createRectangle(0, 0, 100, 100));
export const POND = createZoneFence('Pond', createRectangle(10, 30, 40, 70), YARD.id);
