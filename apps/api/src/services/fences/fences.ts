import { randomUUID } from 'node:crypto';

import type {
  Fence,
  FenceContent,
  FenceCreation,
  FenceQuery,
  FenceUpdate,
  Polygon,
} from '@roamwell/contracts/fences';
import { isSameFenceContent } from '@roamwell/domain/fences';
import { buildFenceSync, hasUnconfirmedFences } from '@roamwell/domain/sync';

import type { Actor, ServiceContext } from '../../core/context';
import { NotFoundError, RequestError } from '../../core/errors';
import { buildJsonArray, buildJsonObject, SerializedJson } from '../../core/serializedJson';
import { announceChange, runTransaction, type Transaction } from '../../core/transaction';
import { listHouseholdCollars, type PairedCollarRow } from '../../repositories/collarConfigs';
import { lockHousehold } from '../../repositories/configVersions';
import {
  deleteFenceWithChildren,
  type FenceRow,
  findFenceHouseholdId,
  isFenceDeleted,
  listFenceRows,
  listParentAndChildren,
  upsertFence,
} from '../../repositories/fences';
import { requireHouseholdAccess } from '../access';
import { advanceConfigVersion, syncFences } from '../sync/configChanges';
import { announceFenceSync } from '../sync/configDelivery';
import { reevaluateHousehold } from '../tracking/dogStates';
import { runFenceValidation } from './validation';

/** The transaction is idle during validation, which must end before the database timeout does. */
const VALIDATION_TIMEOUT_FRACTION = 0.9;

type FenceDraft = FenceContent & { id: string; householdId: string };

function buildFence(row: FenceRow, collars: PairedCollarRow[]): SerializedJson<Fence> {
  const { configVersion, createdAt, updatedAt, polygonJson, ...fields } = row;
  return buildJsonObject({
    ...fields,
    ...buildFenceSync(row, collars),
    polygon: new SerializedJson(polygonJson),
    updatedAt: updatedAt.toISOString(),
  });
}

async function addSyncState({ db }: Transaction, row: FenceRow): Promise<SerializedJson<Fence>> {
  return buildFence(row, await listHouseholdCollars(db, row.householdId));
}

/** Returns the fence's household id. */
async function requireFenceOwner(
  context: ServiceContext,
  actor: Actor,
  fenceId: string,
): Promise<string> {
  const householdId = await findFenceHouseholdId(context.db, fenceId);
  if (!householdId) throw new NotFoundError('fence');
  await requireHouseholdAccess(context, actor, householdId, 'owner', 'fence');
  return householdId;
}

/** Returns the area in acres. The household lock keeps the parent and children from changing. */
async function checkGeometry({ db, settings }: Transaction, draft: FenceDraft): Promise<number> {
  const result = await runFenceValidation(
    draft,
    await listParentAndChildren(db, draft),
    settings.databaseTimeoutMs * VALIDATION_TIMEOUT_FRACTION,
  );
  if (result.isValid) return result.areaAcres;
  throw new RequestError(422, result.code, result.message, { vertexIndexes: result.vertexIndexes });
}

async function propagateFenceChange(
  transaction: Transaction,
  householdId: string,
  configVersion: number,
): Promise<void> {
  await syncFences(transaction, householdId, configVersion);
  announceChange(transaction, householdId, 'fences');
  await reevaluateHousehold(transaction, householdId);
}

async function saveFence(
  transaction: Transaction,
  draft: FenceDraft,
  stored?: FenceRow & FenceContent,
): Promise<SerializedJson<Fence>> {
  const { polygon, ...fields } = draft;
  const hasSameGeometry =
    stored && isSameFenceContent(draft, { ...stored, name: draft.name, enabled: draft.enabled });
  const areaAcres = hasSameGeometry ? stored.areaAcres : await checkGeometry(transaction, draft);
  const row: FenceRow = {
    ...fields,
    polygonJson: JSON.stringify(polygon),
    areaAcres,
    version: (stored?.version ?? 0) + 1,
    configVersion: await advanceConfigVersion(transaction, draft.householdId),
    createdAt: stored?.createdAt ?? transaction.now,
    updatedAt: transaction.now,
  };
  if (!(await upsertFence(transaction.db, row))) throw new NotFoundError('fence');
  await propagateFenceChange(transaction, row.householdId, row.configVersion);
  return addSyncState(transaction, row);
}

export async function listFences(
  context: ServiceContext,
  actor: Actor,
  { householdId, ids }: FenceQuery,
): Promise<SerializedJson<{ items: Fence[] }>> {
  const access = await requireHouseholdAccess(context, actor, householdId, 'member');
  const rows = await listFenceRows(context.db, access.householdId, ids);
  const collars = await listHouseholdCollars(context.db, access.householdId);
  return buildJsonObject({ items: buildJsonArray(rows.map((row) => buildFence(row, collars))) });
}

export function createFence(
  context: ServiceContext,
  actor: Actor,
  { id = randomUUID(), householdId, ...content }: FenceCreation,
): Promise<SerializedJson<Fence>> {
  return runTransaction(context, async (transaction) => {
    const access = await requireHouseholdAccess(transaction, actor, householdId, 'owner');
    await lockHousehold(transaction.db, access.householdId);
    const [stored] = await listFenceRows(transaction.db, access.householdId, [id]);
    if (stored) return addSyncState(transaction, stored);
    if (await isFenceDeleted(transaction.db, id)) {
      throw new RequestError(409, 'fenceDeleted', 'This fence has been deleted');
    }
    return saveFence(transaction, { ...content, id, householdId: access.householdId });
  });
}

export function updateFence(
  context: ServiceContext,
  actor: Actor,
  fenceId: string,
  { version, ...content }: FenceUpdate,
): Promise<SerializedJson<Fence>> {
  return runTransaction(context, async (transaction) => {
    const householdId = await requireFenceOwner(transaction, actor, fenceId);
    await lockHousehold(transaction.db, householdId);
    const [row] = await listFenceRows(transaction.db, householdId, [fenceId]);
    if (!row) throw new NotFoundError('fence');
    const stored = { ...row, polygon: JSON.parse(row.polygonJson) as Polygon };
    if (isSameFenceContent(stored, content)) return addSyncState(transaction, row);
    if (version !== stored.version) {
      const message = 'This fence was changed on another device while you were editing it';
      throw new RequestError(409, 'versionConflict', message);
    }
    return saveFence(transaction, { ...content, id: fenceId, householdId }, stored);
  });
}

export function deleteFence(context: ServiceContext, actor: Actor, fenceId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const householdId = await requireFenceOwner(transaction, actor, fenceId);
    const configVersion = await advanceConfigVersion(transaction, householdId);
    const isDeleted = await deleteFenceWithChildren(transaction.db, fenceId, configVersion);
    if (!isDeleted) throw new NotFoundError('fence');
    await propagateFenceChange(transaction, householdId, configVersion);
  });
}

/** Offers the fences again, as a new version, to every collar that does not hold them. */
export function retrySync(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { householdId } = await requireHouseholdAccess(
      transaction,
      actor,
      requestedHouseholdId,
      'owner',
    );
    const configVersion = await advanceConfigVersion(transaction, householdId);
    await syncFences(transaction, householdId, configVersion, hasUnconfirmedFences);
    await announceFenceSync(transaction, householdId);
  });
}
