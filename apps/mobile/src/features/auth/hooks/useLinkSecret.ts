import { useLocalSearchParams } from 'expo-router';

/** An e-mailed link has the secret in its fragment, and a `roamwell://` link in its query. */
export function useLinkSecret(name: string): string {
  const params = useLocalSearchParams<Record<string, string>>();
  return String(params[name] ?? new URLSearchParams(params['#']).get(name) ?? '');
}
