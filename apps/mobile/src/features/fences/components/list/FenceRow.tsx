import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DragArea } from '@/src/components/layout/DragArea';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { createThemedStyles, spacing } from '@/src/theme';

import { useFenceStatus } from '../../hooks/useFenceStatus';
import type { LocalFence } from '../../utils/mergeFences';
import type { FenceListItem } from '../../utils/sortFences';
import { FenceProblemActions } from './FenceProblemActions';
import { FenceSummary } from './FenceSummary';

type Props = FenceListItem & {
  isOwner: boolean;
  onDelete: (fence: LocalFence) => Promise<unknown>;
};

export function FenceRow({ fence, parent, isOwner, onDelete }: Props): ReactElement {
  const { t } = useTranslation(['fences', 'common']);
  const styles = useStyles();
  const status = useFenceStatus(fence);
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function requestDeletion(): Promise<void> {
    await onDelete(fence);
    swipeableRef.current?.close();
  }

  const summary = (
    <FenceSummary fence={fence} hasChevron={!fence.isDeleting} parent={parent} status={status} />
  );
  const content = fence.isDeleting ? (
    summary
  ) : (
    <View style={styles.content}>
      <Touchable
        accessibilityActions={
          isOwner ? [{ name: 'delete', label: t('deletion.action') }] : undefined
        }
        onAccessibilityAction={requestDeletion}
        onPress={() => router.navigate(`/fences/${fence.id}`)}
      >
        {summary}
      </Touchable>
      {isOwner && status.problem && <FenceProblemActions fence={fence} problem={status.problem} />}
    </View>
  );

  return (
    <View style={[styles.row, parent && styles.childRow]} testID="fence-row">
      {parent && <Icon name="return-down-forward" size={18} />}
      <Card style={styles.card}>
        {isOwner && !fence.isDeleting ? (
          <Swipeable
            onSwipeableWillOpen={requestDeletion}
            overshootRight={false}
            ref={swipeableRef}
            renderRightActions={() => (
              <View aria-hidden style={styles.deleteAction}>
                <Icon name="trash-outline" size={22} tone="danger" />
                <Text tone="danger" variant="label">
                  {t('common:delete')}
                </Text>
              </View>
            )}
          >
            <DragArea>{content}</DragArea>
          </Swipeable>
        ) : (
          content
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, overflow: 'hidden', padding: 0 },
  childRow: { paddingLeft: spacing.xs, paddingTop: spacing.sm },
  content: { backgroundColor: colors.surface, userSelect: 'none' },
  deleteAction: {
    alignItems: 'center',
    backgroundColor: colors.tones.danger.background,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.md },
}));
