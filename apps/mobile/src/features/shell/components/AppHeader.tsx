import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '@/src/components/brand/Wordmark';
import { InitialAvatar } from '@/src/components/ui/InitialAvatar';
import { Touchable } from '@/src/components/ui/Touchable';
import { AlertBell } from '@/src/features/alerts/components/AlertBell';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { usePageTitle } from '@/src/hooks/usePageTitle';
import { spacing } from '@/src/theme';

/** The `header` of every tab's `Screen`. */
export function AppHeader(): ReactElement {
  const { t } = useTranslation('shell');
  const { user } = useAccount();
  usePageTitle();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <AlertBell />
      <Touchable
        aria-label={t('openProfile')}
        onPress={() => router.navigate('/more')}
        style={styles.avatar}
      >
        <InitialAvatar name={user.displayName} size={34} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  brand: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    height: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
