import { randomUUID } from 'node:crypto';

import { collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { MINUTE_MS } from '@roamwell/domain/time';
import { createMember } from '@roamwell/test/support/accounts';
import { createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import { connectApp, connectCollar } from '@roamwell/test/support/mqttClients';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog, getTimestamp } from '@roamwell/test/support/trackedDog';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

const INSIDE = getPosition(50, 50);
const OUTSIDE = getPosition(150, 50);

const buildFix = (position, offsetS) => ({
  ...position,
  ts: getTimestamp(server, offsetS),
  accuracyM: 5,
  speedMps: 1,
});
const buildStatus = (batteryPct, offsetS = 0) => ({
  type: 'collarStatus',
  ts: getTimestamp(server, offsetS),
  batteryPct,
  charging: false,
});
const buildFeedback = (offsetS = 0) => ({
  type: 'feedback',
  eventId: randomUUID(),
  ts: getTimestamp(server, offsetS),
  source: 'fence',
  kind: 'tone',
});

test('an older fix fills in history and does not revert the state', async () => {
  const { collar, getStatus, listAlertKinds, listFixes } = await createTrackedDog(server);
  const fixes = [buildFix(INSIDE, -100), buildFix(getPosition(95, 50), -2), buildFix(OUTSIDE, 0)];
  for (const index of [0, 2, 1]) await collar.sendMessage({ type: 'fix', ...fixes[index] });

  expect(await getStatus()).toMatchObject({ zoneState: 'outside', lastFix: fixes[2] });
  expect(await listAlertKinds()).toEqual(['fenceExit']);
  expect(await listFixes()).toMatchObject(fixes);
});

test('concurrent duplicates give one fix, one alert and one push per user', async () => {
  const { owner, dog, collar, listAlertKinds, listFixes } = await createTrackedDog(server);
  const member = await createMember(server, owner);
  await collar.sendFix(INSIDE);
  const message = { type: 'fix', ...buildFix(OUTSIDE, 1) };
  await Promise.all([message, message, message].map(collar.sendMessage));

  expect(await listFixes()).toMatchObject([INSIDE, OUTSIDE]);
  expect(await listAlertKinds()).toEqual(['fenceExit']);
  await expect
    .poll(() =>
      server.sentPushes
        .filter(({ alert }) => alert.dogId === dog.id)
        .map(({ userId }) => userId)
        .sort(),
    )
    .toEqual([owner.user.id, member.user.id].sort());
});

test('discards and counts the no-fix sentinel and implausible times, and keeps longitude 0', async () => {
  const { collar, getStatus, listAlertKinds, listFixes } = await createTrackedDog(server);
  await collar.sendFix(INSIDE);
  const { lastSeenAt, lastFix } = await getStatus();
  const { discardedRecordCount } = server.ingestCounters;

  for (let index = 0; index < 16; index++) await collar.sendFix({ lat: 0, lng: 0 });
  await collar.sendMessage({
    type: 'fixBatch',
    fixes: [buildFix(OUTSIDE, -31 * 86_400), buildFix(OUTSIDE, 90)],
  });
  await collar.sendMessage({ ...buildFeedback(), ts: '0000-01-01T00:00:00Z' });

  const status = await getStatus();
  expect(status.lastFix).toEqual(lastFix);
  expect(Date.parse(status.lastSeenAt)).toBeGreaterThan(Date.parse(lastSeenAt));
  expect(server.ingestCounters.discardedRecordCount - discardedRecordCount).toBe(19);
  await collar.sendFix(INSIDE);
  expect(await listAlertKinds()).toEqual([]);
  await collar.sendFix({ lat: 51.4779, lng: 0 });
  expect(await listFixes()).toMatchObject([INSIDE, INSIDE, { lat: 51.4779, lng: 0 }]);
});

test('acknowledges and counts invalid messages, and ignores unknown fields', async () => {
  const { collar, listFixes } = await createTrackedDog(server);
  const { invalidMessageCount } = server.ingestCounters;
  const messages = [
    '',
    '{',
    'null',
    { type: 'unknown' },
    { type: 'fix', ...buildFix(INSIDE, 0), lat: 91 },
  ];

  await Promise.all(messages.map(collar.sendMessage));
  await collar.sendFix(INSIDE, { satelliteCount: 9 });

  expect(server.ingestCounters.invalidMessageCount - invalidMessageCount).toBe(messages.length);
  expect(await listFixes()).toHaveLength(1);
});

test('a backlog with two escapes gives two past alerts, and only the first has a return', async () => {
  const { collar, listAlerts } = await createTrackedDog(server);
  const fixes = [INSIDE, OUTSIDE, INSIDE, OUTSIDE].map((position, index) =>
    buildFix(position, index * 300 - 3600),
  );
  await collar.sendMessage({ type: 'fixBatch', fixes });

  expect(await listAlerts()).toMatchObject([
    { ts: fixes[3].ts, payload: { isPast: true, returnedAt: null } },
    { ts: fixes[1].ts, payload: { isPast: true, returnedAt: fixes[2].ts } },
  ]);
});

test('judges a fix by the current version of a cached fence', async () => {
  const { owner, fence, collar, getStatus } = await createTrackedDog(server);
  const params = { id: fence.id };
  await collar.sendFix(INSIDE);

  await owner.call(fenceEndpoints.updateFence, {
    params,
    body: { ...fence, polygon: createRectangle(0, 0, 200, 100) },
  });
  await collar.sendFix(OUTSIDE);
  expect(await getStatus()).toMatchObject({ zoneState: 'inside' });

  await owner.call(fenceEndpoints.deleteFence, { params });
  await collar.sendFix(INSIDE);
  expect(await getStatus()).toMatchObject({ zoneState: 'outside', hasSafeFence: false });
});

test("discards an unclaimed collar's data, and a previous owner's after the next claim", async () => {
  const { owner, dog, collar, credentials } = await createTrackedDog(server);
  const next = await createTrackedDog(server);
  const { discardedRecordCount } = server.ingestCounters;
  await owner.call(dogEndpoints.deleteDog, { params: { id: dog.id } });
  await collar.sendFix(OUTSIDE);
  await next.owner.call(collarEndpoints.claimCollar, {
    body: { dogId: next.dog.id, serial: credentials.serial },
  });

  await collar.sendMessage({
    type: 'fixBatch',
    fixes: [buildFix(OUTSIDE, -60), buildFix(INSIDE, 0)],
  });
  await collar.sendMessage(buildStatus(3, -60));
  await collar.sendMessage(buildFeedback(-60));

  expect(await next.listFixes()).toMatchObject([INSIDE]);
  expect(await next.listAlertKinds()).toEqual([]);
  expect(server.ingestCounters.discardedRecordCount - discardedRecordCount).toBe(4);
});

test('announces new backfill and feedback once, and a status change without a fix', async () => {
  const { owner, dog, collar } = await createTrackedDog(server);
  const topic = getHouseholdTopic(owner.householdId);
  const events = (await connectApp(server, owner, [topic])).getMessages(topic);
  const messages = [
    { type: 'fix', ...buildFix(INSIDE, 0) },
    { type: 'fix', ...buildFix(INSIDE, -60) },
    buildFeedback(),
  ];

  for (const message of [...messages, ...messages, buildStatus(64)])
    await collar.sendMessage(message);

  await expect
    .poll(() => events.at(-1))
    .toMatchObject({ type: 'dogStatus', dogId: dog.id, status: { batteryPct: 64 } });
  expect(events.flatMap(({ resource }) => resource ?? [])).toEqual(['fixes', 'feedback']);
});

test('redelivered messages change nothing but the time of contact', async () => {
  const position = fc.constantFrom(20, 95, 99, 101, 150).map((eastM) => getPosition(eastM, 50));
  const messageBuilder = fc.oneof(
    position.map((value) => (offsetS) => ({ type: 'fix', ...buildFix(value, offsetS) })),
    fc.array(position, { maxLength: 5 }).map((values) => (offsetS) => ({
      type: 'fixBatch',
      fixes: values.map((value, index) => buildFix(value, offsetS + index * 10)),
    })),
    fc
      .integer({ min: 0, max: 30 })
      .map((batteryPct) => (offsetS) => buildStatus(batteryPct, offsetS)),
    fc.constant(buildFeedback),
  );
  const indexes = fc.array(fc.nat(), { minLength: 10, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(messageBuilder, { minLength: 10, maxLength: 30 }),
      indexes,
      async (builders, redeliveryIndexes) => {
        const { owner, dog, collar, getStatus, listAlerts, listFixes } =
          await createTrackedDog(server);
        async function readRecords() {
          const { revision, lastSeenAt, ...status } = await getStatus();
          const feedback = await owner.call(feedbackEndpoints.listFeedback, {
            params: { id: dog.id },
          });
          return { status, feedback, alerts: await listAlerts(), fixes: await listFixes() };
        }
        const messages = builders.map((buildMessage, index) =>
          buildMessage((index - builders.length) * 60),
        );
        await Promise.all(messages.map(collar.sendMessage));
        const expectedRecords = await readRecords();

        const redeliveries = redeliveryIndexes.map((index) => messages[index % messages.length]);
        await Promise.all([...messages, ...redeliveries].map(collar.sendMessage));

        expect(await readRecords()).toEqual(expectedRecords);
      },
    ),
    { seed: 3, numRuns: 12 },
  );
});

test('a restart repeats neither the exit alert nor the battery alert', async () => {
  const { collar, credentials, listAlertKinds } = await createTrackedDog(server);
  await collar.sendFix(INSIDE);
  await collar.sendFix(OUTSIDE);
  await collar.sendMessage(buildStatus(19));

  await server.restart(() => server.clock.advanceTime(5 * MINUTE_MS));
  const reconnectedCollar = await connectCollar(server, credentials);
  await reconnectedCollar.sendFix(OUTSIDE);
  await reconnectedCollar.sendMessage(buildStatus(18));

  expect(await listAlertKinds()).toEqual(['fenceExit', 'lowBattery']);
});
