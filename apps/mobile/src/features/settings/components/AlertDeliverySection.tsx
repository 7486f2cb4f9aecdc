import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/layout/Section';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { NotificationBanner } from '@/src/features/alerts/components/NotificationBanner';

export function AlertDeliverySection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('alerts.title')}>
      <NotificationBanner />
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
    </Section>
  );
}
