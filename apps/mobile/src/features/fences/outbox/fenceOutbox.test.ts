import { randomUUID } from 'node:crypto';

import { fenceEndpoints } from '@roamwell/contracts/fences';
import { createRectangle } from '@roamwell/test/support/coordinates';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';
import { waitFor } from '@testing-library/react-native';

import { callApi, setApiUrl } from '@/src/services/apiClient';
import { ApiError } from '@/src/services/apiError';
import { deviceStorage } from '@/src/services/deviceStorage';
import { endSession, onSessionEnd, startSession, useSessionStore } from '@/src/services/session';
import { createHousehold } from '@/test/household';

import { uploadEdit } from '../api/uploadEdit';
import { getFenceStatus } from '../utils/fenceStatus';
import { mergeFences } from '../utils/mergeFences';
import { createOutbox } from './createOutbox';
import {
  deleteFence,
  discardAllEdits,
  fenceOutbox,
  retryFailedEdit,
  retryStorageWrite,
  saveFence,
} from './fenceOutbox';

jest.mock('@/src/services/apiClient', () => ({
  ...jest.requireActual('@/src/services/apiClient'),
  callApi: jest.fn(),
}));

const sendToServer = jest.requireActual('@/src/services/apiClient').callApi;
const transport = jest.mocked(callApi);
let household;

const getEdits = () => fenceOutbox.store.getState().edits;
const getStoredFences = () => household.api.tables.fences;
const getLocalFences = () =>
  mergeFences(
    getStoredFences().map((fence) => ({ ...fence })),
    getEdits(),
  );
const getLocalFence = (fenceId) => getLocalFences().find(({ id }) => id === fenceId);
const getSentMethods = () => transport.mock.calls.map(([{ method }]) => method);
const rejectAsUnreachable = () => Promise.reject(new ApiError(null));
const dropResponse = (...request) => sendToServer(...request).then(rejectAsUnreachable);
const flushMicrotasks = () => new Promise((resolve) => setTimeout(resolve));

async function saveDraft(overrides, original?) {
  const fenceId = original?.id ?? randomUUID();
  const { name, type, parentId, polygon, enabled } = buildFenceBody({ ...original, ...overrides });
  const draft = { content: { name, type, parentId, polygon, enabled }, areaAcres: 1 };
  await saveFence({ fenceId, householdId: household.householdId, draft }, original);
  return fenceId;
}

function saveChild(parentId) {
  return saveDraft({
    name: 'Pond',
    type: 'restricted',
    parentId,
    polygon: createRectangle(10, 10, 60, 60),
  });
}

function disconnectNetwork() {
  transport.mockImplementation(rejectAsUnreachable);
}

function waitForUploads() {
  return waitFor(() => expect(getEdits().filter(({ failure }) => !failure)).toEqual([]));
}

async function reconnectNetwork() {
  await flushMicrotasks();
  transport.mockReset().mockImplementation(sendToServer);
  await fenceOutbox.flushEdits();
  await waitForUploads();
}

function signIn({ token, user }) {
  startSession({ token, userId: user.id });
}

function flushAfterRestart() {
  const outbox = createOutbox(uploadEdit);
  outbox.selectUser(household.owner.user.id);
  return outbox.flushEdits();
}

// In the app, `RootLayout` registers this.
onSessionEnd(deviceStorage.removeAllItems);

beforeEach(async () => {
  household = await createHousehold();
  setApiUrl(household.api.baseUrl);
  signIn(household.owner);
  transport.mockReset().mockImplementation(sendToServer);
});
afterEach(() => endSession());

test('coalesces offline edits of one fence into one request', async () => {
  disconnectNetwork();
  const fenceId = await saveDraft({ name: 'First' });
  await saveDraft({ name: 'Unrelated' });
  await saveDraft({ name: 'Second' }, getLocalFence(fenceId));
  expect(getFenceStatus(getLocalFence(fenceId), [], false).label).toBe('Saved on this phone');
  await reconnectNetwork();
  expect(getSentMethods()).toEqual(['POST', 'POST']);
  expect(transport.mock.lastCall[1].body).toMatchObject({
    id: fenceId,
    householdId: household.householdId,
  });
  expect(getLocalFence(fenceId).storedFence).toMatchObject({ name: 'Second', version: 1 });
});

