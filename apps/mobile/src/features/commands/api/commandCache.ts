import { type Command, commandEndpoints } from '@roamwell/contracts/commands';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';

export function getCommandsKey(dogId: string): string[] {
  return ['commands', dogId];
}

/** HTTP responses and MQTT messages arrive in any order, so the higher revision wins. */
function mergeCachedCommands(dogId: string, commands: Command[]): Command[] {
  const cachedCommands = queryClient.getQueryData<Command[]>(getCommandsKey(dogId)) ?? [];
  const commandsById = new Map(cachedCommands.map((command) => [command.id, command]));
  for (const command of commands) {
    const cachedCommand = commandsById.get(command.id);
    if (!cachedCommand || command.revision > cachedCommand.revision) {
      commandsById.set(command.id, command);
    }
  }
  return [...commandsById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export async function fetchCommands(dogId: string): Promise<Command[]> {
  const { items } = await callApi(commandEndpoints.listCommands, { params: { id: dogId } });
  return mergeCachedCommands(dogId, items);
}

export function cacheCommand(command: Command): void {
  queryClient.setQueryData(
    getCommandsKey(command.dogId),
    mergeCachedCommands(command.dogId, [command]),
  );
}
