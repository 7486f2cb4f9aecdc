import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { getFencesQueryOptions } from '../api/fenceCache';
import { type LocalFence, mergeFences } from '../utils/mergeFences';
import { useOutbox } from './useOutbox';

type FencesResult = {
  data: LocalFence[] | undefined;
  error: unknown;
  /** No fences are stored and a request has failed. Unlike `error`, it stays set during a retry. */
  hasLoadFailed: boolean;
  refetch: () => unknown;
};

/** The selected household's fences, merged with the outbox. */
export function useFences(): FencesResult {
  const householdId = useHousehold().id;
  const {
    data: storedFences,
    error,
    errorUpdateCount,
    refetch,
  } = useQuery(getFencesQueryOptions(householdId));
  const edits = useOutbox((state) => (state.isRestored ? state.edits : undefined));
  const data = useMemo(() => {
    const householdEdits = edits?.filter((edit) => edit.householdId === householdId);
    return storedFences && householdEdits && mergeFences(storedFences, householdEdits);
  }, [storedFences, edits, householdId]);
  return { data, error, hasLoadFailed: !storedFences && errorUpdateCount > 0, refetch };
}
