import type { PushReceiver } from '@roamwell/contracts/push';
import type { Position } from '@roamwell/domain/geometry';
import { createContext, useContext } from 'react';

/** Tiles for the browser map. `urlTemplate` has `{z}`, `{x}` and `{y}`. */
export type MapTileSource = { urlTemplate: string; attribution: string };

/** What an entry point hands to `AppRoot`. */
export type AppServices = {
  apiUrl: string;
  mapTileSource: MapTileSource | null;
  /** What the map shows until it has a dog or fence to frame. The default is the whole world. */
  initialMapCamera?: Position & { zoom: number };
  pushGateway: PushReceiver;
};

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}
