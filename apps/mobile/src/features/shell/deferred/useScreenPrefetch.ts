import { useEffect } from 'react';

import { useDogs } from '@/src/features/dogs/hooks/useDogs';

import { loadDeferredScreens } from './getDeferredScreen';

/** Fetches the other screens once the pins have their data, so that they open without a network. */
export function useScreenPrefetch(): void {
  const { isPending } = useDogs();
  useEffect(() => {
    if (!isPending) loadDeferredScreens();
  }, [isPending]);
}
