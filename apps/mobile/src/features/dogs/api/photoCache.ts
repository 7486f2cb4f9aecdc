import { Image } from 'expo-image';

import { onSessionEnd } from '@/src/services/session';

export function clearPhotoCache(): void {
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}

onSessionEnd(clearPhotoCache);
