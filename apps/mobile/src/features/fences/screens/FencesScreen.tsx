import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { Button } from '@/src/components/ui/Button';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';

import { FenceList } from '../components/list/FenceList';
import { useFences } from '../hooks/useFences';

export function FencesScreen(): ReactElement {
  const { t } = useTranslation('fences');
  const query = useFences();
  const isOwner = useIsOwner();
  return (
    <Screen
      footer={
        isOwner &&
        query.data && (
          <Button
            icon="add"
            label={t('list.draw')}
            onPress={() => router.navigate('/fences/new')}
          />
        )
      }
      header={<TitleBar title={t('list.title')} />}
      isScrollable={!query.data}
    >
      {query.data ? (
        <FenceList fences={query.data} isOwner={isOwner} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
