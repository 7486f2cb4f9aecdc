import type { ComponentType } from 'react';

import * as deferredScreens from './deferredScreens';

/** A phone's bundle holds every screen, so there is nothing to fetch. */
export function loadDeferredScreens(): void {}

export function getDeferredScreen(screenName: keyof typeof deferredScreens): ComponentType {
  const screens: Record<typeof screenName, ComponentType> = deferredScreens;
  return screens[screenName];
}
