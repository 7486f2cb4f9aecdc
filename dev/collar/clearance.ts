import type { Position } from '@roamwell/domain/geometry';
import { classifyPosition, type ZoneFence } from '@roamwell/domain/zones';

/**
 * Signed distance to the nearest boundary: positive on the permitted side, negative past it, and
 * infinite when there is no Safe fence.
 */
export function computeClearanceM(fences: ZoneFence[], position: Position): number {
  const { zoneState, hasSafeFence, boundaryDistanceM } = classifyPosition(fences, position);
  if (!hasSafeFence) return Infinity;
  return zoneState === 'inside' ? boundaryDistanceM : -boundaryDistanceM;
}
