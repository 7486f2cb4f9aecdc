import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { Text } from '@/src/components/ui/Text';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text variant="display">{t('appName')}</Text>
    </Screen>
  );
}
