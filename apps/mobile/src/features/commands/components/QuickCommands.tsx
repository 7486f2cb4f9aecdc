import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { type DogRecord, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing } from '@/src/theme';

import { useCommandSender } from '../hooks/useCommandSender';
import { CommandStatus } from './CommandStatus';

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
  const { latestCommand, pendingKind, sendCommand } = useCommandSender(dog.id);
  const isPending = pendingKind !== undefined;
  const isUnavailable = isOffline || !dog.collarId;

  return (
    <View style={styles.container}>
      {latestCommand && <CommandStatus command={latestCommand} timeZone={timeZone} />}
      {isUnavailable && (
        <Text isSecondary variant="caption">
          {t(dog.collarId ? 'offline' : 'noCollar')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          icon="megaphone-outline"
          isBusy={pendingKind === 'recall'}
          isDisabled={isUnavailable || isPending}
          isSingleLine
          label={t('recallDog', { name: dog.name })}
          onPress={() => sendCommand('recall')}
          style={styles.recallButton}
        />
        <Button
          accessibilityLabel={t('stayDog', { name: dog.name })}
          icon="hand-left-outline"
          isBusy={pendingKind === 'stay'}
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
