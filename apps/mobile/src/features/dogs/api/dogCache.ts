import { type Dog, dogEndpoints } from '@roamwell/contracts/dogs';
import type { DogStatus } from '@roamwell/contracts/tracking';
import type { UseQueryOptions } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

function getDogsKey(householdId: string): string[] {
  return ['dogs', householdId];
}

/** A slow response must not replace a status that arrived over MQTT meanwhile. */
function mergeStatus(dog: Dog, status: DogStatus | undefined): Dog {
  if (!status || status.revision <= dog.status.revision) return dog;
  const { collarSync } = dog;
  const isNewPause = status.pause !== null && status.pause.until !== dog.status.pause?.until;
  if (!isNewPause || !collarSync) return { ...dog, status };
  // `collarSync` predates this pause, so the pause is unconfirmed until the next fetch.
  const pendingChanges = [...new Set([...collarSync.pendingChanges, 'pause' as const])];
  return { ...dog, status, collarSync: { ...collarSync, pendingChanges } };
}

function getCachedStatuses(householdId: string): Map<string, DogStatus> {
  const dogs = queryClient.getQueryData<Dog[]>(getDogsKey(householdId));
  return new Map(dogs?.map(({ id, status }) => [id, status]));
}

async function fetchDogs(householdId: string): Promise<Dog[]> {
  const initialStatuses = getCachedStatuses(householdId);
  const { items } = await callApi(dogEndpoints.listDogs, { query: { householdId } });
  const statuses = getCachedStatuses(householdId);
  return items.map((dog) => {
    const status = statuses.get(dog.id);
    // A status from before the request never wins, since a database restore lowers revisions.
    const predatesRequest = status?.revision === initialStatuses.get(dog.id)?.revision;
    return predatesRequest ? dog : mergeStatus(dog, status);
  });
}

export function getDogsQueryOptions(
  householdId: string,
): Pick<UseQueryOptions<Dog[]>, 'queryKey' | 'queryFn' | 'persister' | 'meta'> {
  return {
    queryKey: getDogsKey(householdId),
    queryFn: () => fetchDogs(householdId),
    persister: offlinePersister,
    meta: { isPolled: true },
  };
}

export function cacheDogStatus(dogId: string, status: DogStatus): void {
  queryClient.setQueriesData<Dog[]>({ queryKey: ['dogs'] }, (dogs) =>
    dogs?.some(({ id }) => id === dogId)
      ? dogs.map((dog) => (dog.id === dogId ? mergeStatus(dog, status) : dog))
      : undefined,
  );
}

/** Adds or replaces a dog that a mutation returned. */
export function cacheDog(dog: Dog): void {
  queryClient.setQueryData<Dog[]>(getDogsKey(dog.householdId), (dogs = []) =>
    dogs.some(({ id }) => id === dog.id)
      ? dogs.map((cachedDog) =>
          cachedDog.id === dog.id ? mergeStatus(dog, cachedDog.status) : cachedDog,
        )
      : [...dogs, dog],
  );
}

export function removeCachedDog(dog: Dog): void {
  queryClient.setQueryData<Dog[]>(getDogsKey(dog.householdId), (dogs) =>
    dogs?.filter(({ id }) => id !== dog.id),
  );
}
