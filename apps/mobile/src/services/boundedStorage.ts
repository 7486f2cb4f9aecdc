import { deviceStorage } from './deviceStorage';
import { useSessionStore } from './session';

type Storage = Pick<typeof deviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** A view of `deviceStorage` that keeps the `maxItemCount` most recently written items. */
export function createBoundedStorage(indexKey: string, maxItemCount: number): Storage {
  let lastWrite = Promise.resolve();

  /** An item is in the index for as long as it is stored, so an interruption orphans none. */
  async function writeItem(key: string, value: string, session: unknown): Promise<void> {
    const storedKeys = JSON.parse((await deviceStorage.getItem(indexKey)) ?? '[]') as string[];
    // A sign-out has emptied the storage since this write was requested.
    if (session !== useSessionStore.getState()) return;
    const keys = [...new Set([key, ...storedKeys])];
    await Promise.all([
      ...keys.splice(maxItemCount).map(deviceStorage.removeItem),
      deviceStorage.setItem(indexKey, JSON.stringify(keys)),
      deviceStorage.setItem(key, value),
    ]);
  }

  return {
    getItem: deviceStorage.getItem,
    removeItem: deviceStorage.removeItem,
    setItem(key, value) {
      const session = useSessionStore.getState();
      const write = lastWrite.then(() => writeItem(key, value, session));
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
