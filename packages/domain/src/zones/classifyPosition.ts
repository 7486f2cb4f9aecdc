import type { FenceType } from '@roamwell/contracts/fences';
import type { ZoneState } from '@roamwell/contracts/tracking';

import type { Position } from '../geometry/geodesy';
import { containsPosition, type PreparedPolygon } from '../geometry/preparedPolygon';
import { findNearestOutline } from '../geometry/unionOutline';

export type ZoneFence = {
  id: string;
  name?: string;
  type: FenceType;
  parentId: string | null;
  enabled: boolean;
  prepared: PreparedPolygon;
};

export type ZoneClassification = {
  zoneState: Exclude<ZoneState, 'unknown'>;
  /** The fence that contains the position or, when Outside, the nearest Safe fence. */
  fence: ZoneFence | null;
  hasSafeFence: boolean;
  /** The distance to the nearest point where `zoneState` changes; Infinity without a Safe fence. */
  boundaryDistanceM: number;
};

/** A Restricted fence is inactive while its parent is disabled. */
export function getActiveFences<Fence extends Pick<ZoneFence, 'id' | 'parentId' | 'enabled'>>(
  fences: readonly Fence[],
): Fence[] {
  const enabledFences = fences.filter(({ enabled }) => enabled);
  if (enabledFences.length === fences.length) return enabledFences;
  const enabledIds = new Set(enabledFences.map(({ id }) => id));
  return enabledFences.filter(({ parentId }) => parentId === null || enabledIds.has(parentId));
}

function getPolygons(fences: ZoneFence[]): PreparedPolygon[] {
  return fences.map(({ prepared }) => prepared);
}

/** Active Safe fences form a union, and an active Restricted fence wins over them. */
export function classifyPosition(
  fences: readonly ZoneFence[],
  position: Position,
): ZoneClassification {
  const activeFences = getActiveFences(fences);
  const safeFences = activeFences.filter(({ type }) => type === 'safe');
  if (safeFences.length === 0)
    return { zoneState: 'outside', fence: null, hasSafeFence: false, boundaryDistanceM: Infinity };

  const restrictedFences = activeFences.filter(({ type }) => type === 'restricted');
  const restrictedFence = restrictedFences.find(({ prepared }) =>
    containsPosition(prepared, position),
  );
  if (restrictedFence) {
    const { distanceM } = findNearestOutline(getPolygons(restrictedFences), position, true);
    return {
      zoneState: 'restricted',
      fence: restrictedFence,
      hasSafeFence: true,
      boundaryDistanceM: distanceM,
    };
  }

  const safeFence = safeFences.find(({ prepared }) => containsPosition(prepared, position));
  const { polygonIndex, distanceM } = findNearestOutline(
    getPolygons(safeFences),
    position,
    safeFence !== undefined,
  );
  if (!safeFence)
    return {
      zoneState: 'outside',
      fence: safeFences[polygonIndex],
      hasSafeFence: true,
      boundaryDistanceM: distanceM,
    };

  const nearestRestricted = findNearestOutline(getPolygons(restrictedFences), position, false);
  return {
    zoneState: 'inside',
    fence: safeFence,
    hasSafeFence: true,
    boundaryDistanceM: Math.min(distanceM, nearestRestricted.distanceM),
  };
}
