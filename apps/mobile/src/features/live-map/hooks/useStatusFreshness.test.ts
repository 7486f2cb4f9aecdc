import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { queryClient } from '@/src/services/queryClient';

import { useStatusFreshness } from './useStatusFreshness';

const HOUSEHOLD_ID = 'household';
const NOW_MS = Date.parse('2027-01-01T12:00:00Z');
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

function cacheDogs(updatedAt) {
  queryClient.setQueryData(getDogsQueryOptions(HOUSEHOLD_ID).queryKey, [], { updatedAt });
}

function enterForeground(nowMs) {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  act(() => appStateListeners.forEach((listener) => listener('active')));
  dateSpy.mockRestore();
}

afterEach(() => queryClient.clear());

test('a return to the foreground outdates an old status until the next one arrives', async () => {
  cacheDogs(NOW_MS);
  const { result } = renderHook(() => useStatusFreshness(HOUSEHOLD_ID));
  enterForeground(NOW_MS + 5000);
  expect(result.current).toBe('current');

  enterForeground(NOW_MS + 60_000);
  expect(result.current).toBe('refreshing');

  cacheDogs(NOW_MS + 61_000);
  await waitFor(() => expect(result.current).toBe('current'));
});
