import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from './src/AppRoot';
import type { AppServices } from './src/services/appServices';
import { createMqttPushGateway } from './src/services/mqttPushGateway';

// The API serves the browser app, so there its address defaults to the page's origin.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' && window.location.origin);
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is missing: set it to the API's address.");

const tileUrl = process.env.EXPO_PUBLIC_MAP_TILE_URL;

const services: AppServices = {
  apiUrl,
  mapTileSource: tileUrl
    ? { urlTemplate: tileUrl, attribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION ?? '' }
    : null,
  pushGateway: createMqttPushGateway(),
};

registerRootComponent(() => <AppRoot services={services} />);
