import { type CommandKind, commandKindSchema } from '@roamwell/contracts/commands';
import { getRequiredRole } from '@roamwell/domain/commands';
import { getInitialIntensity, needsStaticConfirmation } from '@roamwell/domain/feedback';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ChoiceGroup } from '@/src/components/ui/ChoiceGroup';
import { Text } from '@/src/components/ui/Text';
import { CommandStatus } from '@/src/features/commands/components/CommandStatus';
import { useCommandSender } from '@/src/features/commands/hooks/useCommandSender';
import { IntensityFields } from '@/src/features/dogs/components/IntensityFields';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { useIsOffline } from '@/src/services/connectivity';

import { useStaticLimits } from '../hooks/useStaticLimits';
import { describeCommand } from '../utils/describeCommand';

type Draft = { kind: CommandKind; intensity?: number };
type Props = { dog: DogRecord };

export function CommandForm({ dog }: Props): ReactElement {
  const { t } = useTranslation(['trainer', 'commands', 'dogs']);
  const { role, timeZone } = useHousehold(dog.householdId);
  const isOwner = role === 'owner';
  const isOffline = useIsOffline();
  const { latestCommand, pendingKind, sendCommand } = useCommandSender(dog.id);
  const { refusal, cooldownS } = useStaticLimits(dog);
  const [{ kind, intensity }, setDraft] = useState<Draft>({ kind: 'recall' });
  const isRefused = (value: CommandKind): boolean => value === 'static' && refusal !== null;
  const isCoolingDown = kind === 'static' && cooldownS > 0;

  async function submitCommand(): Promise<void> {
    const isConfirmed =
      intensity === undefined ||
      !needsStaticConfirmation({ kind, intensity }) ||
      (await confirmAction({
        title: t('dogs:feedback.confirmTitle', { intensity }),
        message: t('staticWarning', { name: dog.name }),
        confirmLabel: t('dogs:feedback.confirmAction', { intensity }),
        cancelLabel: t('dogs:feedback.confirmCancel'),
        isDestructive: true,
      }));
    if (isConfirmed) sendCommand(kind, intensity);
  }

  const choices = commandKindSchema.options
    .filter((value) => isOwner || getRequiredRole(value) === 'member')
    .map((value) => {
      const { icon, title } = describeCommand(value);
      return { value, icon, label: title, isDisabled: isRefused(value) };
    });
  return (
    <Card>
      <ChoiceGroup
        choices={choices}
        hint={t(`descriptions.${kind}`)}
        label={t('command', { name: dog.name })}
        onChange={(value) => {
          if (value !== kind) setDraft({ kind: value, intensity: getInitialIntensity(value) });
        }}
        value={kind}
      />
      {isOwner && (
        <IntensityFields
          dogName={dog.name}
          intensity={intensity}
          kind={kind}
          onChange={(value) => setDraft({ kind, intensity: value })}
          staticRefusal={refusal}
        />
      )}
      <Button
        icon={describeCommand(kind).icon}
        isBusy={pendingKind !== undefined}
        isDisabled={isOffline || !dog.collarId || isRefused(kind) || isCoolingDown}
        label={
          isCoolingDown && !refusal
            ? t('staticCooldown', { count: cooldownS })
            : t('send', { kind: t(`commands:kinds.${kind}`) })
        }
        onPress={submitCommand}
      />
      {latestCommand && <CommandStatus command={latestCommand} timeZone={timeZone} />}
      {!isOwner && (
        <Text isSecondary variant="caption">
          {t('memberNote')}
        </Text>
      )}
    </Card>
  );
}
