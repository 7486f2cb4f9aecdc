import { insertMembership } from '@roamwell/api/repositories/households';
import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { adviceEndpoints } from '@roamwell/contracts/advice';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import { addDays } from '@roamwell/domain/health';
import { createOwner, requestMagicToken } from '@roamwell/test/support/accounts';
import { createDaySamples, RAISED_REST_PLANS } from '@roamwell/test/support/activityPlans';
import { createRectangle } from '@roamwell/test/support/coordinates';
import { connectCollar } from '@roamwell/test/support/mqttClients';
import { createDog, createFence, getDog, listFences } from '@roamwell/test/support/records';
import { buildDogBody, buildFenceBody } from '@roamwell/test/support/requestBodies';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, describe, expect, test } from 'vitest';

import { createApiClient } from '../apiClient';
import { startApiStandIn } from './server';

const server = await startTestServer();
const realApi = {
  ...server,
  requestMagicToken: (email) => requestMagicToken(server, email),
  provisionCollar: async () => (await provisionCollars(server.context, 1))[0],
  addMember: (householdId, userId) => insertMembership(server.context.db, householdId, userId),
  async storeSamples(_dogId, credentials, samples) {
    const collar = await connectCollar(server, credentials);
    await collar.sendMessage({ type: 'activitySamples', samples });
    await collar.close();
  },
};
const standIn = {
  ...(await startApiStandIn(server.clock)),
  async requestMagicToken(email) {
    await createApiClient(standIn.baseUrl).call(accountEndpoints.requestMagicLink, {
      body: { email },
    });
    return standIn.tables.magicLinks.at(-1).token;
  },
  storeSamples: (dogId, _credentials, samples) =>
    standIn.tables.activitySamples.push(...samples.map((sample) => ({ ...sample, dogId }))),
};

