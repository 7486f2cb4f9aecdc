import type { FenceSync } from '@roamwell/contracts/fences';
import { buildFenceSync } from '@roamwell/domain/sync';

import type { Actor, ServiceContext } from '../../core/context';
import { listHouseholdCollars } from '../../repositories/collarConfigs';
import { listChangedFenceVersions } from '../../repositories/fenceChanges';
import { requireHouseholdAccess } from '../access';

export async function listFenceSyncs(
  context: ServiceContext,
  actor: Actor,
  requestedHouseholdId?: string,
): Promise<{ items: FenceSync[] }> {
  const access = await requireHouseholdAccess(context, actor, requestedHouseholdId, 'member');
  const fences = await listChangedFenceVersions(context.db, access.householdId, 0);
  const collars = await listHouseholdCollars(context.db, access.householdId);
  return { items: fences.map((fence) => buildFenceSync(fence, collars)) };
}
