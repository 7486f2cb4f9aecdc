import { useDogs } from '@/src/features/dogs/hooks/useDogs';

import { type FenceStatus, getFenceStatus } from '../utils/fenceStatus';
import type { LocalFence } from '../utils/mergeFences';
import { useOutbox } from './useOutbox';

export function useFenceStatus(fence: LocalFence): FenceStatus {
  const { data: dogs = [] } = useDogs();
  const hasStorageError = useOutbox((state) => state.hasStorageError);
  return getFenceStatus(fence, dogs, hasStorageError);
}
