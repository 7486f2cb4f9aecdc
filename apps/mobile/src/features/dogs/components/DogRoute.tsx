import type { Dog } from '@roamwell/contracts/dogs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';

import { useDog, useDogs } from '../hooks/useDogs';

type Props = { title: string; children: (dog: Dog) => ReactElement };

/** Resolves the route's `dogId`, and shows the loading, error and not-found states. */
export function DogRoute({ title, children }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const dog = useDog(useLocalSearchParams<{ dogId: string }>().dogId);
  const dogsQuery = useDogs();
  if (dog) return children(dog);
  return (
    <Screen header={<TitleBar title={title} />}>
      {dogsQuery.data ? (
        <NotFoundView title={t('missingTitle')} />
      ) : (
        <QueryFallback query={dogsQuery} />
      )}
    </Screen>
  );
}
