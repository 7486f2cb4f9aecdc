import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './boundedStorage';
import { deviceStorage } from './deviceStorage';
import { endSession } from './session';

afterEach(deviceStorage.removeAllItems);

test('evicts the least recently written items, also after a restart', async () => {
  const storage = createBoundedStorage('index', 2);
  await Promise.all(['a', 'b', 'a', 'c'].map((key) => storage.setItem(key, key)));
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['a', 'c', 'index']);

  await createBoundedStorage('index', 2).setItem('d', 'd');
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['c', 'd', 'index']);
});

test('drops a write that is pending at sign-out', async () => {
  const write = createBoundedStorage('index', 2).setItem('a', 'a');
  endSession();
  await write;
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
