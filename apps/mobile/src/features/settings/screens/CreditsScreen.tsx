import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { ListCard } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { openExternalUrl } from '@/src/utils/externalLinks';

const CREDITS = [
  { name: 'geoNames', icon: 'location-outline', url: 'https://www.geonames.org/' },
  {
    name: 'geoNamesLicense',
    icon: 'document-text-outline',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { name: 'leaflet', icon: 'map-outline', url: 'https://leafletjs.com/' },
  { name: 'nunito', icon: 'text-outline', url: 'https://github.com/googlefonts/nunito' },
  { name: 'ionicons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Text isSecondary>{t('message')}</Text>
      <ListCard>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            icon={icon}
            key={name}
            onPress={() => openExternalUrl(url)}
            subtitle={t(`${name}.details`)}
            title={t(`${name}.title`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
