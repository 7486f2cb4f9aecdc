import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
