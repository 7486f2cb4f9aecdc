import type { CommandKind } from '@roamwell/contracts/commands';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useServerNow } from '@/src/hooks/useServerNow';
import { getErrorMessage } from '@/src/services/apiError';
import { useIsOffline } from '@/src/services/connectivity';
import { getServerNowMs } from '@/src/services/serverClock';
import { spacing } from '@/src/theme';

import { useCommands, useSendCommand } from '../hooks/useCommands';
import { CommandStatus, type CommandSummary } from './CommandStatus';

/** Longer than the two minutes that a command can stay open. */
const STATUS_DISPLAY_MS = 4 * 60_000;
const CLOCK_INTERVAL_MS = 15_000;

type CommandDog = Pick<DogRecord, 'id' | 'householdId' | 'name' | 'collarId'>;

type Props = { dogId: string };

/** Recall and Stay, under the live status of the dog's latest command. */
export function QuickCommands({ dogId }: Props): ReactElement | null {
  // Selects no status field, so that a fix does not re-render the buttons.
  const dog = useDogSelection<CommandDog>((dogs) =>
    dogs
      .filter(({ id }) => id === dogId)
      .map(({ id, householdId, name, collarId }) => ({ id, householdId, name, collarId })),
  ).at(0);
  // The key keeps one dog's pending or failed request from showing under another.
  return dog ? <DogCommands dog={dog} key={dog.id} /> : null;
}

function DogCommands({ dog }: { dog: CommandDog }): ReactElement {
  const { t } = useTranslation('commands');
  const { timeZone } = useHousehold(dog.householdId);
  const isOffline = useIsOffline();
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const { data: commands = [] } = useCommands(dog.id);
  const { mutate, isPending, variables } = useSendCommand();
  const [failedRequest, setFailedRequest] = useState<CommandSummary & { id: string }>();

  function sendCommand(kind: CommandKind): void {
    const id = randomUUID();
    const createdAt = new Date(getServerNowMs()).toISOString();
    mutate(
      { id, dogId: dog.id, kind },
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
  const latestCommand = isFailureCurrent ? failedRequest : commands.at(0);
  const isUnavailable = isOffline || !dog.collarId;

  return (
    <View style={styles.container}>
      {latestCommand && nowMs - Date.parse(latestCommand.createdAt) < STATUS_DISPLAY_MS && (
        <CommandStatus command={latestCommand} timeZone={timeZone} />
      )}
      {isUnavailable && (
        <Text isSecondary variant="caption">
          {t(dog.collarId ? 'offline' : 'noCollar')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          icon="megaphone-outline"
          isBusy={isPending && variables.kind === 'recall'}
          isDisabled={isUnavailable || isPending}
          isSingleLine
          label={t('recallDog', { name: dog.name })}
          onPress={() => sendCommand('recall')}
          style={styles.recallButton}
        />
        <Button
          accessibilityLabel={t('stayDog', { name: dog.name })}
          icon="hand-left-outline"
          isBusy={isPending && variables.kind === 'stay'}
          isDisabled={isUnavailable || isPending}
          label={t('kinds.stay')}
          onPress={() => sendCommand('stay')}
          variant="secondary"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  container: { gap: spacing.sm },
  recallButton: { flex: 1 },
});
