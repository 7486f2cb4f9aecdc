import type { Dog } from '@roamwell/contracts/dogs';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';

import { getDogsQueryOptions } from '../api/dogCache';

/** A dog without its live status, so that a fix does not re-render whoever holds the list. */
export type DogRecord = Omit<Dog, 'status'>;

function omitStatuses(dogs: Dog[]): DogRecord[] {
  return dogs.map(({ status, ...record }) => record);
}

/** The selected household's dogs. */
export function useDogs(): UseQueryResult<DogRecord[]> {
  return useQuery({ ...getDogsQueryOptions(useHousehold().id), select: omitStatuses });
}

function concatenateResults<Item>(results: { data?: Item[] }[]): Item[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Selects from the dogs of all of the user's households; re-renders when the selection changes. */
export function useDogSelection<Item>(select: (dogs: Dog[]) => Item[]): Item[] {
  return useQueries({
    queries: useAccount().households.map(({ id }) => ({ ...getDogsQueryOptions(id), select })),
    combine: concatenateResults<Item>,
  });
}

/** One dog with its live status. It re-renders on each of that dog's fixes. */
export function useDog(dogId: string | undefined): Dog | undefined {
  return useDogSelection((dogs) => dogs.filter(({ id }) => id === dogId)).at(0);
}
