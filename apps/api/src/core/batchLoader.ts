import { setTimeout } from 'node:timers/promises';

type Batch<Value> = { keys: string[]; values: Promise<Map<string, Value>> };

/** Lets the next batch fill. A lookup after a longer pause starts at once. */
const LOAD_INTERVAL_MS = 10;

/**
 * Returns a lookup function that runs one `loadValues` call at a time. Lookups made meanwhile share
 * the next call, so none gets a value that was read before it began.
 */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let openBatch: Batch<Value> | undefined;
  let previousLoad: Promise<unknown> = Promise.resolve();

  function createBatch(): Batch<Value> {
    const keys: string[] = [];
    const values = previousLoad.then(() => {
      openBatch = undefined;
      return loadValues(keys);
    });
    previousLoad = Promise.allSettled([values]).then(() => setTimeout(LOAD_INTERVAL_MS));
    return { keys, values };
  }

  return async (key) => {
    openBatch ??= createBatch();
    openBatch.keys.push(key);
    return (await openBatch.values).get(key);
  };
}
