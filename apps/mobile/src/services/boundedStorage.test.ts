import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './boundedStorage';
import { deviceStorage } from './deviceStorage';

afterEach(deviceStorage.removeAllItems);

test('evicts the least recently written items, also after a restart', async () => {
  const storage = createBoundedStorage(deviceStorage, 'index', 2);
  await Promise.all(['a', 'b', 'a', 'c'].map((key) => storage.setItem(key, key)));
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['a', 'c', 'index']);

  await createBoundedStorage(deviceStorage, 'index', 2).setItem('d', 'd');
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['c', 'd', 'index']);
});
