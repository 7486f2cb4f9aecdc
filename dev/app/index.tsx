import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/src/AppRoot';
import type { AppServices } from '@/src/services/appServices';
import { createMqttPushGateway } from '@/src/services/mqttPushGateway';

const services: AppServices = {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  mapTileSource: null,
  pushGateway: createMqttPushGateway(),
};

registerRootComponent(() => <AppRoot services={services} />);
