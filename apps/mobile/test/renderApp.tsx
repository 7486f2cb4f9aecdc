import { join } from 'node:path';

import type { Topic } from '@roamwell/contracts/topics';
import type { ApiStandIn } from '@roamwell/dev/api-stand-in/server';
import { act, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import {
  Animated,
  FlatList,
  Modal,
  Pressable,
  ScrollView,
  SectionList,
  TextInput,
} from 'react-native';

import { AppProviders } from '@/src/AppProviders';
import { createMqttPushGateway } from '@/src/services/mqttPushGateway';
import { queryClient } from '@/src/services/queryClient';
import { endSession, startSession } from '@/src/services/session';

import { fakeMqtt } from './fakeMqtt';

const routes = getMockContext(join(__dirname, '../app'));
// Transforming modules during a render would block the stand-in until the app's calls time out.
routes.keys().forEach(routes);
void [Animated.View, FlatList, Modal, Pressable, ScrollView, SectionList, TextInput];

const pushGateway = createMqttPushGateway();

afterEach(() => {
  endSession();
  queryClient.clear();
});

/** Renders the whole app at `path`, signed in as `account` unless that is null. */
export function renderApp(
  { baseUrl }: ApiStandIn,
  account: { token: string; user: { id: string } } | null,
  path = '/',
) {
  if (account) startSession({ token: account.token, userId: account.user.id });
  return render(
    <AppProviders services={{ apiUrl: baseUrl, mapTileSource: null, pushGateway }}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>,
  );
}

/** Delivers an MQTT message, once the app has subscribed to `topic`. */
export async function publishMessage<Payload>(topic: Topic<Payload>, payload: Payload) {
  await waitFor(() => expect(fakeMqtt.getSubscribers(topic)).toHaveLength(1));
  await act(async () =>
    fakeMqtt.getSubscribers(topic)[0].emit('message', topic, JSON.stringify(payload)),
  );
}
