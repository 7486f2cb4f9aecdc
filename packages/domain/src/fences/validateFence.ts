import type { FenceType, Vertex } from '@roamwell/contracts/fences';

import { computeAreaAcres } from '../geometry/area';
import { findUncontainedVertices } from '../geometry/containment';
import { createRing, type Ring } from '../geometry/ring';
import { findSelfIntersection } from '../geometry/selfIntersection';

export const MIN_FENCE_ACRES = 0.5;
export const MAX_FENCE_ACRES = 100_000;
const MIN_VERTEX_COUNT = 3;

type CandidateFence = {
  id?: string;
  type: FenceType;
  parentId: string | null;
  polygon: readonly Vertex[];
};
type OtherFence = CandidateFence & { id: string; name: string };

type FenceViolation = {
  isValid: false;
  code:
    | 'tooFewVertices'
    | 'selfIntersection'
    | 'invalidParent'
    | 'outsideParent'
    | 'strandedChild'
    | 'invalidSize';
  /** Text for the app's user. */
  message: string;
  /** Indexes into the validated polygon; empty when no vertex is at fault. */
  vertexIndexes: number[];
};
export type FenceValidation = { isValid: true; areaAcres: number } | FenceViolation;

function createViolation(
  code: FenceViolation['code'],
  message: string,
  vertexIndexes: number[] = [],
): FenceViolation {
  return { isValid: false, code, message, vertexIndexes };
}

function checkShape(ring: Ring): FenceViolation | null {
  if (ring.vertexCount < MIN_VERTEX_COUNT)
    return createViolation('tooFewVertices', `A fence needs at least ${MIN_VERTEX_COUNT} corners`);
  const vertexIndexes = findSelfIntersection(ring);
  if (vertexIndexes.length === 0) return null;
  return createViolation(
    'selfIntersection',
    'The fence crosses itself. Move the highlighted corners.',
    vertexIndexes,
  );
}

function checkParent(
  fence: CandidateFence,
  ring: Ring,
  otherFences: readonly OtherFence[],
): FenceViolation | null {
  if (fence.type === 'safe')
    return fence.parentId
      ? createViolation('invalidParent', 'Only a Restricted fence can belong to another fence')
      : null;

  const parent = otherFences.find(({ id }) => id === fence.parentId && id !== fence.id);
  if (parent?.type !== 'safe')
    return createViolation('invalidParent', 'Choose the Safe fence that this one is inside');
  const vertexIndexes = findUncontainedVertices(createRing(parent.polygon, ring.xs[0]), ring);
  if (vertexIndexes.length === 0) return null;
  return createViolation(
    'outsideParent',
    `This fence must be fully inside “${parent.name}”. Move the highlighted corners.`,
    vertexIndexes,
  );
}

function checkChildren(
  fence: CandidateFence,
  ring: Ring,
  otherFences: readonly OtherFence[],
): FenceViolation | null {
  for (const child of otherFences) {
    if (fence.id === undefined || child.parentId !== fence.id) continue;
    if (fence.type !== 'safe')
      return createViolation(
        'strandedChild',
        `This fence must stay Safe while “${child.name}” is inside it`,
      );
    if (findUncontainedVertices(ring, createRing(child.polygon, ring.xs[0])).length > 0)
      return createViolation(
        'strandedChild',
        `“${child.name}” would no longer be inside this fence. Move or delete it first.`,
      );
  }
  return null;
}

function checkSize(polygon: readonly Vertex[]): FenceValidation {
  const areaAcres = computeAreaAcres(polygon);
  return areaAcres >= MIN_FENCE_ACRES && areaAcres <= MAX_FENCE_ACRES
    ? { isValid: true, areaAcres }
    : createViolation('invalidSize', 'Fence must be 0.5–100,000 acres');
}

/**
 * Reports the first violation in the order vertex count, self-intersection, containment, size.
 * Only the fence's parent and children are read from `otherFences`, which must be valid.
 */
export function validateFence(
  fence: CandidateFence,
  otherFences: readonly OtherFence[],
): FenceValidation {
  const ring = createRing(fence.polygon);
  return (
    checkShape(ring) ??
    checkParent(fence, ring, otherFences) ??
    checkChildren(fence, ring, otherFences) ??
    checkSize(fence.polygon)
  );
}
