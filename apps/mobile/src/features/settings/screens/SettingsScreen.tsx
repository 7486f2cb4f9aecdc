import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { SignOutButton } from '@/src/features/auth/components/SignOutButton';
import { HouseholdDangerModeSection } from '@/src/features/danger/components/settings/DangerModeSections';

import { AccountSection } from '../components/AccountSection';
import { AlertDeliverySection } from '../components/AlertDeliverySection';
import { HouseholdSection } from '../components/HouseholdSection';
import { NotificationsSection } from '../components/NotificationsSection';
import { UnitsSection } from '../components/UnitsSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <OfflineBanner />
      <AccountSection />
      <UnitsSection />
      <HouseholdSection />
      <HouseholdDangerModeSection />
      <NotificationsSection />
      <AlertDeliverySection />
      <ListCard>
        <ListRow
          icon="heart-outline"
          onPress={() => router.push('/credits')}
          title={t('credits.title')}
        />
        <ListRow
          icon="trash-outline"
          onPress={() => router.push('/account/delete')}
          title={t('account.delete')}
          tone="error"
        />
      </ListCard>
      <SignOutButton />
      <Text isCentered isSecondary variant="caption">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
