import { type Command, type CommandCreation, commandEndpoints } from '@roamwell/contracts/commands';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';

import { cacheCommand, fetchCommands, getCommandsKey } from '../api/commandCache';

/** A dog's recent commands, newest first. */
export function useCommands(dogId: string): UseQueryResult<Command[]> {
  return useQuery({
    queryKey: getCommandsKey(dogId),
    queryFn: () => fetchCommands(dogId),
    meta: { isPolled: true },
  });
}

/** Never retries or queues: a command that arrives late means something else to the dog. */
export function useSendCommand(): UseMutationResult<Command, Error, CommandCreation> {
  return useMutation({
    mutationFn: (body: CommandCreation) => callApi(commandEndpoints.createCommand, { body }),
    onSuccess: cacheCommand,
  });
}
