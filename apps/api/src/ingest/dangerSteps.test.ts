import { randomUUID } from 'node:crypto';

import { alertEndpoints } from '@roamwell/contracts/alerts';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { createMember } from '@roamwell/test/support/accounts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectCollar } from '@roamwell/test/support/mqttClients';
import { getDog } from '@roamwell/test/support/records';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog, getTimestamp } from '@roamwell/test/support/trackedDog';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { commitUplinks } from './steps';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const listPushes = ({ user }) =>
  server.sentPushes.filter(({ userId }) => userId === user.id).map(({ alert }) => alert);
const sendResume = (account, { id }, eventId) =>
  account.send(incidentEndpoints.resumeFeedback, { params: { id }, body: { eventId } });
const listIncidents = async (account, { id }) =>
  (await account.call(incidentEndpoints.listDogIncidents, { params: { id } })).items;
const getPendingChanges = async (account, { id }) =>
  (await getDog(account, id)).collarSync.pendingChanges;
const listQueuedPushes = ({ householdId }) =>
  server.context.db
    .selectFrom('notifications')
    .select('id')
    .where(({ and }) => and({ householdId, channel: 'push' }))
    .execute();

describe('danger uplink', () => {
  it('sets the chip and pushes once to each user for concurrent duplicates', async () => {
    const { owner, dog, collar, getStatus, listAlerts } = await createTrackedDog(server);
    const member = await createMember(server, owner);
    const event = { eventId: randomUUID(), ts: getTimestamp(server) };
    await Promise.all([1, 2, 3].map(() => collar.sendDanger(event)));

    const [incident] = await listIncidents(member, dog);
    const endsAt = new Date(Date.parse(event.ts) + 600_000).toISOString();
    expect(await getStatus()).toMatchObject({
      displayState: 'danger',
      danger: { incidentId: incident.id, eventId: event.eventId, endsAt },
    });
    const expectedAlerts = [{ kind: 'danger', title: 'Possible danger: Biscuit bolted' }];
    expect(await listAlerts()).toMatchObject(expectedAlerts);
    await expect.poll(() => listPushes(owner)).toMatchObject(expectedAlerts);
    await expect.poll(() => listPushes(member)).toMatchObject(expectedAlerts);
  });

  it('ignores a redelivery that the dog state no longer lists', async () => {
    const { owner, dog, collar, listAlerts } = await createTrackedDog(server);
    const firstEvent = await collar.sendDanger();
    for (let index = 0; index < 5; index++) await collar.sendDanger();
    await collar.sendDanger(firstEvent);
    expect(await listAlerts()).toHaveLength(6);
    expect((await listIncidents(owner, dog)).map(({ events }) => events.length)).toEqual([6]);
  });

  it("accepts an event id that another dog's collar has used", async () => {
    const [first, second] = [await createTrackedDog(server), await createTrackedDog(server)];
    await second.collar.sendDanger(await first.collar.sendDanger());
    expect((await second.getStatus()).displayState).toBe('danger');
  });

  it('only logs an event that did not lower feedback', async () => {
    const { owner, dog, collar, getStatus, listAlerts } = await createTrackedDog(server);
    const { eventId } = await collar.sendDanger({ feedbackLowered: false });
    const query = server.context.db.selectFrom('dangerEvents').select('incidentId');
    expect(await query.where('eventId', '=', eventId).execute()).toEqual([{ incidentId: null }]);
    expect((await getStatus()).danger).toBeNull();
    expect([await listAlerts(), await listIncidents(owner, dog)]).toEqual([[], []]);
  });

  it.each([601, 31 * 86_400])('words an event that arrives after %i s as past', async (ageS) => {
    const { collar, getStatus, listAlerts } = await createTrackedDog(server);
    await collar.sendDanger({ ts: getTimestamp(server, -ageS) });
    expect((await getStatus()).danger).toBeNull();
    expect(await listAlerts()).toMatchObject([
      { title: 'Possible danger: Biscuit bolted earlier' },
    ]);
  });

  it.each([
    '2099-01-01T00:00:00Z',
    '1970-01-01T00:00:42Z',
    '2007-04-26T12:00:00Z',
    '',
    null,
    undefined,
  ])('times an event with ts %j by its arrival, and alerts once', async (ts) => {
    const { owner, dog, collar, getStatus, listAlerts } = await createTrackedDog(server);
    onTestFinished(server.clock.stopTime());
    const endsAt = getTimestamp(server, 600);
    const event = await collar.sendDanger({ ts, ...getPosition(50, 50) });
    server.clock.advanceTime(5000);
    await collar.sendDanger(event);

    expect((await getStatus()).danger).toMatchObject({ endsAt });
    expect(await listAlerts()).toMatchObject([{ title: 'Possible danger: Biscuit bolted' }]);
    expect(await listIncidents(owner, dog)).toMatchObject([{ position: null }]);
  });

  it("discards a used collar's event from before its claim, but not one with an unset clock", async () => {
    const { owner, dog, collar, credentials, listAlertKinds } = await createTrackedDog(server);
    await owner.call(dogEndpoints.releaseCollar, { params: dog });
    await owner.call(collarEndpoints.claimCollar, {
      body: { dogId: dog.id, serial: credentials.serial },
    });

    await collar.sendDanger({ ts: getTimestamp(server, -90 * 86_400) });
    expect(await listAlertKinds()).toEqual([]);
    await collar.sendDanger({ ts: '1970-01-01T00:00:42Z' });
    expect(await listAlertKinds()).toEqual(['danger']);
  });

  it.each([-1, 'NaN', null, undefined])(
    'alerts for an event with readings of %j',
    async (value) => {
      const { owner, dog, collar, listAlertKinds } = await createTrackedDog(server);
      await collar.sendDanger({ speedMps: value, heartRateBpm: value, lat: 91, lng: 181 });
      expect(await listAlertKinds()).toEqual(['danger']);
      expect(await listIncidents(owner, dog)).toMatchObject([
        { topSpeedMps: null, events: [{ speedMps: null, heartRateBpm: null, position: null }] },
      ]);
    },
  );

  it('runs no more statements for a fix during an incident than before it', async () => {
    const { credentials, collar } = await createTrackedDog(server);
    async function countStatements(offsetS) {
      let statementCount = 0;
      const db = server.context.db.withPlugin({
        transformQuery: ({ node }) => node,
        async transformResult({ result }) {
          statementCount++;
          return result;
        },
      });
      const fix = { ts: getTimestamp(server, offsetS), ...getPosition(50, 50) };
      const message = { type: 'fix', ...fix, accuracyM: 5, speedMps: 9 } as const;
      await commitUplinks({ ...server.context, db }, [{ collarId: credentials.id, message }]);
      return statementCount;
    }
    const baselineCount = await countStatements(1);
    await collar.sendDanger();
    expect([baselineCount, await countStatements(2)]).toEqual([4, 4]);
  });
});

