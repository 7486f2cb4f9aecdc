import { randomUUID } from 'node:crypto';

import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { startTestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog, getTimestamp } from '@roamwell/test/support/trackedDog';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Inserts fixes from the day before `date` to the day after it. */
function insertFixSeries(dog, date, interval) {
  return sql`
    INSERT INTO fixes SELECT ${dog.id}, ts AT TIME ZONE 'UTC', ${dog.collarId}, 44.5, -93.2, 5, 1
    FROM generate_series(${date}::date - interval '15 h', ${date}::date + interval '39 h', ${interval}) AS ts
  `.execute(server.context.db);
}

test.each([
  ['Europe/Berlin', '2026-10-25', 1500, '2026-10-24T22:00:00.000Z'],
  ['America/New_York', '2027-03-14', 1380, '2027-03-14T05:00:00.000Z'],
  ['America/Santiago', '2026-09-06', 1380, '2026-09-06T04:00:00.000Z'],
])('in %s, %s has %i minutes', async (timeZone, date, expectedCount, expectedStart) => {
  const { dog, listFixes } = await createTrackedDog(server, timeZone);
  await insertFixSeries(dog, date, '1 minute');
  const fixes = await listFixes({ date });
  expect([fixes.length, fixes[0].ts]).toEqual([expectedCount, expectedStart]);
});

test('returns a day of 86,400 fixes in one reply, oldest first', async () => {
  const { dog, listFixes } = await createTrackedDog(server);
  await insertFixSeries(dog, '2026-06-01', '1 second');
  const fixes = await listFixes({ date: '2026-06-01' });
  const startMs = Date.parse('2026-06-01');
  expect(fixes).toHaveLength(86_400);
  expect(fixes.every(({ ts }, index) => Date.parse(ts) === startMs + index * 1000)).toBe(true);
});

test('compresses a day only for a client that accepts gzip', async () => {
  const { owner, dog } = await createTrackedDog(server);
  await insertFixSeries(dog, '2026-06-01', '1 minute');
  for (const [acceptedEncodings, expectedEncoding] of [
    ['br, gzip;q=0.5', 'gzip'],
    ['gzip;q=0, br', null],
    ['identity', null],
  ]) {
    const response = await fetch(`${server.baseUrl}/dogs/${dog.id}/fixes?date=2026-06-01`, {
      headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': acceptedEncodings },
    });
    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect((await response.json()).items).toHaveLength(1440);
  }
});

test('defaults to the local day, excludes the since time, and matches the contract', async () => {
  server.clock.setTime('2030-06-01T12:00:30Z');
  const { collar, getStatus, listFixes } = await createTrackedDog(server, 'Pacific/Auckland');
  for (const ts of [
    '2030-06-01T23:59:59.999+12:00',
    '2030-06-01T12:00:00Z',
    '2030-06-01T12:00:01.234567Z',
  ]) {
    await collar.sendFix(getPosition(50, 50), { ts });
  }

  const items = await listFixes({});
  expect(items.map(({ ts }) => ts)).toEqual([
    '2030-06-01T12:00:00.000Z',
    '2030-06-01T12:00:01.234Z',
  ]);
  expect(trackingEndpoints.listFixes.response.parse({ items })).toEqual({ items });
  expect(await listFixes({ since: items[0].ts })).toEqual([(await getStatus()).lastFix]);
});

test('pages the feedback log, newest first, through events with equal times', async () => {
  const { owner, dog, collar } = await createTrackedDog(server);
  const [earlier, later] = [getTimestamp(server, -10), getTimestamp(server)];
  for (const ts of [earlier, later, earlier]) {
    await collar.sendMessage({
      type: 'feedback',
      eventId: randomUUID(),
      ts,
      source: 'fence',
      kind: 'vibrate',
      intensity: 3,
    });
  }
  const getPage = (cursor) =>
    owner.call(feedbackEndpoints.listFeedback, {
      params: { id: dog.id },
      query: { limit: 2, cursor },
    });

  const firstPage = await getPage(undefined);
  const secondPage = await getPage(firstPage.nextCursor);

  const events = [...firstPage.items, ...secondPage.items];
  expect(events).toMatchObject(
    [later, earlier, earlier].map((ts) => ({ ts, kind: 'vibrate', intensity: 3 })),
  );
  expect(new Set(events.map(({ eventId }) => eventId)).size).toBe(3);
  expect(secondPage.nextCursor).toBeNull();
});

test('answers a member, hides the dog from other households, and refuses bad queries', async () => {
  const { owner, dog } = await createTrackedDog(server);
  const [member, otherOwner] = [await createMember(server, owner), await createOwner(server)];
  const { listFixes } = trackingEndpoints;
  const { listFeedback } = feedbackEndpoints;

  for (const [account, endpoint, query, expectedStatus] of [
    [member, listFixes, { since: '0000-01-01T00:00:00+23:59' }, 200],
    [member, listFixes, { since: '9999-12-31T23:59:59.999Z' }, 200],
    [member, listFeedback, {}, 200],
    [otherOwner, listFixes, {}, 404],
    [otherOwner, listFeedback, {}, 404],
    [owner, listFixes, { date: '2026-02-30' }, 422],
    [owner, listFixes, { date: '2026-02-01', since: '2026-02-01T00:00:00Z' }, 422],
    [owner, listFeedback, { cursor: 'page-2' }, 422],
  ]) {
    const { status } = await account.send(endpoint, { params: { id: dog.id }, query });
    expect(status, `${endpoint.path} ${JSON.stringify(query)}`).toBe(expectedStatus);
  }
});
