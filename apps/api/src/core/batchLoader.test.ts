import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createBatchLoader } from './batchLoader';

test('lookups during a load share the next one, even after a failure', async () => {
  const loads = [];
  const loadValue = createBatchLoader(
    (keys) => new Promise((resolve, reject) => loads.push({ keys, resolve, reject })),
  );
  const firstLookup = loadValue('a');
  await setImmediate();
  const laterLookups = Promise.all(['a', 'b'].map(loadValue));
  await setImmediate();
  expect(loads.map(({ keys }) => keys)).toEqual([['a']]);

  loads[0].reject(new Error('Unavailable'));
  await expect(firstLookup).rejects.toThrow('Unavailable');
  await expect.poll(() => loads.map(({ keys }) => keys)).toEqual([['a'], ['a', 'b']]);
  loads[1].resolve(new Map([['a', 1]]));
  expect(await laterLookups).toEqual([1, undefined]);
});
