import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { ListCard } from '@/src/components/ui/Card';
import { Chip } from '@/src/components/ui/Chip';
import { ListRow } from '@/src/components/ui/ListRow';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { Text } from '@/src/components/ui/Text';
import { useUpdateDog } from '@/src/features/dogs/hooks/useDogChanges';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { VetPhoneRow } from '@/src/features/vet/components/VetPhoneRow';
import { spacing } from '@/src/theme';

import { describeDangerMode } from '../../utils/describeDangerMode';

type Props = { dog: DogRecord };

function DangerModeSwitch({ dog }: Props): ReactElement {
  const { t } = useTranslation('danger');
  const isOwner = useIsOwner(dog.householdId);
  const updateDog = useUpdateDog(dog.id);

  async function setDangerMode(dangerModeEnabled: boolean): Promise<void> {
    const isConfirmed =
      dangerModeEnabled ||
      (await confirmAction({
        title: t('settings.turnOff.title'),
        message: t('settings.turnOff.message', { name: dog.name }),
        confirmLabel: t('settings.turnOff.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) updateDog.mutate({ dangerModeEnabled });
  }

  const confirmation = describeDangerMode(dog);
  const row = { icon: 'warning-outline', tone: 'error', title: t('settings.toggle') } as const;
  return (
    <View>
      {isOwner ? (
        <SwitchRow
          {...row}
          isDisabled={updateDog.isPending}
          onChange={setDangerMode}
          value={dog.dangerModeEnabled}
        />
      ) : (
        <ListRow {...row} />
      )}
      <LiveRegion style={styles.details} textParts={[confirmation.label]}>
        <Text isSecondary variant="caption">
          {t(dog.dangerModeEnabled ? 'settings.on' : 'settings.off', { name: dog.name })}
        </Text>
        <Chip {...confirmation} />
        <ErrorBanner error={updateDog.error} />
      </LiveRegion>
    </View>
  );
}

export function DangerModeCard({ dog }: Props): ReactElement {
  const { t } = useTranslation('danger');
  return (
    <ListCard>
      <DangerModeSwitch dog={dog} />
      <VetPhoneRow dog={dog} />
      <ListRow
        icon="time-outline"
        onPress={() => router.push(`/dogs/${dog.id}/incidents`)}
        subtitle={t('history.subtitle')}
        title={t('history.title')}
        tone="accent"
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm, paddingBottom: spacing.lg } });
