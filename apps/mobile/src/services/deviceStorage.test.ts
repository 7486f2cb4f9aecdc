import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';

import { deviceStorage, RETAINED_KEY_PREFIX } from './deviceStorage';

const LARGE_VALUE = 'ü'.repeat(3_000_000);

function countFiles() {
  const directory = new Directory(Paths.document, 'large-values');
  return directory.exists ? directory.list().length : 0;
}

afterEach(deviceStorage.removeAllItems);

test("keeps a value above Android's limit out of AsyncStorage", async () => {
  await deviceStorage.setItem('key', LARGE_VALUE);
  expect((await AsyncStorage.getItem('key')).length).toBeLessThan(100);
  expect((await deviceStorage.getItem('key')) === LARGE_VALUE).toBe(true);
});

test('applies concurrent writes in call order and leaves no replaced file', async () => {
  await Promise.all(
    [LARGE_VALUE, LARGE_VALUE, 'small'].map((value) => deviceStorage.setItem('key', value)),
  );
  expect(await deviceStorage.getItem('key')).toBe('small');
  expect(countFiles()).toBe(0);
});

test('rejects a failed write and keeps the previous value', async () => {
  await deviceStorage.setItem('key', LARGE_VALUE);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await expect(deviceStorage.setItem('key', `${LARGE_VALUE}!`)).rejects.toThrow('disk full');
  expect((await deviceStorage.getItem('key')) === LARGE_VALUE).toBe(true);
  expect(countFiles()).toBe(1);
});

test.each(['removeItem', 'removeAllItems'])('%s deletes the file too', async (method) => {
  await deviceStorage.setItem('key', LARGE_VALUE);
  await deviceStorage[method]('key');
  expect(await deviceStorage.getItem('key')).toBeNull();
  expect(countFiles()).toBe(0);
});

test('removeAllItems keeps a retained item and its file', async () => {
  const retainedKey = `${RETAINED_KEY_PREFIX}key`;
  for (const key of ['key', retainedKey]) await deviceStorage.setItem(key, LARGE_VALUE);
  await deviceStorage.removeAllItems();
  expect((await deviceStorage.getItem(retainedKey)) === LARGE_VALUE).toBe(true);
  expect(countFiles()).toBe(1);
  await deviceStorage.removeItem(retainedKey);
});
