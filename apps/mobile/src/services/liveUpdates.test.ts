import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';

import { fakeMqtt } from '@/test/fakeMqtt';

import { ApiError } from './apiError';
import { deviceStorage } from './deviceStorage';
import { startLiveUpdates } from './liveUpdates';
import { invalidateResource, queryClient } from './queryClient';
import { offlinePersister } from './queryPersistence';
import { endSession, onSessionEnd, startSession } from './session';

const CREDENTIALS = { token: 'token', userId: 'user' };
const queryKey = ['dogs'];

let stopLiveUpdates;
let observer;

function observeQuery(queryFn, options = {}) {
  observer = new QueryObserver(queryClient, { queryKey, queryFn, ...options });
  observer.subscribe(() => undefined);
}

function createSlowFetch(data) {
  return () => new Promise((resolve) => setTimeout(resolve, 3000, data));
}

// In the app, `RootLayout` registers this.
onSessionEnd(deviceStorage.removeAllItems);

beforeEach(async () => {
  jest.useFakeTimers();
  fakeMqtt.clients.length = 0;
  startSession(CREDENTIALS);
  stopLiveUpdates = startLiveUpdates(CREDENTIALS);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  stopLiveUpdates();
  observer?.destroy();
  endSession();
  jest.useRealTimers();
});

test('retries a failed refetch although a live message patched the query since', async () => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('synced')
    .mockRejectedValueOnce(new ApiError(500))
    .mockResolvedValue('failed');
  observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(0);
  await invalidateResource('dogs');
  queryClient.setQueryData(queryKey, 'synced, with a new fix');

  await jest.advanceTimersByTimeAsync(60_000);
  expect(queryClient.getQueryData(queryKey)).toBe('failed');
  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('refetches a query that changed during its first fetch', async () => {
  const queryFn = jest.fn().mockImplementationOnce(createSlowFetch('old')).mockResolvedValue('new');
  observeQuery(queryFn);
  void invalidateResource('dogs');

  await jest.advanceTimersByTimeAsync(60_000);
  expect(queryClient.getQueryData(queryKey)).toBe('new');
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('backs off while connections drop at once, and starts over after a stable one', async () => {
  async function expectReconnectDelay(maxDelayMs) {
    const clientCount = fakeMqtt.clients.length;
    fakeMqtt.clients.at(-1).emit('close');
    const closedAtMs = Date.now();
    while (fakeMqtt.clients.length === clientCount) await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - closedAtMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(Date.now() - closedAtMs).toBeLessThanOrEqual(maxDelayMs);
  }
  for (const delayS of [1, 2, 4, 8, 16, 30, 30]) await expectReconnectDelay(delayS * 1000);
  await jest.advanceTimersByTimeAsync(10_000);
  await expectReconnectDelay(1000);
});

test('signing out leaves nothing stored, also with a patch and a fetch in flight', async () => {
  observeQuery(createSlowFetch('position'), { persister: offlinePersister });
  await jest.advanceTimersByTimeAsync(4000);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
  queryClient.setQueryData(queryKey, 'newer position');
  void invalidateResource('dogs');

  endSession();
  await jest.advanceTimersByTimeAsync(4000);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
