import { fenceEndpoints, MAX_FENCE_QUERY_IDS } from '@roamwell/contracts/fences';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';

import {
  cacheFence,
  cacheFenceSyncs,
  fetchFences,
  getFencesQueryOptions,
  requestFences,
} from './fenceCache';

jest.mock('@/src/services/apiClient', () => ({ callApi: jest.fn() }));

const { queryKey } = getFencesQueryOptions('household');

function buildFence(version, state) {
  return { id: 'fence', version, syncState: state, collars: [{ state, failureReason: null }] };
}

afterEach(() => queryClient.clear());

test.each([
  ['the cached version', 2, 'synced'],
  ['an older version', 1, 'pending'],
  ['a newer version', 3, 'pending'],
])('an acknowledgement of %s (%i) leaves the fence %s', (_name, version, expectedState) => {
  queryClient.setQueryData(queryKey, [buildFence(2, 'pending')]);
  cacheFenceSyncs('household', [buildFence(version, 'synced')]);
  expect(queryClient.getQueryData(queryKey)).toEqual([buildFence(2, expectedState)]);
});

test('stops showing Synced, and refetches, once a newer version exists', () => {
  queryClient.setQueryData(queryKey, [buildFence(2, 'synced')]);
  cacheFenceSyncs('household', [buildFence(3, 'synced')]);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: [buildFence(2, 'pending')],
    isInvalidated: true,
  });
});

test('keeps an acknowledgement that arrives before the response', async () => {
  const fences = await requestFences(async () => {
    cacheFenceSyncs('household', [buildFence(1, 'synced')]);
    return [buildFence(1, 'pending')];
  });
  expect(fences).toEqual([buildFence(1, 'synced')]);
});

test('ignores a list that was requested before an upload', async () => {
  queryClient.setQueryData(queryKey, [buildFence(1, 'synced')]);
  let resolveList;
  const list = new Promise((resolve) => (resolveList = resolve));
  const refetch = queryClient.prefetchQuery({ queryKey, queryFn: () => list, staleTime: 0 });
  cacheFence('household', 'fence', buildFence(2, 'pending'));
  resolveList([buildFence(1, 'synced')]);
  await refetch;
  expect(queryClient.getQueryData(queryKey)).toEqual([buildFence(2, 'pending')]);
});

const newFences = Array.from({ length: MAX_FENCE_QUERY_IDS + 1 }, (_, index) => ({
  ...buildFence(1, 'pending'),
  id: `new${index}`,
}));

test.each([
  ['nothing after an acknowledgement', [buildFence(2, 'synced')], []],
  ['nothing after a deletion', [], []],
  ['an edited fence', [buildFence(3, 'pending')], ['fence']],
  ['only the new fences', [buildFence(2, 'pending'), ...newFences.slice(0, 2)], ['new0,new1']],
  ['the whole list when the ids exceed the limit', newFences, [undefined]],
])('a refetch downloads %s', async (_name, syncs, expectedIdParameters) => {
  const polygon = [[1, 2]];
  const fences = syncs.map((sync) => ({ ...sync, polygon }));
  const listFences = jest.fn((ids) => fences.filter(({ id }) => ids?.includes(id) ?? true));
  jest.mocked(callApi).mockImplementation(async (endpoint, { query }) => ({
    items: endpoint === fenceEndpoints.listFences ? listFences(query.ids) : syncs,
  }));
  queryClient.setQueryData(queryKey, [{ ...buildFence(2, 'pending'), polygon }]);

  expect(await fetchFences('household')).toEqual(fences);
  expect(listFences.mock.calls.flat()).toStrictEqual(expectedIdParameters);
});
