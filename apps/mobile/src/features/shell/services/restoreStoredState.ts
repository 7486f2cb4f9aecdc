import type { Account } from '@roamwell/contracts/accounts';

import { OPEN_INCIDENTS_KEY } from '@/src/features/danger/hooks/useIncidents';
import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { useSelectedDogStore } from '@/src/features/dogs/stores/useSelectedDog';
import { getFencesQueryOptions } from '@/src/features/fences/api/fenceCache';
import { ACCOUNT_KEY } from '@/src/features/household/api/accountCache';
import { useHouseholdStore } from '@/src/features/household/stores/useHouseholdStore';
import { restoreLayer } from '@/src/features/live-map/stores/useMapViewStore';
import { restoreQuery } from '@/src/services/queryPersistence';
import { restoreClockOffset } from '@/src/services/serverClock';
import { useSessionStore } from '@/src/services/session';

async function restoreMapQueries(): Promise<void> {
  const account = await restoreQuery<Account>(ACCOUNT_KEY);
  if (!account) return;
  const householdKeys = account.households.flatMap(({ id }) => [
    getDogsQueryOptions(id).queryKey,
    getFencesQueryOptions(id).queryKey,
  ]);
  await Promise.all([OPEN_INCIDENTS_KEY, ...householdKeys].map(restoreQuery));
}

/**
 * Restores the session, the user's selections, and the data of the Map and the Danger banner, so
 * that the first render is complete. An unreadable value keeps its default.
 */
export async function restoreStoredState(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  if (!useSessionStore.getState().credentials) return;
  await Promise.allSettled([
    useHouseholdStore.persist.rehydrate(),
    useSelectedDogStore.persist.rehydrate(),
    restoreClockOffset(),
    restoreLayer(),
    restoreMapQueries(),
  ]);
}
