import { randomUUID } from 'node:crypto';

import { RequestError } from '@roamwell/api/core/errors';
import { type Fence, type FenceContent, fenceEndpoints } from '@roamwell/contracts/fences';
import { isSameFenceContent, validateFence } from '@roamwell/domain/fences';

import type { Router } from './router';
import { requireHouseholdId, requireRecord, type Tables } from './tables';

export function addFenceHandlers({ setHandler }: Router, tables: Tables): void {
  function listFences(householdId: string): Fence[] {
    return tables.fences.filter((fence) => fence.householdId === householdId);
  }

  function buildFence(draft: FenceContent & Pick<Fence, 'id' | 'householdId' | 'version'>): Fence {
    const result = validateFence(draft, listFences(draft.householdId));
    if (!result.isValid)
      throw new RequestError(422, result.code, result.message, {
        vertexIndexes: result.vertexIndexes,
      });
    const collars = tables.dogs.flatMap(({ id, householdId, collarId }) =>
      collarId && householdId === draft.householdId
        ? { collarId, dogId: id, state: 'pending' as const, failureReason: null }
        : [],
    );
    return {
      ...draft,
      areaAcres: result.areaAcres,
      syncState: 'pending',
      collars,
      updatedAt: tables.clock.getNow().toISOString(),
    };
  }

  setHandler(fenceEndpoints.listFences, ({ userId, query }) => ({
    items: listFences(requireHouseholdId(tables, userId, query.householdId, 'member')).filter(
      ({ id }) => query.ids?.includes(id) ?? true,
    ),
  }));
  setHandler(fenceEndpoints.listFenceSyncs, ({ userId, query }) => ({
    items: listFences(requireHouseholdId(tables, userId, query.householdId, 'member')).map(
      ({ id, version, syncState, collars }) => ({ id, version, syncState, collars }),
    ),
  }));
  setHandler(fenceEndpoints.createFence, ({ userId, body: { id = randomUUID(), ...body } }) => {
    const householdId = requireHouseholdId(tables, userId, body.householdId, 'owner');
    if (!tables.fences.some((fence) => fence.id === id))
      tables.fences.push(buildFence({ ...body, id, householdId, version: 1 }));
    return requireRecord(tables, 'fences', userId, id, 'owner');
  });
  setHandler(fenceEndpoints.updateFence, ({ userId, params, body }) => {
    const fence = requireRecord(tables, 'fences', userId, params.id, 'owner');
    if (isSameFenceContent(fence, body)) return fence;
    if (body.version !== fence.version)
      throw new RequestError(409, 'versionConflict', 'This fence was changed on another device');
    return Object.assign(fence, buildFence({ ...fence, ...body, version: fence.version + 1 }));
  });
  setHandler(fenceEndpoints.deleteFence, ({ userId, params }) => {
    requireRecord(tables, 'fences', userId, params.id, 'owner');
    tables.fences = tables.fences.filter(
      ({ id, parentId }) => id !== params.id && parentId !== params.id,
    );
  });
}
