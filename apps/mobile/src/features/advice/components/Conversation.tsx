import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import type { DogRecord } from '@/src/features/dogs/hooks/useDogs';
import { useNextPage } from '@/src/hooks/useNextPage';
import { spacing } from '@/src/theme';

import { useExchanges } from '../hooks/useChat';
import { ExchangeView } from './ExchangeView';

type Props = { dog: DogRecord };

/** Memoized, so that typing a question does not re-render the answers. */
export const Conversation = memo(function Conversation({ dog }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const query = useExchanges(dog.id);
  const { data: exchanges = [], hasNextPage } = query;
  const { isLoadingNextPage, loadNextPage } = useNextPage(query, exchanges.length);
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedAnswerId = useRef<string>(null);

  /** Scrolls to the start of the newest exchange, since a plan is taller than the screen. */
  function revealNewExchange(answerId: string, offsetY: number): void {
    if (answerId !== exchanges.at(-1)?.answer.id || answerId === revealedAnswerId.current) return;
    revealedAnswerId.current = answerId;
    // The native content size grows after this layout event, and limits the offset until then.
    requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y: offsetY, animated: false }));
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      ref={scrollViewRef}
      tabIndex={0}
    >
      {hasNextPage && (
        <Button
          isBusy={isLoadingNextPage}
          isCompact
          label={t('chat.showEarlier')}
          onPress={loadNextPage}
          variant="plain"
        />
      )}
      {exchanges.map(({ question, answer }) => (
        <View
          key={answer.id}
          onLayout={({ nativeEvent }) => revealNewExchange(answer.id, nativeEvent.layout.y)}
          style={styles.exchange}
        >
          <ExchangeView answer={answer} dog={dog} question={question} />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  exchange: { gap: spacing.md, paddingTop: spacing.sm },
});
