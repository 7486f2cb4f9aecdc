import { randomUUID } from 'node:crypto';

import { runHealthJob } from '@roamwell/api/services/health/healthJob';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { adviceEndpoints } from '@roamwell/contracts/advice';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { beaconEndpoints } from '@roamwell/contracts/beacons';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createInvite, createMember, createOwner, requestMagicToken } from './support/accounts';
import { RAISED_REST_PLANS } from './support/activityPlans';
import { findTablesContaining, listTables } from './support/catalog';
import { getPosition } from './support/coordinates';
import { createMonitoredDog } from './support/health';
import { connectApp } from './support/mqttClients';
import { uploadPhoto } from './support/photos';
import { createDog, createFence, createPairedDog } from './support/records';
import { startTestServer } from './support/testServer';
import { getTimestamp } from './support/trackedDog';
import { storeTrack } from './support/tracks';

/** The tables whose rows belong to no user. */
const SHARED_TABLES = ['collars', 'kysely_migration', 'kysely_migration_lock'];
const BEACON_BODY = { name: 'Bins', mode: 'keepAway', radiusM: 2 };

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const findNonEmptyTables = () => findTablesContaining(server, ['']);
const deleteAccount = (account, currentPassword = account.password) =>
  account.send(accountEndpoints.deleteAccount, { body: { currentPassword } });

/** Fails when it leaves a table empty, so a new table has to get a row here. */
async function fillEveryTable() {
  const { owner, dog, collar, credentials, params, sendDays, getStatus } =
    await createMonitoredDog(server);
  const member = await createMember(server, owner);
  await uploadPhoto(server, owner, dog.id);
  await owner.call(fenceEndpoints.deleteFence, { params: await createFence(owner) });
  await sendDays(RAISED_REST_PLANS);
  await runHealthJob(server.context);
  await owner.call(healthRecordEndpoints.saveNote, {
    params: { ...params, noteId: randomUUID() },
    body: { date: '2025-01-01', text: 'Limping' },
  });
  await collar.sendFix(getPosition(50, 50));
  await collar.sendMessage({
    type: 'feedback',
    eventId: randomUUID(),
    ts: getTimestamp(server),
    source: 'fence',
    kind: 'tone',
  });
  await collar.sendDanger();
  const incidentParams = { id: (await getStatus()).danger.incidentId };
  await member.call(incidentEndpoints.addResponder, { params: incidentParams });
  await member.call(commandEndpoints.createCommand, { body: { dogId: dog.id, kind: 'recall' } });
  await member.call(pauseEndpoints.startPause, { params, body: { durationMinutes: 30 } });
  await member.call(alertEndpoints.markAllAlertsRead);
  const { items: alerts } = await owner.call(alertEndpoints.listAlerts);
  await owner.call(beaconEndpoints.createBeacon, { body: { ...BEACON_BODY, serial: 'BEACON1' } });
  await owner.call(beaconEndpoints.deleteBeacon, {
    params: await owner.call(beaconEndpoints.createBeacon, {
      body: { ...BEACON_BODY, serial: 'BEACON2' },
    }),
  });
  await owner.call(adviceEndpoints.createPlan, {
    body: { dogId: dog.id, kind: 'training', title: 'Recall', body: 'Practice daily.' },
  });
  await createInvite(owner);
  for (const account of [owner, member]) {
    await account.call(adviceEndpoints.askAssistant, {
      body: { dogId: dog.id, planKind: 'nutrition' },
    });
    await account.call(alertEndpoints.sendTestAlert);
    await requestMagicToken(server, account.user.email);
  }

  // Only a deletion fills `fix_purges`, and only RabbitMQ's transport `connection_revocations`.
  const emptyTables = ['connection_revocations', 'fix_purges'];
  const tableNames = (await listTables(server)).filter((name) => !emptyTables.includes(name));
  expect(await findNonEmptyTables()).toEqual(tableNames);
  const dogRecordIds = [dog, incidentParams, ...alerts].map(({ id }) => id);
  return { owner, member, collar, credentials, params, incidentParams, dogRecordIds };
}

test('deleting a dog leaves none of its rows', async () => {
  const { owner, params, dogRecordIds } = await fillEveryTable();
  await owner.call(dogEndpoints.deleteDog, { params });
  expect(await findTablesContaining(server, dogRecordIds)).toEqual([]);
});

test('purges a long history after its dog, whose id cannot be reused meanwhile', async () => {
  const { db } = server.context;
  const owner = await createOwner(server);
  const { dog } = await createPairedDog(server, owner);
  const { dog: otherDog } = await createPairedDog(server, owner);
  const samples = Array.from({ length: 15_000 }, (_, timeS) => ({ timeS, ...getPosition(0, 0) }));
  await storeTrack(server, dog, '2026-06-01', samples);
  await storeTrack(server, otherDog, '2026-06-01', samples.slice(0, 1));

  await db.transaction().execute(async (transaction) => {
    // The purge cannot finish while the newest fix is locked.
    await sql`SELECT FROM fixes ORDER BY ts DESC LIMIT 1 FOR UPDATE`.execute(transaction);
    await owner.call(dogEndpoints.deleteDog, { params: dog });
    await expect(createDog(owner, { id: dog.id })).rejects.toThrow('404');
  });
  await expect.poll(() => findTablesContaining(server, [dog.id]), { interval: 250 }).toEqual([]);
  expect(await db.selectFrom('fixes').select('dogId').execute()).toEqual([{ dogId: otherDog.id }]);
});

test("deleting a member's account leaves no trace of them, and keeps the dog's history", async () => {
  const { owner, member, params, incidentParams } = await fillEveryTable();
  const { id, email, displayName } = member.user;
  await createInvite(await createOwner(server), email);
  expect((await deleteAccount(member)).status).toBe(204);

  expect(await findTablesContaining(server, [id, email, displayName])).toEqual([]);
  expect((await owner.call(commandEndpoints.listCommands, { params })).items).toMatchObject([
    { kind: 'recall' },
  ]);
  expect(
    (await owner.send(incidentEndpoints.getIncidentReplay, { params: incidentParams })).status,
  ).toBe(200);
  expect((await owner.call(dogEndpoints.getDog, { params })).status.pause).not.toBeNull();
});

test("deleting an owner's account leaves no row, closes connections and frees the collar", async () => {
  const { owner, member, collar, credentials, dogRecordIds } = await fillEveryTable();
  const connections = await Promise.all(
    [owner, member].map((account) =>
      connectApp(server, account, [getHouseholdTopic(owner.householdId)]),
    ),
  );
  expect((await deleteAccount(owner, 'incorrect')).status).toBe(422);
  expect((await deleteAccount(owner)).status).toBe(204);

  await Promise.all(connections.map(({ closed }) => closed));
  await expect
    .poll(() => collar.downlinkMessages.at(-1))
    .toMatchObject({ type: 'config', fences: [], beacons: [] });
  expect(
    await findTablesContaining(server, [
      owner.user.id,
      owner.user.email,
      owner.householdId,
      ...dogRecordIds,
    ]),
  ).toEqual([]);
  expect((await deleteAccount(member)).status).toBe(204);
  expect(await findNonEmptyTables()).toEqual(SHARED_TABLES);

  const nextOwner = await createOwner(server, { email: owner.user.email });
  const body = { dogId: (await createDog(nextOwner)).id, serial: credentials.serial };
  expect((await nextOwner.send(collarEndpoints.claimCollar, { body })).status).toBe(200);
});
