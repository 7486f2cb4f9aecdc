import { queryClient } from '@/src/services/queryClient';

import { cacheFence, cacheFenceSyncs, getFencesQueryOptions, requestFences } from './fenceCache';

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
