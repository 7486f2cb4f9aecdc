import { router } from 'expo-router';

import { useSessionStore } from '@/src/services/session';

/** Goes back, or to the first screen when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useSessionStore.getState().credentials ? '/' : '/sign-in');
}
