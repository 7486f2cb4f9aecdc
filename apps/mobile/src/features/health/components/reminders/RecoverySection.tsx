import type { HealthReminder } from '@roamwell/contracts/healthReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/src/components/feedback/ConfirmDialog';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { showSuccessToast } from '@/src/components/feedback/Toasts';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';

import { useAcceptNewNormal } from '../../hooks/useHealthChanges';
import { LabeledProgressBar } from '../ProgressBar';

type Props = { reminder: HealthReminder; householdId: string };

/** The two ways in which an open reminder closes. */
export function RecoverySection({ reminder, householdId }: Props): ReactElement | null {
  const { t } = useTranslation('health');
  const isOwner = useIsOwner(householdId);
  const acceptNewNormal = useAcceptNewNormal(reminder.id);
  const { dayCount, requiredDayCount } = reminder.recovery;
  if (reminder.status !== 'open') return null;

  async function confirmNewNormal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reminders.newNormalTitle'),
      message: t('reminders.newNormalMessage'),
      confirmLabel: t('reminders.newNormalConfirm'),
    });
    if (isConfirmed)
      acceptNewNormal.mutate(undefined, {
        onSuccess: () => showSuccessToast(t('reminders.newNormalSaved')),
      });
  }

  return (
    <Section title={t('reminders.recovery')}>
      <Card>
        <LabeledProgressBar
          fraction={dayCount / requiredDayCount}
          label={t('reminders.recoveryProgress')}
          segmentCount={requiredDayCount}
          value={t('baseline.progress', { count: dayCount, total: requiredDayCount })}
        />
        <Text isSecondary variant="caption">
          {t('reminders.recoveryExplanation', { count: requiredDayCount })}
        </Text>
        <ErrorBanner error={acceptNewNormal.error} />
        {isOwner && (
          <Button
            isBusy={acceptNewNormal.isPending}
            label={t('reminders.newNormal')}
            onPress={confirmNewNormal}
            variant="secondary"
          />
        )}
      </Card>
    </Section>
  );
}