describe.each([
  ['real API', realApi],
  ['stand-in', standIn],
])('%s', (_name, api) => {
  afterAll(() => api.close());

  async function createHousehold() {
    const [owner, member] = [await createOwner(api), await createOwner(api)];
    await api.addMember(owner.householdId, member.user.id);
    const dog = await createDog(owner);
    const credentials = await api.provisionCollar();
    const collar = await owner.call(collarEndpoints.claimCollar, {
      body: { dogId: dog.id, serial: credentials.serial.toLowerCase() },
    });
    return { owner, member, dog, collar, credentials };
  }

  test('signs up, in and out', async () => {
    const owner = await createOwner(api);
    const body = { email: owner.user.email.toUpperCase(), password: owner.password };
    expect((await owner.call(accountEndpoints.signIn, { body })).user).toEqual(owner.user);
    expect(
      (await owner.send(accountEndpoints.signIn, { body: { ...body, password: 'wrong' } })).status,
    ).toBe(401);
    await expect(createOwner(api, body)).rejects.toThrow('409');
    expect((await owner.send(accountEndpoints.signOut)).status).toBe(204);
    expect((await owner.send(accountEndpoints.getAccount)).status).toBe(401);
  });

  test('signs in or up by a single-use magic link, whose first use ends other sign-ins', async () => {
    const owner = await createOwner(api);
    const redeemToken = (token) =>
      owner.send(accountEndpoints.redeemMagicLink, { body: { token } });
    expect(
      await owner.send(accountEndpoints.requestMagicLink, {
        body: { email: 'unknown@roamwell.test' },
      }),
    ).toEqual({ status: 202, body: undefined });
    const token = await api.requestMagicToken(owner.user.email);
    expect((await redeemToken(token)).body.user).toEqual({ ...owner.user, hasPassword: false });
    expect(await redeemToken(token)).toMatchObject({ status: 410, body: { code: 'linkExpired' } });
    expect((await owner.send(accountEndpoints.getAccount)).status).toBe(401);
    const { body } = await redeemToken(await api.requestMagicToken('new@roamwell.test'));
    expect(body.user).toMatchObject({ displayName: 'new', hasPassword: false });
  });

  test('validates, changes and deletes a dog, and hides it from other households', async () => {
    const { owner, member, dog } = await createHousehold();
    const params = { id: dog.id };
    expect(dog).toMatchObject({
      collarId: null,
      fenceFeedback: { kind: 'vibrate', intensity: 3 },
      status: { displayState: 'unknown' },
    });
    expect(
      await owner.send(dogEndpoints.createDog, { body: buildDogBody({ name: ' ' }) }),
    ).toMatchObject({ status: 422, body: { field: 'name', message: "Enter your dog's name" } });
    await owner.call(dogEndpoints.updateDog, { params, body: { name: 'Pepper' } });
    expect((await member.call(dogEndpoints.listDogs)).items).toMatchObject([{ name: 'Pepper' }]);
    expect((await member.call(trackingEndpoints.listFixes, { params })).items).toEqual([]);
    expect((await (await createOwner(api)).send(dogEndpoints.getDog, { params })).status).toBe(404);
    expect((await member.send(dogEndpoints.deleteDog, { params })).status).toBe(403);
    expect((await owner.send(dogEndpoints.deleteDog, { params })).status).toBe(204);
  });

  test('claims a collar once', async () => {
    const { owner, dog, collar } = await createHousehold();
    const otherOwner = await createOwner(api);
    const dogId = (await createDog(otherOwner)).id;
    const claimCollar = (serial) =>
      otherOwner.send(collarEndpoints.claimCollar, { body: { dogId, serial } });
    expect(await getDog(owner, dog.id)).toMatchObject({ collar, collarSync: { state: 'pending' } });
    expect(await claimCollar(collar.serial)).toMatchObject({
      status: 409,
      body: { message: 'Collar is registered to another account' },
    });
    expect((await claimCollar('RW-0000-0000-0000')).status).toBe(404);
  });

  test('validates, versions and deletes fences', async () => {
    const { owner, member, collar } = await createHousehold();
    const fence = await createFence(owner);
    const params = { id: fence.id };
    const renameFence = (name) =>
      owner.send(fenceEndpoints.updateFence, { params, body: { ...fence, name } });
    const child = { type: 'restricted', parentId: fence.id };
    expect(fence).toMatchObject({
      version: 1,
      syncState: 'pending',
      collars: [{ collarId: collar.id, state: 'pending' }],
    });
    expect(await createFence(owner, { id: fence.id, name: 'Replayed' })).toEqual(fence);
    expect((await renameFence('Paddock')).body.version).toBe(2);
    expect((await renameFence('Paddock')).body.version).toBe(2);
    expect((await member.call(fenceEndpoints.listFenceSyncs)).items).toEqual([
      { id: fence.id, version: 2, syncState: 'pending', collars: fence.collars },
    ]);
    expect(await renameFence('Stale')).toMatchObject({
      status: 409,
      body: { code: 'versionConflict' },
    });
    expect(
      await owner.send(fenceEndpoints.createFence, {
        body: buildFenceBody({ ...child, polygon: createRectangle(50, 10, 150, 90) }),
      }),
    ).toMatchObject({ status: 422, body: { vertexIndexes: [1, 2] } });

    await createFence(owner, { ...child, polygon: createRectangle(10, 10, 90, 90) });
    expect((await member.send(fenceEndpoints.deleteFence, { params })).status).toBe(403);
    expect(await listFences(member)).toHaveLength(2);
    expect(
      await member.call(fenceEndpoints.listFences, { query: { ids: fence.id } }),
    ).toMatchObject({ items: [{ id: fence.id }] });
    await owner.call(fenceEndpoints.deleteFence, { params });
    expect(await listFences(member)).toEqual([]);
  });

  test('queues the commands that a role may send', async () => {
    const { owner, member, dog } = await createHousehold();
    const { status, body } = await member.send(commandEndpoints.createCommand, {
      body: { dogId: dog.id, kind: 'recall' },
    });
    expect([status, body.status, body.senderId]).toEqual([201, 'queued', member.user.id]);
    expect(await owner.call(commandEndpoints.getCommand, { params: { id: body.id } })).toEqual(
      body,
    );
    expect(
      (await member.send(commandEndpoints.createCommand, { body: { dogId: dog.id, kind: 'tone' } }))
        .status,
    ).toBe(403);
    expect(
      (await owner.call(commandEndpoints.listCommands, { params: { id: dog.id } })).items,
    ).toEqual([body]);
  });

  test('summarizes activity by day, week and month', async () => {
    const { member, dog, credentials } = await createHousehold();
    const params = { id: dog.id };
    const sendQuery = (query, account = member) =>
      account.send(activityEndpoints.getActivity, { params, query });
    const { body: emptyMonth } = await sendQuery({ range: 'month' });
    expect(emptyMonth).toMatchObject({
      firstDate: null,
      validDayCount: 0,
      baseline: null,
      means: null,
    });
    expect(emptyMonth.buckets).toHaveLength(30);

    const today = emptyMonth.endDate;
    for (const [index, plan] of RAISED_REST_PLANS.entries())
      await api.storeSamples(
        dog.id,
        credentials,
        createDaySamples(addDays(today, index - 14), 'UTC', plan),
      );

    const { body: week } = await sendQuery({ range: 'week' });
    expect(week.buckets.map(({ restMinutes }) => restMinutes)).toEqual([
      720, 720, 720, 720, 1008, 1008, 0,
    ]);
    expect(week).toMatchObject({
      firstDate: addDays(today, -14),
      validDayCount: 14,
      baseline: { restMinutes: 720, activeMinutes: 200 },
      means: { restMinutes: 816, dayCount: 6 },
      previousMeans: { restMinutes: 720, dayCount: 7 },
      guides: { rest: { warningThreshold: 936 }, activity: { warningThreshold: 100 } },
    });
    const { body: day } = await sendQuery({ date: addDays(today, -1) });
    expect(day.buckets[16]).toMatchObject({ restMinutes: 48, walkMinutes: 12 });
    expect(day.timeline.map(({ state }) => state)).toEqual(['rest', 'walk', 'run', 'jump', null]);
    expect(await member.call(activityEndpoints.getHealthOverview, { params })).toMatchObject({
      today: { date: today, wearMinutes: 0 },
      comparison: 'insufficientData',
      goalMinutes: 120,
    });
    expect((await sendQuery({ range: 'year' })).status).toBe(422);
    expect((await sendQuery({}, await createOwner(api))).status).toBe(404);
  });

  test("answers a member's request for a plan, and keeps the chat", async () => {
    const { owner, member, dog } = await createHousehold();
    const { askAssistant, listMessages } = adviceEndpoints;
    const body = { dogId: dog.id, planKind: 'nutrition' };
    const answer = await member.call(askAssistant, { body });
    expect(answer).toMatchObject({
      ...body,
      userId: member.user.id,
      role: 'assistant',
      source: 'calculated',
      text: expect.stringMatching(/722 kcal a day.*See a vet/s),
    });
    expect((await owner.send(askAssistant, { body: { dogId: dog.id } })).status).toBe(422);
    expect((await (await createOwner(api)).send(askAssistant, { body })).status).toBe(404);
    expect(await owner.call(listMessages, { query: { dogId: dog.id } })).toMatchObject({
      items: [answer, { role: 'user', text: 'Nutrition plan', planKind: null, source: null }],
      nextCursor: null,
    });
  });

  test('starts with no alerts', async () => {
    const owner = await createOwner(api);
    expect((await owner.send(alertEndpoints.markAllAlertsRead)).status).toBe(204);
    expect(await owner.call(alertEndpoints.listAlerts)).toEqual({
      items: [],
      nextCursor: null,
      unreadCount: 0,
    });
  });
});