describe('timers', () => {
  it('repeats an unopened alert and ends Danger across restarts', async () => {
    const { owner, dog, collar, getStatus, listAlerts } = await createTrackedDog(server);
    await collar.sendFix(getPosition(150, 50));
    await collar.sendDanger();
    await expect.poll(() => listPushes(owner)).toHaveLength(1);
    const [{ id }] = listPushes(owner);
    await owner.call(alertEndpoints.confirmAlertDelivery, { params: { id } });

    await server.restart(() => server.clock.advanceTime(120_000));
    await expect.poll(() => listPushes(owner)).toMatchObject([{ id }, { id, isRepeat: true }]);
    expect(listPushes(owner)[0].isRepeat).toBeUndefined();
    expect((await getStatus()).displayState).toBe('danger');

    await server.restart(() => server.clock.advanceTime(480_000));
    await expect.poll(async () => (await getStatus()).danger).toBeNull();
    expect((await listAlerts())[0].title).toBe('Still outside: Biscuit');
    await expect.poll(() => listQueuedPushes(owner)).toEqual([]);
    expect(listPushes(owner).map(({ kind }) => kind)).toEqual(['danger', 'danger', 'fenceExit']);
    const [incident] = await listIncidents(owner, dog);
    expect(incident).toMatchObject({ endReason: 'timer', endedAt: incident.endsAt });
  });

  it.each([
    ['opens the alert', alertEndpoints.markAlertRead, ({ id }) => id],
    ['opens the incident', incidentEndpoints.markIncidentRead, ({ payload }) => payload.incidentId],
    ['responds', incidentEndpoints.addResponder, ({ payload }) => payload.incidentId],
  ])('repeats to nobody once a member %s', async (_name, endpoint, getId) => {
    const { owner, collar } = await createTrackedDog(server);
    const member = await createMember(server, owner);
    await collar.sendDanger();
    await expect.poll(() => listPushes(member)).toHaveLength(1);
    await member.call(endpoint, { params: { id: getId(listPushes(member)[0]) } });
    server.clock.advanceTime(120_000);
    await expect.poll(() => listQueuedPushes(owner)).toEqual([]);
    expect([listPushes(owner).length, listPushes(member).length]).toEqual([1, 1]);
  });
});

