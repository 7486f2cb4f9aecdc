import { create } from 'zustand';

type Connectivity = {
  /** True from an API call that gets no answer until one that does. */
  isOffline: boolean;
  /** True while the MQTT connection is open. */
  isLive: boolean;
};

export const useConnectivityStore = create<Connectivity>(() => ({
  isOffline: false,
  isLive: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
