import type { Map as LeafletMap } from 'leaflet';
import { createContext, useContext } from 'react';

type LeafletContextValue = {
  map: LeafletMap;
  /** Leaflet does not repeat overlays, so each goes on the copy of the world nearest to this. */
  referenceLng: number;
};

export const LeafletContext = createContext<LeafletContextValue | null>(null);

export function useLeaflet(): LeafletContextValue {
  const value = useContext(LeafletContext);
  if (!value) throw new Error('MapPin and MapShapes require a MapView ancestor');
  return value;
}
