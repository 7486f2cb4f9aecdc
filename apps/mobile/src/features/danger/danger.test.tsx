import { randomUUID } from 'node:crypto';

import type { Alert } from '@roamwell/contracts/alerts';
import { type Incident, incidentEndpoints } from '@roamwell/contracts/incidents';
import { getFixTopic, getPushTopic } from '@roamwell/contracts/topics';
import { DANGER_DURATION_MS, DANGER_SILENCE_TIMEOUT_MS } from '@roamwell/domain/danger';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState, Linking, Platform, Share } from 'react-native';

import { LiveRegion } from '@/src/components/feedback/LiveRegion';
import { createHousehold, recordFix } from '@/test/household';
import { publishMessage, renderApp } from '@/test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const POSITION = { lat: 44.5, lng: -72.25 };
const notifications = jest.mocked(Notifications);

async function createScenario(overrides: Partial<Incident> = {}) {
  const { api, owner, member, householdId, addDog } = await createHousehold();
  const dog = Object.assign(await addDog(), { vetPhone: '(555) 010-0199' });
  const ts = new Date().toISOString();
  const endsAt = new Date(Date.parse(ts) + DANGER_DURATION_MS).toISOString();
  const danger = { incidentId: randomUUID(), eventId: randomUUID(), endsAt };
  const { incidentId, eventId } = danger;
  const event = {
    eventId,
    ts,
    speedMps: 10,
    heartRateBpm: 205,
    motionStress: true,
    position: POSITION,
  };
  const incident: Incident = {
    id: incidentId,
    householdId,
    dogId: dog.id,
    dogName: dog.name,
    startedAt: ts,
    reportedAt: ts,
    eventId,
    endsAt,
    endedAt: null,
    endReason: null,
    position: POSITION,
    events: [event],
    responders: [],
    cause: null,
    note: '',
    injurySigns: null,
    durationS: 0,
    distanceM: null,
    topSpeedMps: 10,
    outcome: null,
    hasLeftSafeArea: false,
    returnedAt: null,
    ...overrides,
  };
  const alert: Alert = {
    id: randomUUID(),
    householdId,
    dogId: dog.id,
    kind: 'danger',
    ts,
    title: 'Biscuit may be in danger',
    message: 'Sudden sprint.',
    payload: { ...danger, isPast: false, isFirstEvent: true },
    readBy: [],
  };
  const handleReadReceipt = jest.fn();
  api.setHandler(incidentEndpoints.markIncidentRead, handleReadReceipt);
  api.setHandler(incidentEndpoints.getIncident, () => incident);
  api.setHandler(incidentEndpoints.reviewIncident, ({ body }) => Object.assign(incident, body));
  api.setHandler(incidentEndpoints.getIncidentReplay, () => ({
    track: [{ ...POSITION, ts, accuracyM: 5, speedMps: 10 }],
    timeline: [{ ...event, type: 'event' as const }],
  }));
  const createFixMessage = () =>
    recordFix(api, dog, POSITION, { danger: incident.endedAt ? null : danger });
  createFixMessage();
  return { api, owner, member, dog, incident, alert, createFixMessage, handleReadReceipt };
}

function buildTapResponse(alert: Alert) {
  return { notification: { request: { content: { data: { alertJson: JSON.stringify(alert) } } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  AppState.currentState = 'active';
});

test('announces Danger once, notifies on its own channel, and shows the repeat once', async () => {
  const { api, owner, dog, alert, createFixMessage } = await createScenario();
  renderApp(api, owner, '/more');
  await screen.findByLabelText('Possible danger: Biscuit. Open the incident');
  await publishMessage(getPushTopic(owner.user.id), alert);
  await publishMessage(getFixTopic(dog.collarId!), createFixMessage());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(alert.title)).toBeNull();

  const repeatedAlert: Alert = { ...alert, isRepeat: true };
  // A crash of the server can deliver each push twice.
  for (const push of [repeatedAlert, repeatedAlert, alert])
    await publishMessage(getPushTopic(owner.user.id), push);
  await screen.findByText(alert.title);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(2);
  const request = {
    content: { interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'danger' },
  };
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[request], [request]]);
  const channels = Object.fromEntries(notifications.setNotificationChannelAsync.mock.calls);
  expect(channels.danger?.importance).toBe(
    Platform.select({ android: Notifications.AndroidImportance.MAX }),
  );
});

test("opens the incident from its notification, with the phone's maps, share sheet and dialer", async () => {
  const { api, member, alert, handleReadReceipt } = await createScenario();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse(alert));
  renderApp(api, member);
  await screen.findByText(/Heart rate 205 bpm · Frantic movement/);
  for (const label of ['Directions', 'Call vet', 'Share position'])
    fireEvent.press(screen.getByText(label));

  const parameterName = Platform.OS === 'ios' ? 'daddr' : 'destination';
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    [expect.stringContaining(`${parameterName}=44.500000,-72.250000`)],
    ['tel:5550100199'],
  ]);
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/Biscuit.*44.500000,-72.250000/),
  });
  expect(screen.queryByText('Resume')).toBeNull();
  await waitFor(() => expect(handleReadReceipt).toHaveBeenCalled());
});

test('hides an open sheet behind the incident that a notification opens, and keeps its text', async () => {
  const { api, owner, alert } = await createScenario();
  renderApp(api, owner, '/settings');
  fireEvent.press(await screen.findByText('Test Owner'));
  fireEvent.changeText(screen.getByDisplayValue('Test Owner'), 'New Name');

  const [handleTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => handleTap(buildTapResponse(alert)));
  await screen.findByText('Directions');
  expect(screen.queryByDisplayValue('New Name', { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByDisplayValue('New Name')).toBeOnTheScreen();
});

test("keeps a silent collar's running duration out of a live region", async () => {
  const { api, owner, dog, incident } = await createScenario();
  dog.status.lastSeenAt = new Date(Date.now() - DANGER_SILENCE_TIMEOUT_MS).toISOString();
  renderApp(api, owner, `/incidents/${incident.id}`);

  await screen.findByText(/^Collar silent for/);
  const liveTexts = screen.UNSAFE_getAllByType(LiveRegion).flatMap(({ props }) => props.textParts);
  expect(liveTexts).not.toContainEqual(expect.stringMatching(/^Collar silent for/));
});

test('does not count an incident screen in the background as read', async () => {
  const { api, owner, incident, handleReadReceipt } = await createScenario();
  AppState.currentState = 'background';
  renderApp(api, owner, `/incidents/${incident.id}`);
  await screen.findByText(/Sudden sprint at 36 km\/h/);
  fireEvent.press(screen.getByText('Recall Biscuit'));
  await screen.findByText('Queued');
  expect(handleReadReceipt).not.toHaveBeenCalled();
});

test('leads from an unknown outcome through the injury check to the vet notice and the replay', async () => {
  const endedAt = new Date().toISOString();
  const { api, owner, incident } = await createScenario({
    endedAt,
    endReason: 'resume',
    outcome: 'unknown',
  });
  renderApp(api, owner, `/incidents/${incident.id}`);
  await screen.findByText('Outcome unknown');
  fireEvent.press(screen.getByText('Check for injuries'));
  fireEvent.press(await screen.findByText('Bite or puncture'));
  expect(screen.getByText('Call a vet now')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Save'));

  fireEvent.press(await screen.findByText('Replay'));
  expect(incident.injurySigns).toEqual(['bite']);
  expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
});
