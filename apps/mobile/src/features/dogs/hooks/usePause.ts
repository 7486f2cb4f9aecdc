import type { Dog } from '@roamwell/contracts/dogs';
import { pauseEndpoints, type PauseRequest } from '@roamwell/contracts/pauses';
import type { DogStatus } from '@roamwell/contracts/tracking';

import { useServerNow } from '@/src/hooks/useServerNow';
import { callApi } from '@/src/services/apiClient';

import { type DogMutation, useDogMutation } from './useDogMutation';

/** A cached pause ends on time without the server, as it does on the collar. */
export function useActivePause({ status: { pause } }: Dog): DogStatus['pause'] {
  const nowMs = useServerNow();
  return pause && Date.parse(pause.until) > nowMs ? pause : null;
}

export function useStartPause(id: string): DogMutation<PauseRequest> {
  return useDogMutation((body) => callApi(pauseEndpoints.startPause, { params: { id }, body }));
}

export function useEndPause(id: string): DogMutation<void> {
  return useDogMutation(() => callApi(pauseEndpoints.endPause, { params: { id } }));
}
