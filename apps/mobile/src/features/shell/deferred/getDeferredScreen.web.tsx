import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { QueryFallback } from '@/src/components/feedback/QueryFallback';
import { Screen } from '@/src/components/layout/Screen';
import { ApiError } from '@/src/services/apiError';

import type * as deferredScreens from './deferredScreens';

const RETRY_DELAY_MS = 3000;

type ChunkState = { screens?: typeof deferredScreens; error?: ApiError };

// React.lazy keeps a failed import until the page is reloaded, so the state is held here.
const useChunkStore = create<ChunkState>(() => ({}));
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Fetches the chunk of deferred screens, and retries until it arrives. */
export function loadDeferredScreens(): void {
  if (useChunkStore.getState().screens) return;
  import('./deferredScreens').then(
    (screens) => useChunkStore.setState({ screens }),
    () => {
      useChunkStore.setState({ error: new ApiError(null) });
      clearTimeout(retryTimer);
      retryTimer = setTimeout(loadDeferredScreens, RETRY_DELAY_MS);
    },
  );
}

export function getDeferredScreen(screenName: keyof typeof deferredScreens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const { screens, error } = useChunkStore();
    useEffect(() => loadDeferredScreens(), []);
    const LoadedScreen = screens?.[screenName];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen>
        <QueryFallback query={{ error, refetch: loadDeferredScreens }} />
      </Screen>
    );
  };
}
