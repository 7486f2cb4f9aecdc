import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { navigateBack } from '@/src/utils/navigateBack';

import { PasswordForm } from '../components/PasswordForm';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { requiresCurrentPassword } = useAccount();
  return (
    <Screen header={<TitleBar title={t('newPassword.screenTitle')} />}>
      <Text isSecondary>{t('newPassword.message')}</Text>
      <PasswordForm onSaved={navigateBack} requiresCurrentPassword={requiresCurrentPassword} />
    </Screen>
  );
}