test('replays dependent edits of a parent and its child in order', async () => {
  disconnectNetwork();
  const parentId = await saveDraft({});
  const childId = await saveChild(parentId);
  await saveDraft({ polygon: createRectangle(0, 0, 300, 100) }, getLocalFence(parentId));
  await saveDraft({ polygon: createRectangle(210, 10, 260, 60) }, getLocalFence(childId));
  await saveDraft({ polygon: createRectangle(200, 0, 300, 100) }, getLocalFence(parentId));
  const expectedPolygons = getLocalFences().map(({ polygon }) => polygon);
  await reconnectNetwork();
  expect(getEdits()).toEqual([]);
  expect(getStoredFences().map(({ polygon }) => polygon)).toEqual(expectedPolygons);
});

test('uploads after a restart, and nothing after a second restart', async () => {
  const { id } = await household.addFence();
  disconnectNetwork();
  await deleteFence(getLocalFence(id), []);
  await saveDraft({ name: 'Meadow' });
  await flushMicrotasks();
  fenceOutbox.store.setState({ edits: [] });
  await reconnectNetwork();
  await flushAfterRestart();
  await flushAfterRestart();
  expect(getSentMethods()).toEqual(['DELETE', 'POST']);
  expect(getStoredFences()).toMatchObject([{ name: 'Meadow', version: 1 }]);
});

describe.each([
  ['create', 1],
  ['update', 2],
])('when the response to a %s is lost', (operation, version) => {
  let fenceId;
  beforeEach(async () => {
    const original =
      operation === 'update' ? getLocalFence((await household.addFence()).id) : undefined;
    disconnectNetwork();
    transport.mockImplementationOnce(dropResponse);
    fenceId = await saveDraft({ name: 'First' }, original);
    await waitFor(() => expect(getStoredFences()).toMatchObject([{ name: 'First' }]));
  });

  test('repeats it without a duplicate or a new version', async () => {
    await reconnectNetwork();
    expect(getEdits()).toEqual([]);
    expect(getStoredFences()).toMatchObject([{ name: 'First', version }]);
  });

  test('applies a later edit without a conflict', async () => {
    await saveDraft({ name: 'Second' }, getLocalFence(fenceId));
    await saveDraft({ name: 'Third' }, getLocalFence(fenceId));
    await reconnectNetwork();
    expect(getStoredFences()).toMatchObject([{ name: 'Third', version: version + 1 }]);
  });

  test('applies a later deletion', async () => {
    await deleteFence(getLocalFence(fenceId), []);
    await reconnectNetwork();
    expect(getLocalFences()).toEqual([]);
  });
});

test('keeps an edit made while the previous one is in flight', async () => {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  transport.mockImplementationOnce((...request) => release.then(() => sendToServer(...request)));
  const fenceId = await saveDraft({ name: 'First' });
  await flushMicrotasks();
  await saveDraft({ name: 'Second' }, getLocalFence(fenceId));
  releaseResponse();
  await waitForUploads();
  expect(getSentMethods()).toEqual(['POST', 'PUT']);
  expect(getStoredFences()).toMatchObject([{ name: 'Second', version: 2 }]);
});

test('reports no conflict when a draft uploads while the editor has it open', async () => {
  const { id } = await household.addFence();
  disconnectNetwork();
  await saveDraft({ name: 'First' }, getLocalFence(id));
  const openedFence = getLocalFence(id);
  await reconnectNetwork();
  await saveDraft({ name: 'Second' }, openedFence);
  await waitForUploads();
  expect(getStoredFences()).toMatchObject([{ name: 'Second', version: 3 }]);
});

