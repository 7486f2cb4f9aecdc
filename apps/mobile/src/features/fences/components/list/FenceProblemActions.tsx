import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { Button } from '@/src/components/ui/Button';
import { useRetryCollarSync } from '@/src/features/dogs/hooks/useRetryCollarSync';
import { spacing } from '@/src/theme';

import { discardFailedEdit, retryFailedEdit } from '../../outbox/fenceOutbox';
import type { FenceStatus } from '../../utils/fenceStatus';
import type { LocalFence } from '../../utils/mergeFences';

type Props = { fence: LocalFence; problem: NonNullable<FenceStatus['problem']> };

export function FenceProblemActions({ fence, problem }: Props): ReactElement {
  const { t } = useTranslation('fences', { keyPrefix: 'actions' });
  const retrySync = useRetryCollarSync(fence.householdId);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discardTitle', { name: fence.name }),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardFailedEdit(fence.id);
  }

  return (
    <View style={styles.actions}>
      <Button
        isBusy={retrySync.isPending}
        isCompact
        label={t(problem === 'conflict' ? 'keepMine' : 'retry')}
        onPress={() => (problem === 'rejected' ? retrySync.mutate() : retryFailedEdit(fence.id))}
        style={styles.action}
        variant="secondary"
      />
      {problem !== 'rejected' && (
        <Button
          isCompact
          label={t(problem === 'conflict' ? 'useTheirs' : 'discard')}
          onPress={confirmDiscard}
          style={styles.action}
          variant="neutral"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
});
