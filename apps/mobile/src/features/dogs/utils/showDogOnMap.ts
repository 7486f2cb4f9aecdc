import { router } from 'expo-router';

/** Closes the screens above the tabs, so that Back does not return to a finished step. */
export function showDogOnMap(dogId: string): void {
  router.dismissTo({ pathname: '/', params: { dogId } });
}
