import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconCircle } from '@/src/components/ui/IconCircle';
import { getErrorMessage } from '@/src/services/apiError';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing, useColors } from '@/src/theme';

import { MessageView } from './MessageView';

type Props = { query: { error: unknown; refetch: () => unknown } };

/** The loading, error or offline state of a query that has no data yet. */
export function QueryFallback({ query }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  if (!query.error) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('loading')}
        color={colors.primary}
        size="large"
        style={styles.spinner}
      />
    );
  }
  return (
    <MessageView
      illustration={
        <IconCircle
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          size={72}
          tone="warning"
        />
      }
      message={getErrorMessage(query.error)}
      title={t(isOffline ? 'offline.title' : 'errors.title')}
    >
      <Button label={t('retry')} onPress={query.refetch} variant="secondary" />
    </MessageView>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
