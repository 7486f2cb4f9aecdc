import { createContext } from 'react';

import type { MapLayer } from './MapView.types';

export const MapLayerContext = createContext<MapLayer>('standard');
