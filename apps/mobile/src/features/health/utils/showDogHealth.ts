import { router } from 'expo-router';

/** Returns from a stacked screen to the Health tab, with `dogId` selected. */
export function showDogHealth(dogId: string): void {
  router.dismissTo(`/health?dogId=${dogId}`);
}
