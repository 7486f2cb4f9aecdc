import { randomUUID } from 'node:crypto';

import { type Alert, alertEndpoints } from '@roamwell/contracts/alerts';
import { getCommandTopic, getHouseholdTopic, getPushTopic } from '@roamwell/contracts/topics';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { createHousehold } from '@/test/household';
import { publishMessage, renderApp } from '@/test/renderApp';

const notifications = jest.mocked(Notifications);

function setPermission(granted: boolean, canAskAgain = false) {
  const status = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(status);
}

/** The alert is for the second dog, which the Map does not select by itself. */
async function createScenario() {
  const { api, owner, householdId, addDog } = await createHousehold();
  await addDog();
  const dog = await addDog({ name: 'Juniper' });
  const confirmedIds: string[] = [];
  api.setHandler(
    alertEndpoints.confirmAlertDelivery,
    ({ params }) => void confirmedIds.push(params.id),
  );

  function addAlert() {
    const alert: Alert = {
      id: randomUUID(),
      householdId,
      dogId: dog.id,
      kind: 'fenceExit',
      ts: new Date().toISOString(),
      title: 'Juniper left Yard',
      message: 'Seen past the fence at 3:42 PM.',
      payload: { cause: 'movement', fenceName: 'Yard', isPast: false, returnedAt: null },
      readBy: [],
    };
    api.tables.alerts.push(alert);
    return alert;
  }
  return { api, owner, addAlert, confirmedIds, pushTopic: getPushTopic(owner.user.id) };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
  AppState.currentState = 'active';
});

test('shows a repeated push once, keeps its toast over a lesser alert, and opens the dog', async () => {
  const { api, owner, addAlert, confirmedIds, pushTopic } = await createScenario();
  renderApp(api, owner);
  await screen.findByText('Recall Biscuit');

  const alert = addAlert();
  await publishMessage(pushTopic, alert);
  await publishMessage(pushTopic, alert);
  const batteryId = randomUUID();
  const payload = { batteryPct: 20, thresholdPct: 20 };
  await publishMessage(pushTopic, { ...alert, id: batteryId, kind: 'lowBattery', payload });
  fireEvent.press(screen.getByText('View'));

  await screen.findByText('Recall Juniper');
  await waitFor(() => expect(alert.readBy).toEqual([owner.user.id]));
  await waitFor(() => expect(confirmedIds.sort()).toEqual([alert.id, batteryId].sort()));
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: alert.title, body: alert.message }, trigger: { channelId: 'alerts' } }],
    [{ identifier: batteryId }],
  ]);
  expect(notifications.setNotificationChannelAsync.mock.calls.slice(0, 1)).toMatchObject(
    Platform.OS === 'android'
      ? [['alerts', { importance: Notifications.AndroidImportance.HIGH }]]
      : [],
  );
});

test('opens the dog from the notification that launched the app', async () => {
  const { api, owner, addAlert } = await createScenario();
  const alert = addAlert();
  notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { alertJson: JSON.stringify(alert) } } } },
  } as unknown as Notifications.NotificationResponse);
  renderApp(api, owner);

  await screen.findByText('Recall Juniper');
  await waitFor(() => expect(alert.readBy).toEqual([owner.user.id]));
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('with permission denied, offers Settings and leaves a background push unconfirmed', async () => {
  const { api, owner, addAlert, confirmedIds, pushTopic } = await createScenario();
  setPermission(false);
  renderApp(api, owner, '/alerts');
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  AppState.currentState = 'background';
  await publishMessage(pushTopic, addAlert());
  setPermission(true);
  const visibleAlert = addAlert();
  await publishMessage(pushTopic, visibleAlert);
  await waitFor(() => expect(confirmedIds).toEqual([visibleAlert.id]));

  AppState.currentState = 'active';
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, handler]) => handler('active')),
  );
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('leaves a background push unconfirmed when its Android channel is turned off', async () => {
  const { api, owner, addAlert, confirmedIds, pushTopic } = await createScenario();
  renderApp(api, owner, '/alerts');
  AppState.currentState = 'background';
  const isAndroid = Platform.OS === 'android';
  if (isAndroid)
    notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });
  const alerts = [addAlert(), addAlert()];
  for (const alert of alerts) await publishMessage(pushTopic, alert);

  const expectedIds = alerts.slice(isAndroid ? 1 : 0).map(({ id }) => id);
  await waitFor(() => expect(confirmedIds.sort()).toEqual(expectedIds.sort()));
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedIds.length);
});

test('asks for permission only once a collar is paired', async () => {
  const { api, owner, householdId, addDog } = await createHousehold();
  setPermission(false, true);
  renderApp(api, owner, '/alerts');
  await screen.findByText('Turn on');
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await act(() => addDog());
  await publishMessage(getHouseholdTopic(householdId), {
    type: 'recordsChanged',
    resource: 'dogs',
  });
  await waitFor(() => expect(screen.queryAllByText('Turn on').length).toBe(0));
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("sends a member's Recall, and keeps its result over a late Delivered", async () => {
  const { api, member, addDog } = await createHousehold();
  const topic = getCommandTopic((await addDog()).collarId!);
  renderApp(api, member);
  fireEvent.press(await screen.findByText('Recall Biscuit'));
  await screen.findByText('Queued');

  const [command] = api.tables.commands;
  await publishMessage(topic, { ...command, status: 'executed', revision: 3 });
  await publishMessage(topic, { ...command, status: 'delivered', revision: 2 });
  expect(await screen.findByText('Executed')).toBeOnTheScreen();
});
