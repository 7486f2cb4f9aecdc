import type { PlanKind } from '@roamwell/contracts/advice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { Text } from '@/src/components/ui/Text';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { spacing } from '@/src/theme';

import { SuggestionRows } from './Suggestions';

type Props = { dogName: string; onSelect: (planKind: PlanKind) => void };

export function Welcome({ dogName, onSelect }: Props): ReactElement {
  const { t } = useTranslation('advice');
  const isShortWindow = useIsShortWindow();
  return (
    <>
      {!isShortWindow && (
        <View style={styles.greeting}>
          <DogIllustration scene="chat" width={200} />
          <Text isCentered role="heading" variant="title">
            {t('welcome.title')}
          </Text>
        </View>
      )}
      <SuggestionRows onSelect={onSelect} />
      <Text isCentered isSecondary variant="caption">
        {t('welcome.message', { name: dogName })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', flexGrow: 1, gap: spacing.sm, justifyContent: 'center' },
});
