import type { LocationObjectCoords } from 'expo-location';

/** expo-location's browser watch ignores the requested accuracy and reports no errors. */
export function watchCoordinates(
  listener: (coordinates: LocationObjectCoords | null) => void,
): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => listener(coords),
    () => listener(null),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
