import { deviceStorage } from './deviceStorage';

type Storage = Pick<typeof deviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** A view of `deviceStorage` that keeps the `maxItemCount` most recently written items. */
export function createBoundedStorage(indexKey: string, maxItemCount: number): Storage {
  let lastWrite = Promise.resolve();

  /** An item is in the index for as long as it is stored, so an interruption orphans none. */
  async function writeItem(key: string, value: string): Promise<void> {
    const storedKeys = JSON.parse((await deviceStorage.getItem(indexKey)) ?? '[]') as string[];
    const keys = [...new Set([key, ...storedKeys])];
    await Promise.all(keys.splice(maxItemCount).map(deviceStorage.removeItem));
    await deviceStorage.setItem(indexKey, JSON.stringify(keys));
    await deviceStorage.setItem(key, value);
  }

  return {
    getItem: deviceStorage.getItem,
    removeItem: deviceStorage.removeItem,
    setItem(key, value) {
      const write = lastWrite.then(() => writeItem(key, value));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
