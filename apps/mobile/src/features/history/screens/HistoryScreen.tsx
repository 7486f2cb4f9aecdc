import type { Dog } from '@roamwell/contracts/dogs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { DogRoute } from '@/src/features/dogs/components/DogRoute';
import { useToday } from '@/src/features/household/hooks/useToday';
import { spacing } from '@/src/theme';

import { DayPicker } from '../components/DayPicker';
import { DayPlayer } from '../components/DayPlayer';
import { useDayTrack } from '../hooks/useDayTrack';
import { FontScaleLimit } from '@/src/components/ui/FontScaleLimit';

type Props = { dog: Dog };

function DogHistory({ dog }: Props): ReactElement {
  const { t } = useTranslation('history');
  const today = useToday(dog.householdId);
  const [date, setDate] = useState(today);
  const query = useDayTrack(dog, date);
  return (
    <Screen header={<TitleBar title={t('dogTitle', { name: dog.name })} />} isScrollable={false}>
      <FontScaleLimit>
        <DayPicker date={date} onChange={setDate} today={today} />
      </FontScaleLimit>
      {query.data?.length ? (
        <DayPlayer dog={dog} key={date} track={query.data} />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback} tabIndex={0}>
          {query.data ? (
            <MessageView
              illustration={<DogIllustration scene="searching" />}
              message={t(dog.collarId ? 'empty.message' : 'empty.noCollar')}
              title={t('empty.title')}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('history');
  return <DogRoute title={t('title')}>{(dog) => <DogHistory dog={dog} key={dog.id} />}</DogRoute>;
}

const styles = StyleSheet.create({ fallback: { flexGrow: 1, paddingHorizontal: spacing.lg } });