test.each([429, 503, null])('retries by itself after status %s, in order', async (status) => {
  transport.mockImplementation(() => Promise.reject(new ApiError(status)));
  await Promise.all([saveDraft({ name: 'First' }), saveDraft({ name: 'Second' })]);
  await flushMicrotasks();
  expect(getEdits()).toMatchObject([{ failure: null }, { failure: null }]);
  transport.mockImplementation(sendToServer);
  await waitForUploads();
  expect(getStoredFences()).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

test('uploads past an edit that always times out, except for its child', async () => {
  transport.mockImplementation((...request) =>
    request[1].body.name === 'Ranch' ? rejectAsUnreachable() : sendToServer(...request),
  );
  await saveChild(await saveDraft({ name: 'Ranch' }));
  await saveDraft({ name: 'Garden' });
  await waitFor(() => expect(getEdits()).toMatchObject([{ failure: null }, { failure: null }]));
  expect(getStoredFences()).toMatchObject([{ name: 'Garden' }]);
  await reconnectNetwork();
  expect(getStoredFences()).toMatchObject([
    { name: 'Garden' },
    { name: 'Ranch' },
    { name: 'Pond' },
  ]);
});

test('keeps the draft of a refused edit and uploads the next', async () => {
  transport.mockRejectedValueOnce(
    new ApiError(403, { code: 'forbidden', message: 'Only the owner can do that' }),
  );
  const refusedId = await saveDraft({ name: 'Refused' });
  await saveDraft({ name: 'Valid' });
  await waitForUploads();
  expect(getStoredFences()).toMatchObject([{ name: 'Valid' }]);
  expect(getFenceStatus(getLocalFence(refusedId), [], false)).toMatchObject({
    label: 'Failed',
    detail: 'Only the owner can do that',
  });

  await retryFailedEdit(refusedId);
  await waitForUploads();
  expect(getStoredFences()).toMatchObject([{ name: 'Valid' }, { name: 'Refused' }]);
});

test('creates a fence again under a new id when another phone deleted it', async () => {
  const { id } = await household.addFence();
  const openedFence = getLocalFence(id);
  await household.owner.call(fenceEndpoints.deleteFence, { params: { id } });
  await saveDraft({ name: 'Mine' }, openedFence);
  await waitForUploads();
  expect(getFenceStatus(getLocalFence(id), [], false).label).toBe('Deleted on another phone');

  await retryFailedEdit(id);
  await waitForUploads();
  expect(getStoredFences()).toMatchObject([{ name: 'Mine', id: expect.not.stringMatching(id) }]);
});

test('leaves no draft behind when a parent is deleted with a queued child', async () => {
  disconnectNetwork();
  const parentId = await saveDraft({});
  const childId = await saveChild(parentId);
  await deleteFence(getLocalFence(parentId), [getLocalFence(childId)]);
  await reconnectNetwork();
  expect([...getEdits(), ...getStoredFences()]).toEqual([]);
});

test('reports a failed storage write until one succeeds', async () => {
  disconnectNetwork();
  jest.spyOn(deviceStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const fenceId = await saveDraft({});
  const getLabel = () =>
    getFenceStatus(getLocalFence(fenceId), [], fenceOutbox.store.getState().hasStorageError).label;
  expect(getLabel()).toBe('Not saved yet');
  await retryStorageWrite();
  expect(getLabel()).toBe('Saved on this phone');
});

test("keeps edits after a 401 for the same user's next sign-in, and from every other user", async () => {
  const { api, owner, member } = household;
  api.tables.userIdsByToken.delete(owner.token);
  await saveDraft({ name: 'Meadow' });
  await waitFor(() => expect(useSessionStore.getState().credentials).toBeNull());
  expect(getEdits()).toEqual([]);

  signIn(member);
  await reconnectNetwork();
  expect([...getEdits(), ...getSentMethods()]).toEqual([]);
  await discardAllEdits();

  api.tables.userIdsByToken.set(owner.token, owner.user.id);
  signIn(owner);
  await reconnectNetwork();
  expect(getStoredFences()).toMatchObject([{ name: 'Meadow' }]);
});

test('gives the next user no edit that is saved while the session changes', async () => {
  const save = saveDraft({});
  signIn(household.member);
  await save;
  await reconnectNetwork();

  expect([...getEdits(), ...getSentMethods()]).toEqual([]);
});

test('repeats an edit whose token was replaced during its upload', async () => {
  transport.mockRejectedValueOnce(new ApiError(401));
  await saveDraft({ name: 'Meadow' });
  await waitForUploads();

  expect(getStoredFences()).toMatchObject([{ name: 'Meadow' }]);
});

describe('with edits in the version 1 format', () => {
  beforeEach(async () => {
    disconnectNetwork();
    await saveDraft({ name: 'Meadow' });
    const json = JSON.stringify(getEdits());
    await discardAllEdits();
    await reconnectNetwork();
    await deviceStorage.setItem('roamwell.fenceOutbox.v1', json);
  });

  test('uploads them once', async () => {
    await flushAfterRestart();
    await flushAfterRestart();

    expect(getSentMethods()).toEqual(['POST']);
    expect(getStoredFences()).toMatchObject([{ name: 'Meadow' }]);
  });

  test('does not give them to the next user', async () => {
    signIn(household.member);
    await reconnectNetwork();

    expect([...getEdits(), ...getSentMethods()]).toEqual([]);
  });
});
