import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Button } from '@/src/components/ui/Button';
import { QuickCommands } from '@/src/features/commands/components/QuickCommands';
import { type DogRecord, useDogs } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';
import { createThemedStyles, radius, shadow, spacing } from '@/src/theme';

function EmptyMessage({ isOwner }: { isOwner: boolean }): ReactElement {
  const { t } = useTranslation('liveMap');
  const { height } = useWindowDimensions();
  return (
    <MessageView
      illustration={<DogIllustration scene="welcome" width={height / 3.6} />}
      message={t(isOwner ? 'empty.message' : 'empty.memberMessage')}
      title={t(isOwner ? 'empty.title' : 'empty.memberTitle')}
    >
      {isOwner && (
        <Button icon="add" label={t('empty.action')} onPress={() => router.push('/dogs/new')} />
      )}
    </MessageView>
  );
}

type Props = { selectedDog: DogRecord | undefined };

/** The selected dog's commands, in reach at any height of the sheet, or why there is no dog. */
export function MapFooter({ selectedDog }: Props): ReactElement {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const isOwner = useIsOwner();
  const dogsQuery = useDogs();

  if (!selectedDog) {
    return (
      <View style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.message}>
          {dogsQuery.data ? (
            <EmptyMessage isOwner={isOwner} />
          ) : (
            <QueryFallback query={dogsQuery} />
          )}
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={styles.commands}>
      {isOwner && !selectedDog.collarId ? (
        <Button
          icon="link-outline"
          label={t('sheet.pairCollar')}
          onPress={() => router.push(`/dogs/${selectedDog.id}/pair`)}
        />
      ) : (
        <QuickCommands dogId={selectedDog.id} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  commands: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  message: { paddingHorizontal: spacing.lg },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    flexShrink: 1,
    paddingTop: spacing.sm,
    ...shadow.floating,
  },
}));
