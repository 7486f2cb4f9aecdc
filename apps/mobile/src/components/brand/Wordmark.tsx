import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

import { Logo } from './Logo';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo />
      <Text allowFontScaling={false} tone="primary" variant="title">
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
