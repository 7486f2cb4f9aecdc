import type { deviceStorage } from './deviceStorage';

type Storage = Pick<typeof deviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** A view of `storage` that keeps the `maxItemCount` most recently written items. */
export function createBoundedStorage(
  storage: Storage,
  indexKey: string,
  maxItemCount: number,
): Storage {
  let lastWrite = Promise.resolve();

  /** An item is in the index for as long as it is stored, so an interruption orphans none. */
  async function writeItem(key: string, value: string): Promise<void> {
    const storedKeys = JSON.parse((await storage.getItem(indexKey)) ?? '[]') as string[];
    const keys = [...new Set([key, ...storedKeys])];
    await Promise.all([
      ...keys.splice(maxItemCount).map(storage.removeItem),
      storage.setItem(indexKey, JSON.stringify(keys)),
      storage.setItem(key, value),
    ]);
  }

  return {
    ...storage,
    setItem(key, value) {
      const write = lastWrite.then(() => writeItem(key, value));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
