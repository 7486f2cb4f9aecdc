import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Banner } from '@/src/components/feedback/Banner';
import { MessageView } from '@/src/components/feedback/MessageView';
import { OfflineBanner } from '@/src/components/feedback/OfflineBanner';
import { Text } from '@/src/components/ui/Text';
import { spacing } from '@/src/theme';

import { useFenceDeletion } from '../../hooks/useFenceDeletion';
import { useOutbox } from '../../hooks/useOutbox';
import { retryStorageWrite } from '../../outbox/fenceOutbox';
import type { LocalFence } from '../../utils/mergeFences';
import { type FenceListItem, sortFences } from '../../utils/sortFences';
import { FenceRow } from './FenceRow';
import { PendingDeletions } from './PendingDeletions';

function ListHeader(): ReactElement {
  const { t } = useTranslation('fences');
  const hasStorageError = useOutbox((state) => state.hasStorageError);
  return (
    <View style={styles.header}>
      {hasStorageError && (
        <Banner
          action={{ label: t('actions.retry'), onPress: retryStorageWrite }}
          icon="alert-circle-outline"
          message={t('list.storageErrorMessage')}
          title={t('list.storageErrorTitle')}
          tone="error"
        />
      )}
      <OfflineBanner message={t('list.offline')} />
      <PendingDeletions />
    </View>
  );
}

type Props = { fences: LocalFence[]; isOwner: boolean };

export function FenceList({ fences, isOwner }: Props): ReactElement {
  const { t } = useTranslation('fences', { keyPrefix: 'list' });
  const items = useMemo(() => sortFences(fences), [fences]);
  const confirmDeletion = useFenceDeletion(fences);
  const listRef = useRef<FlatList<FenceListItem>>(null);

  // A saved fence moves to the top, where its sync state has to be in view.
  const savedEditId = useOutbox(
    ({ edits }) => edits.filter(({ draft, failure }) => draft && !failure).at(-1)?.id,
  );
  useEffect(() => {
    if (savedEditId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [savedEditId]);

  return (
    <FlatList
      contentContainerStyle={styles.content}
      data={items}
      keyExtractor={({ fence }) => fence.id}
      ListEmptyComponent={
        <MessageView
          illustration={<DogIllustration scene="fence" width={220} />}
          message={t(isOwner ? 'emptyMessage' : 'emptyMemberMessage')}
          title={t('emptyTitle')}
        />
      }
      ListFooterComponent={
        items.length > 0 ? (
          <Text isCentered isSecondary style={styles.footer} variant="caption">
            {t(isOwner ? 'swipeHint' : 'readOnly')}
          </Text>
        ) : null
      }
      ListHeaderComponent={ListHeader}
      ref={listRef}
      renderItem={({ item }) => <FenceRow {...item} isOwner={isOwner} onDelete={confirmDeletion} />}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl, paddingHorizontal: spacing.lg },
  footer: { marginTop: spacing.lg },
  header: { gap: spacing.md },
});
