import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundView } from '@/src/components/feedback/NotFoundView';
import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { TitleBar } from '@/src/components/layout/TitleBar';
import { useDogs } from '@/src/features/dogs/hooks/useDogs';
import { useIsOwner } from '@/src/features/household/hooks/useAccount';

import { FenceEditor } from '../components/editor/FenceEditor';
import { FenceViewer } from '../components/FenceViewer';
import { useFences } from '../hooks/useFences';
import type { LocalFence } from '../utils/mergeFences';

/** Serves /fences/new and /fences/[fenceId]. */
export function FenceEditorScreen(): ReactElement {
  const { t } = useTranslation('fences');
  const { fenceId } = useLocalSearchParams<{ fenceId?: string }>();
  const isOwner = useIsOwner();
  const query = useFences();
  // The first camera frames the dogs.
  const { isFetched: areDogsFetched } = useDogs();
  const fences = areDogsFetched ? query.data : undefined;
  const fence = fences?.find(({ id, isDeleting }) => id === fenceId && !isDeleting);

  // The editor keeps the version that it opened, also when another phone changes or deletes it.
  const [originalFence, setOriginalFence] = useState<LocalFence>();
  if (fence && fence.id !== originalFence?.id) setOriginalFence(fence);

  if (!isOwner && !fenceId) return <Redirect href="/fences" />;
  if (!isOwner && fence)
    return <FenceViewer fence={fence} parent={fences?.find(({ id }) => id === fence.parentId)} />;
  if (isOwner && fences && originalFence?.id === fenceId)
    return <FenceEditor fences={fences} key={fenceId} originalFence={originalFence} />;

  return (
    <Screen header={<TitleBar title={t('list.title')} />}>
      {fences ? (
        <NotFoundView
          action={{ label: t('editor.showFences'), onPress: () => router.dismissTo('/fences') }}
          title={t('editor.missingTitle')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
