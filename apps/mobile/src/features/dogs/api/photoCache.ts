import { Image } from 'expo-image';

export function clearPhotoCache(): void {
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}
