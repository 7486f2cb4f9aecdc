import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { householdEndpoints } from '@roamwell/contracts/households';
import { inviteEndpoints } from '@roamwell/contracts/invites';
import {
  getCommandTopic,
  getFixTopic,
  getHouseholdTopic,
  getPushTopic,
} from '@roamwell/contracts/topics';
import { addDays } from '@roamwell/domain/health';
import { HOUR_MS } from '@roamwell/domain/time';
import { createInvite, createMember, createOwner } from '@roamwell/test/support/accounts';
import { createAlert, LOW_BATTERY } from '@roamwell/test/support/alerts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { connectApp } from '@roamwell/test/support/mqttClients';
import { createDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog, getTimestamp } from '@roamwell/test/support/trackedDog';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer();
server.clock.stopTime();
afterAll(() => server.close());

const acceptInvite = (account, inviteCode) =>
  account.send(inviteEndpoints.acceptInvite, { body: { inviteCode } });
const listInvites = async (owner) => (await owner.call(inviteEndpoints.listInvites)).items;
const listMail = ({ user }) => server.sentMail.filter(({ to }) => to === user.email);

test('e-mails the code, and adds the invitee as a member who keeps their own household', async () => {
  const [owner, invitee] = [await createOwner(server), await createOwner(server)];
  const dog = await createDog(owner);
  const { inviteCode } = await createInvite(owner, ` ${invitee.user.email.toUpperCase()}`);
  expect(listMail(invitee)[0].text).toContain(`http://127.0.0.1/join#code=${inviteCode}`);

  expect((await acceptInvite(invitee, inviteCode)).body).toMatchObject({
    id: owner.householdId,
    ownerId: owner.user.id,
    memberIds: [invitee.user.id],
    role: 'member',
  });
  expect((await invitee.call(dogEndpoints.listDogs)).items).toMatchObject([{ id: dog.id }]);
  const { households } = await invitee.call(accountEndpoints.getAccount);
  expect(households.map(({ id }) => id)).toEqual([owner.householdId, invitee.householdId]);
  expect(await listInvites(owner)).toEqual([]);
  await expect(createInvite(owner, invitee.user.email)).rejects.toThrow('409');
});

test.each([
  ['in lowercase without hyphens', (code) => code.toLowerCase().replaceAll('-', '')],
  [
    'with spaces and look-alike letters',
    (code) => ` ${code.replaceAll('-', ' ').replaceAll('0', 'O').replaceAll('1', 'l')}\n`,
  ],
  ['as its whole link', (code) => `https://roamwell.test/join#code=${code}`],
])('accepts a code %s', async (_description, formatCode) => {
  const { inviteCode } = await createInvite(await createOwner(server));
  expect((await acceptInvite(await createOwner(server), formatCode(inviteCode))).status).toBe(200);
});

test('lets one user accept an invite, and is not used up by the owner opening it', async () => {
  const [owner, ...invitees] = await Promise.all([0, 1, 2].map(() => createOwner(server)));
  const { inviteCode } = await createInvite(owner);
  expect((await acceptInvite(owner, inviteCode)).status).toBe(409);
  expect((await acceptInvite(invitees[0], inviteCode.slice(1))).status).toBe(422);
  const responses = await Promise.all(invitees.map((invitee) => acceptInvite(invitee, inviteCode)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('refuses a revoked or replaced invite, and one that is 7 days old', async () => {
  const [owner, invitee] = [await createOwner(server), await createOwner(server)];
  const expiredInvite = await createInvite(owner);
  server.clock.advanceTime(HOUR_MS);
  const revokedInvite = await createInvite(owner);
  const replacedInvite = await createInvite(owner);
  const openInvite = await createInvite(owner, replacedInvite.email);
  await owner.call(inviteEndpoints.revokeInvite, { params: revokedInvite });
  server.clock.advanceTime((7 * 24 - 1) * HOUR_MS);

  expect(await listInvites(owner)).toMatchObject([{ id: openInvite.id }]);
  for (const { inviteCode } of [expiredInvite, revokedInvite, replacedInvite]) {
    expect((await acceptInvite(invitee, inviteCode)).status).toBe(404);
  }
  expect((await acceptInvite(invitee, openInvite.inviteCode)).status).toBe(200);
});

test('returns a working code and reports the failure while SMTP is down', async () => {
  const owner = await createOwner(server);
  const sendMail = vi
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValue(new Error('SMTP is down'));
  const { inviteCode, isEmailSent } = await createInvite(owner);
  sendMail.mockRestore();
  expect(isEmailSent).toBe(false);
  expect((await acceptInvite(await createOwner(server), inviteCode)).status).toBe(200);
});

test.each([
  ['is removed', ({ owner, params }) => owner.call(householdEndpoints.removeMember, { params })],
  ['leaves', ({ member, params }) => member.call(householdEndpoints.removeMember, { params })],
])(
  'sends nothing more to the open connection or the mailbox of a member who %s',
  async (_description, endMembership) => {
    const { owner, dog, collar } = await createTrackedDog(server);
    const member = await createMember(server, owner);
    const householdTopics = [
      getHouseholdTopic(dog.householdId),
      getFixTopic(dog.collarId),
      getCommandTopic(dog.collarId),
    ];
    const pushTopic = getPushTopic(member.user.id);
    const topics = [...householdTopics, pushTopic];
    const connection = await connectApp(server, member, topics);
    await collar.sendFix(getPosition(50, 50));
    await createAlert(server, dog, LOW_BATTERY);
    await expect.poll(() => connection.getMessages(pushTopic)).toHaveLength(1);
    expect(connection.getMessages(getFixTopic(dog.collarId))).toHaveLength(1);
    const earlierMessages = topics.flatMap(connection.getMessages);

    await endMembership({ owner, member, params: { id: dog.householdId, userId: member.user.id } });
    await collar.sendFix(getPosition(500, 50));
    server.clock.advanceTime(15_000);

    await expect.poll(() => listMail(owner)).toHaveLength(2);
    await connection.closed;
    expect(topics.flatMap(connection.getMessages)).toEqual(earlierMessages);
    expect(listMail(member)).toEqual([]);
    expect(server.sentPushes.filter(({ userId }) => userId === member.user.id)).toHaveLength(1);
    expect((await member.call(alertEndpoints.listAlerts)).items).toEqual([]);
    for (const topic of householdTopics)
      await expect(connectApp(server, member, [topic])).rejects.toThrow();
  },
);

test('regroups stored activity by the days of a new time zone', async () => {
  const { owner, collar, getActivity } = await createMonitoredDog(server);
  const date = addDays(getTimestamp(server).slice(0, 10), -3);
  await collar.sendMessage({
    type: 'activitySamples',
    samples: [{ minuteTs: `${date}T20:00:00Z`, state: 'walk', steps: 70 }],
  });
  const countSteps = async (day) =>
    (await getActivity('day', day)).buckets.reduce((sum, { steps }) => sum + steps, 0);
  const setTimeZone = (timeZone) =>
    owner.send(householdEndpoints.updateHousehold, {
      params: { id: owner.householdId },
      body: { timeZone },
    });

  expect((await setTimeZone('Asia/Nowhere')).status).toBe(422);
  expect(await countSteps(date)).toBe(70);
  expect((await setTimeZone('Asia/Tokyo')).body.timeZone).toBe('Asia/Tokyo');
  expect([await countSteps(date), await countSteps(addDays(date, 1))]).toEqual([0, 70]);
});
