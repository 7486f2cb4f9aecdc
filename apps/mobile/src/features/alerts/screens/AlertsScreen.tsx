import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { ErrorBanner } from '@/src/components/feedback/ErrorBanner';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { showErrorToast } from '@/src/components/feedback/Toasts';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/features/household/hooks/useAccount';
import { useNextPage } from '@/src/hooks/useNextPage';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useIsOffline } from '@/src/services/connectivity';
import { spacing } from '@/src/theme';

import { AlertRow } from '../components/AlertRow';
import { NotificationBanner } from '../components/NotificationBanner';
import { useAlerts, useMarkAllAlertsRead, useUnreadCount } from '../hooks/useAlerts';
import { useOpenAlert } from '../hooks/useOpenAlert';
import { localNotifications } from '../services/localNotifications';
import { groupAlertsByDay } from '../utils/groupAlertsByDay';

const CLOCK_INTERVAL_MS = 60_000;

function MarkAllReadButton(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const isOffline = useIsOffline();
  const { mutate, isPending } = useMarkAllAlertsRead();
  if (useUnreadCount() === 0) return null;
  return (
    <Button
      isBusy={isPending}
      isCompact
      isDisabled={isOffline}
      label={t('markAllRead')}
      onPress={() =>
        mutate(undefined, {
          onSuccess: localNotifications.dismissAllAlerts,
          onError: showErrorToast,
        })
      }
      variant="plain"
    />
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { households } = useAccount();
  const isOffline = useIsOffline();
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const openAlert = useOpenAlert();
  const query = useAlerts();
  const { data, error, hasNextPage, refetch } = query;
  const { isLoadingNextPage, loadNextPage } = useNextPage(query, data?.pages.length);
  // Separate from `isFetching`, so that a poll does not show the pull-to-refresh spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = useMemo(
    () => groupAlertsByDay(data?.pages.flatMap(({ items }) => items) ?? [], households, nowMs),
    [data, households, nowMs],
  );

  async function refreshAlerts(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  // After a failed refresh, a cached empty list must not read as "All quiet".
  const hasList = sections.length > 0 || (!!data && !error);
  return (
    <Screen
      header={<TitleBar action={<MarkAllReadButton />} title={t('title')} />}
      isScrollable={!hasList}
    >
      {hasList ? (
        <SectionList
          contentContainerStyle={styles.content}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <MessageView
              illustration={<DogIllustration scene="resting" />}
              message={t('empty.message')}
              title={t('empty.title')}
            >
              <Button
                label={t('empty.action')}
                onPress={() => router.dismissTo('/')}
                variant="secondary"
              />
            </MessageView>
          }
          ListFooterComponent={
            hasNextPage ? (
              <Button
                isBusy={isLoadingNextPage}
                isDisabled={isOffline}
                label={t('showOlder')}
                onPress={loadNextPage}
                variant="plain"
              />
            ) : null
          }
          ListHeaderComponent={
            <View style={styles.banners}>
              {isOffline ? (
                <OfflineBanner message={t('offlineMessage')} />
              ) : (
                <ErrorBanner error={error} />
              )}
              <NotificationBanner />
            </View>
          }
          onEndReached={hasNextPage ? loadNextPage : undefined}
          onEndReachedThreshold={1}
          onRefresh={refreshAlerts}
          refreshing={isRefreshing}
          renderItem={({ item }) => <AlertRow alert={item} onPress={openAlert} />}
          renderSectionHeader={({ section }) => (
            <Text isSecondary role="heading" style={styles.dayTitle} variant="label">
              {section.title}
            </Text>
          )}
          sections={sections}
          stickySectionHeadersEnabled={false}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
  content: { flexGrow: 1, paddingBottom: spacing.xl, paddingHorizontal: spacing.lg },
  dayTitle: { paddingBottom: spacing.sm, paddingTop: spacing.md },
});
