import type { Dog } from '@roamwell/contracts/dogs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { showErrorToast, showSuccessToast } from '@/src/components/feedback/Toasts';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';
import { formatDateTime } from '@/src/utils/formatTime';

import { useReleaseCollar } from '../../hooks/useCollarPairing';

type Props = { dog: Dog };

export function CollarSection({ dog }: Props): ReactElement | null {
  const { t } = useTranslation('dogs');
  const { role, timeZone } = useHousehold(dog.householdId);
  const releaseCollar = useReleaseCollar(dog.id);
  if (!dog.collar) return null;

  const { lastSeenAt } = dog.status;
  const rows = [
    { label: t('collar.serial'), value: dog.collar.serial },
    { label: t('collar.firmware'), value: dog.collar.firmware },
    {
      label: t('collar.lastSeen'),
      value: lastSeenAt ? formatDateTime(lastSeenAt, timeZone) : t('collar.notConnected'),
    },
    {
      label: t('collar.settings'),
      value: t(`collar.syncStates.${dog.collarSync?.state ?? 'pending'}`),
    },
  ].filter(({ value }) => value);

  async function handleRelease(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('collar.releaseTitle'),
      message: t('collar.releaseMessage', { name: dog.name }),
      confirmLabel: t('collar.releaseConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await releaseCollar
      .mutateAsync()
      .then(() => showSuccessToast(t('collar.released')), showErrorToast);
  }

  return (
    <Section title={t('collar.title')}>
      <Card>
        {rows.map(({ label, value }) => (
          <View accessible key={label} style={styles.row}>
            <Text isSecondary variant="caption">
              {label}
            </Text>
            <Text selectable variant="label">
              {value}
            </Text>
          </View>
        ))}
        {role === 'owner' && (
          <View style={styles.actions}>
            <Button
              icon="swap-horizontal-outline"
              isCompact
              label={t('collar.replace')}
              onPress={() => router.push(`/dogs/${dog.id}/pair`)}
              style={styles.action}
              variant="neutral"
            />
            <Button
              icon="unlink-outline"
              isBusy={releaseCollar.isPending}
              isCompact
              label={t('collar.release')}
              onPress={handleRelease}
              style={styles.action}
              variant="neutral"
            />
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
