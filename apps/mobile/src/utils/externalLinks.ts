import type { Position } from '@roamwell/domain/geometry';
import { Linking, Platform } from 'react-native';

import { showErrorToast } from '@/src/components/feedback/Toasts';

function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function buildWebSearchUrl(encodedQuery: string): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodedQuery}`;
}

/** A link that opens on any device, for a recipient without this app. */
export function buildPositionUrl(position: Position): string {
  return buildWebSearchUrl(formatCoordinates(position));
}

export function buildDirectionsUrl(destination: Position): string {
  const coordinates = formatCoordinates(destination);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=walking`;
}

export function buildNearbySearchUrl(query: string): string {
  const encodedQuery = encodeURIComponent(query);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?q=${encodedQuery}`
    : buildWebSearchUrl(encodedQuery);
}

/** Shows an error when no app on the device handles `url`. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}
