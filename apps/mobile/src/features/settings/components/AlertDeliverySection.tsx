import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/feedback/Banner';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { Section } from '@/src/components/layout/Section';
import { Button } from '@/src/components/ui/Button';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { useAccount } from '@/src/features/household/hooks/useAccount';

import { useSendTestAlert } from '../hooks/useSendTestAlert';

export function AlertDeliverySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useAccount().user;
  const testAlert = useSendTestAlert();
  return (
    <Section title={t('alerts.title')}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          subtitle={t('alerts.openMessage')}
          title={t('alerts.openTitle')}
          tone="safe"
        />
        <ListRow
          icon="mail-outline"
          subtitle={t('alerts.closedMessage')}
          title={t('alerts.closedTitle')}
          tone="warning"
        />
      </ListCard>
      <Button
        icon="paper-plane-outline"
        isBusy={testAlert.isPending}
        label={t('alerts.sendTest')}
        onPress={testAlert.mutate}
        variant="secondary"
      />
      {testAlert.isSuccess && (
        <Banner
          icon="checkmark-circle-outline"
          message={t('alerts.testSent', { email })}
          tone="safe"
        />
      )}
      <ErrorBanner error={testAlert.error} />
    </Section>
  );
}
