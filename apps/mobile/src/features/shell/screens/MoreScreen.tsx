import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { InitialAvatar } from '@/src/components/ui/InitialAvatar';
import { Text } from '@/src/components/ui/Text';
import { Tile, TileGrid } from '@/src/components/ui/Tile';
import { DogListSection } from '@/src/features/dogs/components/DogListSection';
import { HouseholdSwitcher } from '@/src/features/household/components/HouseholdSwitcher';
import { useAccount, useHousehold } from '@/src/features/household/hooks/useAccount';
import { spacing } from '@/src/theme';

import { AppHeader } from '../components/AppHeader';

const TILES = [
  { name: 'fences', href: '/fences', icon: 'shield-checkmark-outline', tone: 'safe' },
  { name: 'beacons', href: '/beacons', icon: 'radio-outline', tone: 'restricted' },
  { name: 'library', href: '/library', icon: 'book-outline', tone: 'accent' },
  { name: 'household', href: '/household', icon: 'people-outline', tone: 'primary' },
  { name: 'settings', href: '/settings', icon: 'settings-outline', tone: 'rest' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const { user } = useAccount();
  const { role } = useHousehold();
  return (
    <Screen header={<AppHeader />} isTab>
      <OfflineBanner />
      <View style={styles.profile}>
        <InitialAvatar name={user.displayName} size={64} />
        <View style={styles.identity}>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          <Text isSecondary numberOfLines={1} variant="caption">
            {user.email}
          </Text>
          <Text tone="primary" variant="label">
            {t(`roles.${role}`)}
          </Text>
        </View>
      </View>
      <HouseholdSwitcher />
      <DogListSection />
      <Section title={t('tiles.title')}>
        <TileGrid>
          {TILES.map(({ name, href, icon, tone }) => (
            <Tile
              icon={icon}
              key={name}
              onPress={() => router.push(href)}
              subtitle={t(`tiles.${name}.subtitle`)}
              title={t(`tiles.${name}.title`)}
              tone={tone}
            />
          ))}
        </TileGrid>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  profile: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.sm },
});
