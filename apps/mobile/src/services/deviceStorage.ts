import AsyncStorage from '@react-native-async-storage/async-storage';

/** Storage for the signed-in user's data. Signing out empties it. */
export const deviceStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
  removeAllItems: (): Promise<void> => AsyncStorage.clear(),
};
