import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Text } from '@/src/components/ui/Text';
import { SignOutButton } from '@/src/features/auth/components/SignOutButton';
import { HouseholdDangerModeSection } from '@/src/features/danger/components/settings/DangerModeSections';

import { AccountSection } from '../components/AccountSection';
import { AlertDeliverySection } from '../components/AlertDeliverySection';
import { UnitsSection } from '../components/UnitsSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <OfflineBanner />
      <AccountSection />
      <UnitsSection />
      <HouseholdDangerModeSection />
      <AlertDeliverySection />
      <SignOutButton />
      <Text isCentered isSecondary variant="caption">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
