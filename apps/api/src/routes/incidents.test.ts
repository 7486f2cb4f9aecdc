import { randomUUID } from 'node:crypto';

import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { incidentEndpoints } from '@roamwell/contracts/incidents';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { getPosition } from '@roamwell/test/support/coordinates';
import { connectApp } from '@roamwell/test/support/mqttClients';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { createTrackedDog, getTimestamp } from '@roamwell/test/support/trackedDog';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { insertMembership } from '../repositories/households';

const { addResponder, removeResponder, reviewIncident, listDogIncidents } = incidentEndpoints;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const listOpenIds = async (account) =>
  (await account.call(incidentEndpoints.listOpenIncidents)).items.map(({ id }) => id);

async function startIncident() {
  const trackedDog = await createTrackedDog(server);
  const { owner, dog, collar, getStatus } = trackedDog;
  await collar.sendFix(getPosition(60, 50), { ts: getTimestamp(server, -1) });
  const { eventId } = await collar.sendDanger({ lat: 0, lng: 0 });
  const params = { id: (await getStatus()).danger.incidentId };
  return {
    ...trackedDog,
    params,
    member: await createMember(server, owner),
    getIncident: () => owner.call(incidentEndpoints.getIncident, { params }),
    getReplay: () => owner.call(incidentEndpoints.getIncidentReplay, { params }),
    resumeFeedback: () =>
      owner.call(incidentEndpoints.resumeFeedback, { params: { id: dog.id }, body: { eventId } }),
    moveDog(x, speedMps = 1) {
      server.clock.advanceTime(5000);
      return collar.sendFix(getPosition(x, 50), { speedMps });
    },
  };
}

it('records an incident from the event to the return, by the fences of that time', async () => {
  const { owner, member, dog, fence, collar, params, moveDog, ...incident } = await startIncident();
  await moveDog(70, 11);
  const { ts } = await moveDog(150);
  const eventId = randomUUID();
  await collar.sendMessage({ type: 'feedback', eventId, ts, source: 'fence', kind: 'tone' });
  await member.call(addResponder, { params });
  await member.call(commandEndpoints.createCommand, { body: { dogId: dog.id, kind: 'recall' } });
  expect(await incident.getIncident()).toMatchObject({ outcome: null, endedAt: null });

  await incident.resumeFeedback();
  expect((await incident.getIncident()).outcome).toBe('stillOutside');
  expect(await listOpenIds(member)).toEqual([params.id]);

  const { ts: returnedAt } = await moveDog(90);
  await moveDog(20);
  await owner.call(commandEndpoints.createCommand, { body: { dogId: dog.id, kind: 'stay' } });
  await owner.call(fenceEndpoints.deleteFence, { params: { id: fence.id } });
  expect(await incident.getIncident()).toMatchObject({
    position: getPosition(60, 50),
    outcome: 'backInside',
    returnedAt,
    distanceM: 140,
    topSpeedMps: 11,
  });
  expect(await listOpenIds(member)).toEqual([]);
  const { track, timeline } = await incident.getReplay();
  expect(track).toHaveLength(4);
  expect(timeline).toMatchObject([
    { type: 'event', heartRateBpm: 210, position: null },
    { type: 'crossing', zoneState: 'outside', fenceName: 'Yard' },
    { type: 'feedback', kind: 'tone' },
    { type: 'responded', displayName: 'Test Member' },
    { type: 'command', kind: 'recall', displayName: 'Test Member' },
    { type: 'resumed', displayName: 'Test Owner' },
    { type: 'ended', reason: 'resume' },
    { type: 'crossing', zoneState: 'inside', fenceName: 'Yard' },
  ]);
});

it('announces each change of responders once', async () => {
  const { owner, member, params, getIncident, getReplay } = await startIncident();
  const topic = getHouseholdTopic(owner.householdId);
  const app = await connectApp(server, owner, [topic]);
  await Promise.all([1, 2, 3].map(() => member.call(addResponder, { params })));
  expect((await owner.call(addResponder, { params })).responders).toMatchObject([
    { userId: member.user.id, displayName: 'Test Member' },
    { userId: owner.user.id },
  ]);
  await member.call(removeResponder, { params });
  await member.call(removeResponder, { params });
  expect((await getIncident()).responders).toMatchObject([{ userId: owner.user.id }]);
  const entryTypes = (await getReplay()).timeline.map(({ type }) => type);
  expect(entryTypes).toEqual(['event', 'responded', 'responded', 'withdrew']);
  await expect
    .poll(() => app.getMessages(topic).filter(({ resource }) => resource === 'incidents'))
    .toHaveLength(3);
});

