import { expect, test, vi } from 'vitest';

import { Partition } from './partition';

const MEGABYTE = 1024 * 1024;

test('a full queue rejects even a small uplink, and accepts again once it has drained', async () => {
  const onRejected = vi.fn();
  const partition = new Partition({
    maxBatchSize: 500,
    commitBatch: async () => new Map(),
    onRejected,
  });
  const enqueueUplink = (byteLength) =>
    partition.enqueueUplink({ collarId: 'a', message: null }, byteLength);

  const results = await Promise.allSettled([63 * MEGABYTE, 2 * MEGABYTE, 1].map(enqueueUplink));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(onRejected).toHaveBeenCalledOnce();
  await expect(enqueueUplink(1)).resolves.toBeUndefined();
});
