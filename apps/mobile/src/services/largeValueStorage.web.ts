import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('roamwell', 'large-values');

/** One IndexedDB record per value, for `deviceStorage` only. */
export const largeValueStorage = {
  readValue: (id: string): Promise<string | undefined> => get(id, store),
  writeValue: (id: string, value: string): Promise<void> => set(id, value, store),
  removeValue: (id: string): Promise<void> => del(id, store),
  listValueIds: (): Promise<string[]> => keys(store),
};