it('keeps the review fields that a request omits or gets wrong', async () => {
  const { owner, member, params, getIncident } = await startIncident();
  const injurySigns = ['limping', 'limping'];
  await member.call(reviewIncident, { params, body: { injurySigns } });
  await owner.call(reviewIncident, { params, body: { cause: 'animal', note: " A fox's den\0 " } });
  await owner.call(reviewIncident, { params, body: {} });
  for (const body of [{ cause: 'fox' }, { note: 'x'.repeat(501) }, { injurySigns: ['sad'] }]) {
    expect((await owner.send(reviewIncident, { params, body })).status).toBe(422);
  }
  expect(await getIncident()).toMatchObject({
    cause: 'animal',
    note: "A fox's den",
    injurySigns: ['limping'],
  });
  const body = { cause: null, injurySigns: [] };
  expect(await owner.call(reviewIncident, { params, body })).toMatchObject(body);
});

it('hides an incident from other households, and lists those of every membership', async () => {
  const [first, second] = [await startIncident(), await startIncident()];
  const otherOwner = await createOwner(server);
  const { listOpenIncidents, resumeFeedback, ...endpoints } = incidentEndpoints;
  for (const endpoint of Object.values(endpoints)) {
    const params = endpoint.path.startsWith('/dogs') ? { id: first.dog.id } : first.params;
    const body = endpoint.method === 'PATCH' ? { cause: 'other' } : undefined;
    expect((await otherOwner.send(endpoint, { params, body })).status).toBe(404);
  }
  expect(await first.getIncident()).toMatchObject({ cause: null, responders: [] });
  expect(await listOpenIds(otherOwner)).toEqual([]);

  await insertMembership(server.context.db, second.owner.householdId, first.owner.user.id);
  expect(await listOpenIds(first.owner)).toEqual([second.params.id, first.params.id]);
});

it('completes late incidents from a backlog, pages them, and clusters them', async () => {
  const { owner, dog, collar } = await createTrackedDog(server);
  const params = { id: dog.id };
  const offsetsS = [-30_000, -20_000];
  for (const [index, offsetS] of offsetsS.entries()) {
    await collar.sendDanger({
      ts: getTimestamp(server, offsetS),
      ...getPosition(50 + 10 * index, 50),
    });
  }
  expect((await owner.call(listDogIncidents, { params })).items).toMatchObject(
    Array(2).fill({ outcome: 'unknown', distanceM: null, durationS: 600 }),
  );

  await collar.sendFix(getPosition(50, 50), { ts: getTimestamp(server, offsetsS[0] + 580) });
  await collar.sendFix(getPosition(150, 50), { ts: getTimestamp(server, offsetsS[1] + 580) });
  const firstPage = await owner.call(listDogIncidents, { params, query: { limit: 1 } });
  expect(firstPage.items).toMatchObject([{ outcome: 'stillOutside' }]);
  const query = { limit: 1, cursor: firstPage.nextCursor };
  expect(await owner.call(listDogIncidents, { params, query })).toMatchObject({
    items: [{ outcome: 'backInside', hasLeftSafeArea: false }],
    nextCursor: null,
  });
  const { items } = await owner.call(incidentEndpoints.listIncidentClusters, { params });
  expect(items.map(({ incidentIds }) => incidentIds.length)).toEqual([2]);
});

it('reads the track of an ended incident again only after a late fix', async () => {
  const { dog, collar, moveDog, getIncident, resumeFeedback } = await startIncident();
  await moveDog(70, 11);
  await resumeFeedback();
  expect((await getIncident()).topSpeedMps).toBe(11);

  const fixes = server.context.db.updateTable('fixes').where('dogId', '=', dog.id);
  await fixes.set({ speedMps: 12 }).execute();
  expect((await getIncident()).topSpeedMps).toBe(11);

  await collar.sendFix(getPosition(65, 50), { ts: getTimestamp(server, -2), speedMps: 13 });
  expect((await getIncident()).topSpeedMps).toBe(13);
});

it('ends an incident with the release of its collar, and deletes it with its dog', async () => {
  const { owner, dog, params, getIncident, getStatus } = await startIncident();
  await owner.call(addResponder, { params });
  await owner.call(dogEndpoints.releaseCollar, { params: { id: dog.id } });
  expect((await getIncident()).endReason).toBe('collarRemoved');
  expect((await getStatus()).danger).toBeNull();
  await owner.call(dogEndpoints.deleteDog, { params: { id: dog.id } });
  expect((await owner.send(incidentEndpoints.getIncident, { params })).status).toBe(404);
});

it("stores, keeps and clears the vet's phone number", async () => {
  const { owner, dog } = await createTrackedDog(server);
  const updateDog = async (body) =>
    (await owner.send(dogEndpoints.updateDog, { params: { id: dog.id }, body })).body;
  expect((await updateDog({ vetPhone: ' (555)  010-0199 ' })).vetPhone).toBe('(555) 010-0199');
  expect(await updateDog({ vetPhone: 'the clinic' })).toMatchObject({ field: 'vetPhone' });
  expect((await updateDog({ name: 'Rex' })).vetPhone).toBe('(555) 010-0199');
  expect((await updateDog({ vetPhone: ' ' })).vetPhone).toBeNull();
});
