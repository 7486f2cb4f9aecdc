import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/AppRoot';
import type { AppServices } from '@/src/services/appServices';

import { FARM_ORIGIN } from '../demo-farm/layout';
import { createFakePushReceiver } from './fakePushReceiver';

// The dev servers run on the machine that served this bundle, which on a phone is not localhost.
// There, @expo/metro-runtime sets `window.location` to Metro's address.
const { hostname } = window.location;
const consoleHost = `${hostname}:${process.env.EXPO_PUBLIC_CONSOLE_PORT}`;

const services: AppServices = {
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  mapTileSource: {
    urlTemplate: `http://${consoleHost}/tiles/{z}/{x}/{y}.svg`,
    attribution: 'Demo map',
  },
  // South of the farm, since the welcome panel covers the lower half of the map.
  initialMapCamera: { lat: FARM_ORIGIN.lat - 0.0014, lng: FARM_ORIGIN.lng, zoom: 17 },
  pushGateway: createFakePushReceiver(`ws://${consoleHost}/push`),
};

registerRootComponent(() => <AppRoot services={services} />);
