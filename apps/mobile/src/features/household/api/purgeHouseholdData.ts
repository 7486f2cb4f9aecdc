import type { Dog } from '@roamwell/contracts/dogs';
import type { Query } from '@tanstack/react-query';

import { localNotifications } from '@/src/features/alerts/services/localNotifications';
import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { clearPhotoCache } from '@/src/features/dogs/api/photoCache';
import { fenceOutbox } from '@/src/features/fences/outbox/fenceOutbox';
import { deviceStorage } from '@/src/services/deviceStorage';
import { queryClient } from '@/src/services/queryClient';

/** A persister's storage key is its prefix followed by the query key, a JSON array. */
const PERSISTED_QUERY_KEY_PATTERN = /-\[.*\]$/;

/**
 * Removes a household from this device. Queries are matched by the ids in their key or data, so
 * every feature is covered and the user's other households stay available offline.
 */
export async function purgeHouseholdData(householdId: string): Promise<void> {
  const dogs = queryClient.getQueryData<Dog[]>(getDogsQueryOptions(householdId).queryKey) ?? [];
  const ids = [householdId, ...dogs.map(({ id }) => id)];
  const containsId = (text: string): boolean => ids.some((id) => text.includes(id));
  // Resetting the account would unmount every signed-in screen, and it is already current.
  const isHouseholdQuery = ({ queryKey, queryHash, state }: Query): boolean =>
    queryKey[0] !== 'account' && containsId(queryHash + JSON.stringify(state.data));

  clearPhotoCache();
  queryClient.removeQueries({ predicate: isHouseholdQuery, type: 'inactive' });
  await Promise.all([
    // Storage operations run in call order, so a reset query cannot restore its stored copy.
    deviceStorage.removeMatchingItems(
      (key, value) => PERSISTED_QUERY_KEY_PATTERN.test(key) && containsId(key + value),
    ),
    queryClient.resetQueries({ predicate: isHouseholdQuery }),
    fenceOutbox.updateEdits((edits) => edits.filter((edit) => edit.householdId !== householdId)),
    localNotifications.dismissAllAlerts(),
  ]);
}
