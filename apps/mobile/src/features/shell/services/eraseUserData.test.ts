import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { dismissAllNotificationsAsync } from 'expo-notifications';

import { eraseUserData } from './eraseUserData';

test('erases what an earlier process stored, with no screen opened and no session listener', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const reportDirectory = new Directory(Paths.cache, 'reports');
  reportDirectory.create({ idempotent: true });
  await AsyncStorage.setItem('roamwell.query-["plans"]', '{}');

  eraseUserData();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(reportDirectory.exists).toBe(false);
  expect(clearDiskCache).toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});
