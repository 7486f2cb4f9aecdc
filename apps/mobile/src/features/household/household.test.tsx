import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { householdEndpoints } from '@roamwell/contracts/households';
import { inviteEndpoints } from '@roamwell/contracts/invites';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { HOUR_MS } from '@roamwell/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { wasAlertPresented } from '@/src/features/alerts/services/alertPresenter';
import { queryClient } from '@/src/services/queryClient';
import { createHousehold } from '@/test/household';
import { publishMessage, renderApp } from '@/test/renderApp';

const INVITE_CODE = '7K3M-9QXA-2D4F';

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const readStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Answers `endpoint` with `getResponse`, and returns a live array of the request bodies. */
function recordBodies(api, endpoint, getResponse) {
  const bodies = [];
  api.setHandler(endpoint, ({ body }) => {
    bodies.push(body);
    return getResponse?.(body);
  });
  return bodies;
}

test('requests a magic link, signs in from its deep link and sets a password', async () => {
  const { api, owner } = await createHousehold();
  const passwordChanges = recordBodies(api, accountEndpoints.setPassword);
  const { unmount } = renderApp(api, null);
  await fillField('E-mail', owner.user.email);
  await pressText('No password? E-mail me a link');
  await pressText('Send link');
  await screen.findByText('Check your e-mail');
  unmount();

  renderApp(api, null, `/magic-link?token=${api.tables.magicLinks[0].token}`);
  await pressText('Sign in');
  await fillField('New password', 'a new password');
  await pressText('Save password');
  await screen.findByLabelText('Your profile');
  expect(passwordChanges).toMatchObject([{ newPassword: 'a new password' }]);
});

test("shows an invite's code when its e-mail could not be sent", async () => {
  const { api, owner } = await createHousehold();
  api.setHandler(inviteEndpoints.listInvites, () => ({ items: [] }));
  api.setHandler(inviteEndpoints.createInvite, ({ body }) => ({
    ...body,
    inviteCode: INVITE_CODE,
    isEmailSent: false,
  }));
  renderApp(api, owner, '/household');
  await pressText('Invite someone');
  await fillField('Their e-mail', ' Sitter@Roamwell.test');
  await pressText('Send invite');
  await screen.findByText("We couldn't e-mail sitter@roamwell.test");
  expect(screen.getByText(INVITE_CODE)).toBeOnTheScreen();
});

test('joins from an invite link, and clears the household from the phone on removal', async () => {
  const { api, member, householdId, addDog, addFence } = await createHousehold();
  await addDog();
  await addFence();
  const { households } = await member.call(accountEndpoints.getAccount);
  const { memberIds } = api.tables.households[0];
  memberIds.pop();
  const acceptances = recordBodies(api, inviteEndpoints.acceptInvite, () => {
    memberIds.push(member.user.id);
    return households[0];
  });
  renderApp(api, member, `/join?code=${INVITE_CODE}`);
  await pressText('Join household');
  await screen.findByText('Recall Biscuit');
  expect(acceptances).toEqual([{ inviteCode: INVITE_CODE }]);
  await waitFor(async () => expect(await readStorage()).toMatch(/Biscuit.*Yard|Yard.*Biscuit/));

  memberIds.pop();
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("You're no longer in Test Owner's household");
  await waitFor(async () => expect(await readStorage()).not.toMatch(/Biscuit|Yard/));
  expect(queryClient.getQueryData(['dogs', householdId])).toBeUndefined();
  expect(screen.queryByText(/Biscuit/)).toBeNull();
});

test('does not present a muted alert or a held reminder that it finds in the list', async () => {
  const { api, owner, householdId, addDog } = await createHousehold();
  const dog = await addDog();
  renderApp(api, owner, '/settings');
  await pressText('Low battery');
  await waitFor(() =>
    expect(queryClient.getQueryData(['account']).user.mutedAlertKinds).toEqual(['lowBattery']),
  );
  await waitFor(() => expect(queryClient.getQueryData(['alerts'])).toBeDefined());

  const ts = new Date().toISOString();
  const buildAlert = (kind, payload) => ({
    id: randomUUID(),
    householdId,
    dogId: dog.id,
    ts,
    kind,
    payload,
    title: `Title of ${kind}`,
    message: '',
    readBy: [],
  });
  const mutedAlert = buildAlert('lowBattery', { batteryPct: 20, thresholdPct: 20 });
  const heldAlert = buildAlert('health', {
    notifyAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  api.tables.alerts.push(
    mutedAlert,
    heldAlert,
    buildAlert('offline', { cause: 'noContact', since: ts }),
  );
  await publishMessage(getHouseholdTopic(householdId), { type: 'alert', alert: mutedAlert });
  await screen.findByText('Title of offline');
  expect([mutedAlert.id, heldAlert.id].filter(wasAlertPresented)).toEqual([]);
});

test('finds a time zone by city, opens the credits and the password form, and deletes the account', async () => {
  const { api, owner } = await createHousehold();
  const { households } = await owner.call(accountEndpoints.getAccount);
  const householdChanges = recordBodies(api, householdEndpoints.updateHousehold, (body) => ({
    ...households[0],
    ...body,
  }));
  const deletions = recordBodies(api, accountEndpoints.deleteAccount);
  renderApp(api, owner, '/settings');
  await pressText('Time zone');
  await fillField('Search a city or country', 'mumbai');
  await pressText('Kolkata');
  await pressText('Credits');
  expect(householdChanges).toEqual([{ timeZone: 'Asia/Kolkata' }]);
  await screen.findByText('Nunito');
  act(() => router.back());
  await pressText('Password');
  await screen.findByLabelText('New password');
  act(() => router.back());

  await pressText('Delete account');
  await fillField('Current password', owner.password);
  await pressText('Delete my account');
  await pressText('Delete for good');
  await screen.findByText('Create an account');
  expect(deletions).toEqual([{ currentPassword: owner.password }]);
});