describe('Resume', () => {
  it('clears the chip at once and stays pending until the collar acknowledges', async () => {
    const { owner, dog, collar, listAlertKinds } = await createTrackedDog(server);
    await collar.acknowledgeConfig();
    const { eventId } = await collar.sendDanger();
    await collar.sendFix(getPosition(50, 50));
    expect((await sendResume(owner, dog, eventId)).body).toMatchObject({
      status: { displayState: 'inside', danger: null },
      collarSync: { pendingChanges: ['dangerResume'] },
    });
    expect(await collar.acknowledgeConfig()).toMatchObject({ resumedDangerEventId: eventId });
    expect((await sendResume(owner, dog, eventId)).status).toBe(200);
    expect(await getPendingChanges(owner, dog)).toEqual([]);
    expect(await listAlertKinds()).toEqual(['danger']);

    const body = { dangerModeEnabled: false };
    await owner.call(dogEndpoints.updateDog, { params: { id: dog.id }, body });
    expect(await getPendingChanges(owner, dog)).toEqual(['dangerMode']);
    expect(await collar.acknowledgeConfig()).toMatchObject({
      ...body,
      resumedDangerEventId: eventId,
    });
    expect(await getPendingChanges(owner, dog)).toEqual([]);
  });

  it('refuses a member, another household and an earlier event', async () => {
    const { owner, dog, collar, getStatus } = await createTrackedDog(server);
    const { owner: otherOwner } = await createTrackedDog(server);
    const earlierEvent = await collar.sendDanger();
    const { eventId } = await collar.sendDanger();
    expect((await sendResume(await createMember(server, owner), dog, eventId)).status).toBe(403);
    expect((await sendResume(otherOwner, dog, eventId)).status).toBe(404);
    expect((await sendResume(owner, dog, earlierEvent.eventId)).status).toBe(409);
    expect((await getStatus()).danger).toMatchObject({ eventId });
    expect(await getPendingChanges(owner, dog)).not.toContain('dangerResume');
  });
});

describe('Static', () => {
  it('is refused during Danger, and a queued one is not sent again', async () => {
    const { owner, dog, collar, credentials } = await createTrackedDog(server);
    const sendCommand = (kind) =>
      owner.send(commandEndpoints.createCommand, { body: { dogId: dog.id, kind, intensity: 2 } });
    const { id } = (await sendCommand('static')).body;
    const getCommand = () => owner.call(commandEndpoints.getCommand, { params: { id } });
    await collar.sendDanger();

    const reason = 'Static is off during Danger mode';
    expect(await getCommand()).toMatchObject({ status: 'failed', failureReason: reason });
    expect(await sendCommand('static')).toMatchObject({ status: 409, body: { message: reason } });
    expect((await sendCommand('recall')).status).toBe(201);
    const reconnectedCollar = await connectCollar(server, credentials);
    await expect
      .poll(() => reconnectedCollar.downlinkMessages.filter(({ type }) => type === 'command'))
      .toMatchObject([{ kind: 'recall' }]);

    // The event overtakes the acknowledgement of a Static that ran just before it.
    await reconnectedCollar.sendMessage({ type: 'commandAck', commandId: id, status: 'executed' });
    expect((await getCommand()).status).toBe('executed');
  });
});
