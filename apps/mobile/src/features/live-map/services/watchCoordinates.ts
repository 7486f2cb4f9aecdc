import { Accuracy, type LocationObjectCoords, watchPositionAsync } from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 2,
  // The watch restarts whenever the map opens, which must not bring up a system dialog.
  mayShowUserSettingsDialog: false,
};

/** Calls `listener` with each reading, or null on a failure. Returns a function that stops it. */
export function watchCoordinates(
  listener: (coordinates: LocationObjectCoords | null) => void,
): () => void {
  const reportFailure = (): void => listener(null);
  const subscription = watchPositionAsync(
    WATCH_OPTIONS,
    ({ coords }) => listener(coords),
    reportFailure,
  ).catch(reportFailure);
  return () => void subscription.then((started) => started?.remove());
}
