import { pauseEndpoints } from '@roamwell/contracts/pauses';
import { MINUTE_MS } from '@roamwell/domain/time';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectCollar } from '@roamwell/test/support/mqttClients';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog } from '@roamwell/test/support/trackedDog';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';

import { applyDogDeadlines } from '../services/tracking/dogStates';

const server = await startTestServer({ logLevel: 'silent' });
afterAll(() => server.close());

async function createInsideDog() {
  const trackedDog = await createTrackedDog(server);
  await trackedDog.collar.sendFix(getPosition(50, 50));
  return trackedDog;
}

test('alerts once per outage, across a restart, and then for an exit 2 h later', async () => {
  const { credentials, getStatus, listAlertKinds } = await createInsideDog();
  server.clock.advanceTime(10 * MINUTE_MS);
  await expect.poll(getStatus).toMatchObject({ displayState: 'offline', zoneState: 'inside' });

  await server.restart();
  server.clock.advanceTime(120 * MINUTE_MS);
  await applyDogDeadlines(server.context, 0);
  await (await connectCollar(server, credentials)).sendFix(getPosition(500, 50));

  expect(await getStatus()).toMatchObject({ displayState: 'outside', online: true });
  expect(await listAlertKinds()).toEqual(['fenceExit', 'offline']);
});

test('after server downtime, only a collar that stays silent raises an offline alert', async () => {
  const [reconnecting, silent] = [await createInsideDog(), await createInsideDog()];
  await server.restart(() => server.clock.advanceTime(60 * MINUTE_MS));
  await expect.poll(silent.getStatus).toMatchObject({ displayState: 'offline' });
  expect(await silent.listAlertKinds()).toEqual([]);

  server.clock.advanceTime(5 * MINUTE_MS);
  await (await connectCollar(server, reconnecting.credentials)).sendFix(getPosition(50, 50));
  server.clock.advanceTime(5 * MINUTE_MS);

  await expect.poll(silent.listAlertKinds).toEqual(['offline']);
  expect(await reconnecting.listAlertKinds()).toEqual([]);
});

test.each([
  { outageMs: 2 * MINUTE_MS, expectedKinds: [] },
  { outageMs: 30_000, expectedKinds: ['offline'] },
])(
  'silence that ends in a database outage of $outageMs ms gives $expectedKinds',
  async ({ outageMs, expectedKinds }) => {
    const { getStatus, listAlertKinds } = await createInsideDog();
    const { db, logger } = server.context;
    const logError = vi.spyOn(logger, 'error').mockClear();
    server.clock.advanceTime(10 * MINUTE_MS - outageMs);

    await db.schema.alterTable('dogStates').renameTo('unavailable').execute();
    await expect
      .poll(() => logError.mock.calls.map(([{ taskName }]) => taskName))
      .toContain('applyDogDeadlines');
    server.clock.advanceTime(outageMs);
    await db.schema.alterTable('unavailable').renameTo('dogStates').execute();

    await expect.poll(getStatus).toMatchObject({ displayState: 'offline' });
    expect(await listAlertKinds()).toEqual(expectedKinds);
  },
);

test('a pause that ended during server downtime alerts at once', async () => {
  const { owner, dog, collar, listAlerts } = await createInsideDog();
  await owner.call(pauseEndpoints.startPause, {
    params: { id: dog.id },
    body: { durationMinutes: 30 },
  });
  await collar.sendFix(getPosition(150, 50));

  await server.restart(() => server.clock.advanceTime(31 * MINUTE_MS));

  await expect
    .poll(listAlerts)
    .toMatchObject([{ kind: 'fenceExit', payload: { cause: 'pauseEnded' } }]);
});

test('concurrent sweeps apply a deadline once', async () => {
  const { listAlertKinds } = await createInsideDog();
  server.clock.advanceTime(10 * MINUTE_MS);
  await Promise.all(Array.from({ length: 4 }, () => applyDogDeadlines(server.context, 0)));

  // The server's own sweep may hold the dog's lock.
  await expect.poll(listAlertKinds).toEqual(['offline']);
});

test('a fix leaves the indexed deadline unchanged, and the sweep moves it without an alert', async () => {
  const { dog, collar, listAlertKinds } = await createInsideDog();
  const readDeadline = () =>
    server.context.db
      .selectFrom('dogStates')
      .select('nextDeadlineAt')
      .where('dogId', '=', dog.id)
      .execute();
  const initialDeadline = await readDeadline();

  server.clock.advanceTime(6 * MINUTE_MS);
  await collar.sendFix(getPosition(50, 50));
  expect(await readDeadline()).toEqual(initialDeadline);

  server.clock.advanceTime(6 * MINUTE_MS);
  await expect.poll(readDeadline).not.toEqual(initialDeadline);
  expect(await listAlertKinds()).toEqual([]);
});

test('a dog whose deadline fails does not block the others', async () => {
  const [faulty, healthy] = [await createInsideDog(), await createInsideDog()];
  await sql`ALTER TABLE alerts ADD CHECK (dog_id <> ${sql.lit(faulty.dog.id)})`.execute(
    server.context.db,
  );
  server.clock.advanceTime(10 * MINUTE_MS);
  await expect.poll(healthy.listAlertKinds).toEqual(['offline']);
});
