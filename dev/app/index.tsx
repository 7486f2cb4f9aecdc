import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppRoot } from '@/src/AppRoot';
import type { AppServices } from '@/src/services/appServices';

import { createFakePushReceiver } from './fakePushReceiver';

// The dev servers run on the machine that served this bundle, which on a phone is not localhost.
const { hostname } =
  Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
const consoleHost = `${hostname}:${process.env.EXPO_PUBLIC_CONSOLE_PORT}`;

const services: AppServices = {
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  mapTileSource: {
    urlTemplate: `http://${consoleHost}/tiles/{z}/{x}/{y}.svg`,
    attribution: 'Demo map',
  },
  pushGateway: createFakePushReceiver(`ws://${consoleHost}/push`),
};

registerRootComponent(() => <AppRoot services={services} />);
