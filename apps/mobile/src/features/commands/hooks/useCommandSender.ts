import type { CommandKind } from '@roamwell/contracts/commands';
import { MINUTE_MS } from '@roamwell/domain/time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServerNow } from '@/src/hooks/useServerNow';
import { getErrorMessage } from '@/src/services/apiError';
import { getServerNowMs } from '@/src/services/serverClock';

import type { CommandSummary } from '../components/CommandStatus';
import { useCommands, useSendCommand } from './useCommands';

/** Longer than the two minutes that a command can stay open. */
const STATUS_DISPLAY_MS = 4 * MINUTE_MS;
const CLOCK_INTERVAL_MS = 15_000;

type CommandSender = {
  /** The dog's latest command or failed request, while it is recent. */
  latestCommand: CommandSummary | undefined;
  /** The kind of the request in flight. */
  pendingKind: CommandKind | undefined;
  sendCommand: (kind: CommandKind, intensity?: number) => void;
};

/** Key the calling component by `dogId`, or one dog's request would show under another. */
export function useCommandSender(dogId: string): CommandSender {
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const { data: commands = [] } = useCommands(dogId);
  const { mutate, isPending, variables } = useSendCommand();
  const [failedRequest, setFailedRequest] = useState<CommandSummary & { id: string }>();

  function sendCommand(kind: CommandKind, intensity?: number): void {
    const id = randomUUID();
    const createdAt = new Date(getServerNowMs()).toISOString();
    mutate(
      { id, dogId, kind, intensity, requestedAt: createdAt },
      {
        onSuccess: () => setFailedRequest(undefined),
        onError: (error) =>
          setFailedRequest({
            id,
            kind,
            createdAt,
            status: 'failed',
            failureReason: getErrorMessage(error),
          }),
      },
    );
  }

  // A request whose response was lost may have reached the server, which then reports its status.
  const isFailureCurrent =
    failedRequest &&
    commands.every(
      ({ id, createdAt }) => id !== failedRequest.id && createdAt < failedRequest.createdAt,
    );
  const command = isFailureCurrent ? failedRequest : commands.at(0);
  const isRecent = command && nowMs - Date.parse(command.createdAt) < STATUS_DISPLAY_MS;
  return {
    latestCommand: isRecent ? command : undefined,
    pendingKind: isPending ? variables.kind : undefined,
    sendCommand,
  };
}
