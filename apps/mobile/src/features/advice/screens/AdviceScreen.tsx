import type { PlanKind } from '@roamwell/contracts/advice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionFallback } from '@/src/components/feedback/SectionFallback';
import { Screen } from '@/src/components/layout/Screen';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { DogSwitcher } from '@/src/features/dogs/components/DogSwitcher';
import { NoDogFallback } from '@/src/features/dogs/components/NoDogFallback';
import { type DogRecord, useDogs } from '@/src/features/dogs/hooks/useDogs';
import { useSelectedDog } from '@/src/features/dogs/stores/useSelectedDog';
import { AppHeader } from '@/src/features/shell/components/AppHeader';
import { spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

import { Composer } from '../components/Composer';
import { Conversation } from '../components/Conversation';
import { SuggestionButtons } from '../components/Suggestions';
import { Welcome } from '../components/Welcome';
import { useAskAssistant, useExchanges } from '../hooks/useChat';

type Props = { dog: DogRecord };

function ChatHeader({ dog }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const isOnlyDog = useDogs().data?.length === 1;
  return (
    <>
      <AppHeader />
      <View style={styles.toolbar}>
        <ScrollView style={styles.dogChoice}>
          <DogSwitcher />
          {isOnlyDog && (
            <Text numberOfLines={1} role="heading" variant="heading">
              {t('heading', { name: dog.name })}
            </Text>
          )}
        </ScrollView>
        <IconButton
          icon="bookmarks-outline"
          label={t('plans.title')}
          onPress={() => router.push('/plans')}
        />
      </View>
    </>
  );
}

function Chat({ dog }: Props): ReactElement {
  const exchangesQuery = useExchanges(dog.id);
  const askMutation = useAskAssistant();
  const hasExchanges = !!exchangesQuery.data?.length;

  function requestPlan(planKind: PlanKind): void {
    if (!askMutation.isPending) askMutation.mutate({ dogId: dog.id, planKind });
  }

  return (
    <Screen
      footer={
        <Composer
          askMutation={askMutation}
          dog={dog}
          suggestions={hasExchanges && <SuggestionButtons onSelect={requestPlan} />}
        />
      }
      header={<ChatHeader dog={dog} />}
      isScrollable={false}
      isTab
    >
      {hasExchanges ? (
        <Conversation dog={dog} key={dog.id} />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyChat} keyboardShouldPersistTaps="handled">
          {exchangesQuery.data ? (
            <Welcome dogName={dog.name} onSelect={requestPlan} />
          ) : (
            <SectionFallback query={exchangesQuery} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation('advice');
  const dog = useSelectedDog();
  if (dog) return <Chat dog={dog} />;
  return (
    <Screen header={<AppHeader />} isTab>
      <DogSwitcher />
      <NoDogFallback message={t('noDog')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Many dogs scroll within two and a half rows.
  dogChoice: { flex: 1, maxHeight: 2.5 * (TOUCH_TARGET_SIZE + spacing.sm) },
  emptyChat: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  // It shrinks, so that the keyboard and the vet notice leave the question field in view.
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    overflow: 'hidden',
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
  },
});
