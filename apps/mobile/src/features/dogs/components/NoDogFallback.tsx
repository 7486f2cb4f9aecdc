import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/src/components/brand/DogIllustration';
import { MessageView } from '@/src/components/feedback/MessageView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Button } from '@/src/components/ui/Button';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';

import { useDogs } from '../hooks/useDogs';

/** `message` says what the tab offers once there is a dog. */
type Props = { message: string };

/** The loading, error or empty state of a tab while `useSelectedDog` returns undefined. */
export function NoDogFallback({ message }: Props): ReactElement {
  const { t } = useTranslation('dogs');
  const dogsQuery = useDogs();
  const isOwner = useIsOwner();
  if (!dogsQuery.data) return <QueryFallback query={dogsQuery} />;
  return (
    <MessageView
      illustration={<DogIllustration scene="welcome" />}
      message={isOwner ? message : t('list.emptyMessage')}
      title={t('list.emptyTitle')}
    >
      {isOwner && (
        <Button icon="add" label={t('list.add')} onPress={() => router.push('/dogs/new')} />
      )}
    </MessageView>
  );
}
