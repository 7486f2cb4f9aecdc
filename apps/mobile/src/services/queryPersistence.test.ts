import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from './queryClient';
import { boundedPersister, offlinePersister } from './queryPersistence';
import { endSession, startSession } from './session';

const startNextSession = () => startSession({ token: 'second', userId: 'second' });

async function listStoredQueryKeys() {
  await jest.advanceTimersByTimeAsync(10);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('roamwell.query'));
}

beforeEach(() => {
  jest.useFakeTimers();
  startSession({ token: 'first', userId: 'first' });
});
afterEach(async () => {
  endSession();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

describe.each(Object.entries({ offlinePersister, boundedPersister }))('%s', (_name, persister) => {
  const fetchDogs = () =>
    queryClient.prefetchQuery({ queryKey: ['dogs'], queryFn: () => ['dog'], persister });

  test('drops a write that is pending at sign-out', async () => {
    await fetchDogs();
    endSession();
    expect(await listStoredQueryKeys()).toEqual([]);
  });

  test("drops a write that is pending at the next sign-in, and stores the next user's", async () => {
    await fetchDogs();
    startNextSession();
    expect(await listStoredQueryKeys()).toEqual([]);
    await fetchDogs();
    expect(await listStoredQueryKeys()).toHaveLength(1);
  });
});
