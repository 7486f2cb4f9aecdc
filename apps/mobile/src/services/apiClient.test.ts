import { SERVER_TIME_HEADER } from '@roamwell/contracts/service';
import { HOUR_MS } from '@roamwell/domain/time';

import { sendRequest } from './apiClient';
import { useConnectivityStore } from './connectivity';
import { getServerNowMs } from './serverClock';
import { endSession, startSession, useSessionStore } from './session';

/** Sends a request that stays in flight until the test settles it. */
function startRequest(options?) {
  let resolveResponse, rejectResponse;
  const response = new Promise((resolve, reject) => {
    resolveResponse = resolve;
    rejectResponse = reject;
  });
  const adapter = jest.fn(() => response);
  const result = sendRequest({ url: '/dogs', adapter }, options).catch((error) => error);
  return {
    adapter,
    sendResponse(status = 200, serverTimeMs = Date.now(), data = {}) {
      const headers = { [SERVER_TIME_HEADER]: serverTimeMs, 'cache-control': 'no-store' };
      resolveResponse({ status, headers, data });
      return result;
    },
    failRequest() {
      rejectResponse(new Error('Timeout'));
      return result;
    },
  };
}

const isOffline = () => useConnectivityStore.getState().isOffline;

beforeEach(() => {
  jest.useFakeTimers();
  startSession({ token: 'first', userId: 'user' });
});
afterEach(() => {
  endSession();
  jest.useRealTimers();
});

test('is offline from a 15 s timeout until the next response', async () => {
  const request = startRequest();
  expect(await request.failRequest()).toMatchObject({ status: null, isTransient: true });
  expect(request.adapter.mock.calls[0][0].timeout).toBe(15_000);
  expect(isOffline()).toBe(true);
  await startRequest().sendResponse(404);
  expect(isOffline()).toBe(false);
});

test('stays online when a request times out after a later one was answered', async () => {
  const stalledRequest = startRequest();
  await startRequest().sendResponse();
  await stalledRequest.failRequest();
  expect(isOffline()).toBe(false);
});

test("treats a captive portal's 401 as offline, and keeps the session", async () => {
  await startRequest().sendResponse(401, null);
  expect(isOffline()).toBe(true);
  expect(useSessionStore.getState().credentials).not.toBeNull();
});

test('is offline while the API has no database, and not for another 503', async () => {
  const message = 'Roamwell is unavailable right now';
  const sendOutage = (code) => startRequest().sendResponse(503, Date.now(), { code, message });
  expect(await sendOutage('databaseUnavailable')).toMatchObject({ status: null, message });
  expect(isOffline()).toBe(true);
  expect(await sendOutage('adviceUnavailable')).toMatchObject({ status: 503 });
  expect(isOffline()).toBe(false);
});

test('ends the session only for a 401 to its own token', async () => {
  const earlierRequest = startRequest();
  startSession({ token: 'second', userId: 'user' });
  await earlierRequest.sendResponse(401);
  expect(useSessionStore.getState().credentials).not.toBeNull();
  await startRequest().sendResponse(401);
  expect(useSessionStore.getState().credentials).toBeNull();
});

test('keeps the clock offset of a fast response after a slow one', async () => {
  const offsetMs = -HOUR_MS;
  await startRequest().sendResponse(200, Date.now() + offsetMs);
  const slowRequest = startRequest();
  const serverTimeMs = Date.now() + offsetMs;
  jest.advanceTimersByTime(12_000);
  await slowRequest.sendResponse(200, serverTimeMs);
  expect(getServerNowMs()).toBe(Date.now() + offsetMs);
});

test('extends the timeout of a large transfer', async () => {
  const request = startRequest({ transferBytes: 400_000 });
  await request.sendResponse();
  expect(request.adapter.mock.calls[0][0].timeout).toBe(115_000);
});

test.each(['user', 'another user'])(
  'rejects a response from an ended session after a sign-in as %s, unless it is public',
  async (userId) => {
    const [request, publicRequest] = [startRequest(), startRequest({ isPublic: true })];
    endSession();
    startSession({ token: 'second', userId });
    expect(await request.sendResponse()).toMatchObject({ body: { code: 'sessionEnded' } });
    expect(await publicRequest.sendResponse()).toEqual({});
    expect(await startRequest().sendResponse()).toEqual({});
  },
);
