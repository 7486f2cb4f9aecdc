import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { largeValueStorage } from './largeValueStorage';
import { SESSION_STORAGE_KEY } from './session';

/**
 * AsyncStorage holds about 2 MB a value and 6 MB in all on Android, and 5 MB in a browser. A longer
 * value goes to `largeValueStorage`, and AsyncStorage holds a reference to it.
 */
const MAX_INLINE_LENGTH = 100_000;
const REFERENCE_PREFIX = 'large-value:';
/** `removeAllItems` keeps a key with this prefix, so the key must name the user that it is for. */
export const RETAINED_KEY_PREFIX = 'roamwell.retained.';

let lastOperation: Promise<unknown> = Promise.resolve();

/** An operation has several steps, so operations run one at a time in call order. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function parseReference(item: string | null): string | undefined {
  return item?.startsWith(REFERENCE_PREFIX) ? item.slice(REFERENCE_PREFIX.length) : undefined;
}

async function removeReferencedValue(item: string | null): Promise<void> {
  const valueId = parseReference(item);
  if (valueId) await largeValueStorage.removeValue(valueId);
}

async function readItem(key: string): Promise<string | null> {
  const item = await AsyncStorage.getItem(key);
  const valueId = parseReference(item);
  return valueId ? ((await largeValueStorage.readValue(valueId)) ?? null) : item;
}

/** The reference changes last, so an interrupted write leaves the previous value readable. */
async function writeItem(key: string, value: string): Promise<void> {
  const previousItem = await AsyncStorage.getItem(key);
  const valueId = value.length > MAX_INLINE_LENGTH ? randomUUID() : undefined;
  const item = valueId ? REFERENCE_PREFIX + valueId : value;
  try {
    if (valueId) await largeValueStorage.writeValue(valueId, value);
    await AsyncStorage.setItem(key, item);
  } catch (error) {
    await removeReferencedValue(item);
    throw error;
  }
  await removeReferencedValue(previousItem);
}

async function deleteItem(key: string): Promise<void> {
  const item = await AsyncStorage.getItem(key);
  await AsyncStorage.removeItem(key);
  await removeReferencedValue(item);
}

type ItemPredicate = (key: string, value: string) => boolean;

async function deleteMatchingItems(isMatch: ItemPredicate): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (isMatch(key, (await readItem(key)) ?? '')) await deleteItem(key);
  }
}

async function deleteAllItems(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  // In a browser, the same localStorage holds the session, which may already be the next user's.
  const retainedKeys = keys.filter(
    (key) => key === SESSION_STORAGE_KEY || key.startsWith(RETAINED_KEY_PREFIX),
  );
  await AsyncStorage.multiRemove(keys.filter((key) => !retainedKeys.includes(key)));

  const retainedItems = await Promise.all(retainedKeys.map((key) => AsyncStorage.getItem(key)));
  const retainedValueIds = retainedItems.map(parseReference);
  for (const valueId of await largeValueStorage.listValueIds()) {
    if (!retainedValueIds.includes(valueId)) await largeValueStorage.removeValue(valueId);
  }
}

/** Storage for the signed-in user's data, as JSON text of any size. The end of a session empties it. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => enqueueOperation(() => readItem(key)),
  setItem: (key: string, value: string): Promise<void> =>
    enqueueOperation(() => writeItem(key, value)),
  removeItem: (key: string): Promise<void> => enqueueOperation(() => deleteItem(key)),
  removeMatchingItems: (isMatch: ItemPredicate): Promise<void> =>
    enqueueOperation(() => deleteMatchingItems(isMatch)),
  removeAllItems: (): Promise<void> => enqueueOperation(deleteAllItems),
};
