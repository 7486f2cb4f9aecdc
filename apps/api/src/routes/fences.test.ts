import { randomUUID } from 'node:crypto';

import { alertEndpoints } from '@roamwell/contracts/alerts';
import { fenceEndpoints, MAX_FENCE_REQUEST_BYTES } from '@roamwell/contracts/fences';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { createPolygon, createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import { connectCollar } from '@roamwell/test/support/mqttClients';
import { createFence, createPairedDog, getDog, listFences } from '@roamwell/test/support/records';
import { buildFenceBody } from '@roamwell/test/support/requestBodies';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

function postFence(overrides, account = owner) {
  return account.send(fenceEndpoints.createFence, { body: buildFenceBody(overrides) });
}

function putFence(fence, changes, account = owner) {
  const body = { ...fence, ...changes };
  return account.send(fenceEndpoints.updateFence, { params: { id: fence.id }, body });
}

function deleteFence({ id }, account = owner) {
  return account.send(fenceEndpoints.deleteFence, { params: { id } });
}

function buildChild(parent, polygon = createRectangle(40, 40, 90, 90)) {
  return { name: 'Pond', type: 'restricted', parentId: parent.id, polygon };
}

test('saves a fence with its area, pending while the household has no collar', async () => {
  const { status, body } = await postFence();
  expect(status).toBe(201);
  expect(body).toMatchObject({
    ...buildFenceBody(),
    version: 1,
    syncState: 'pending',
    collars: [],
  });
  expect(body.areaAcres).toBeCloseTo(2.471, 2);
  expect(await listFences(owner)).toEqual([body]);
});

test("lists only the household's own fences among `ids`", async () => {
  const [fence] = await Promise.all([createFence(owner), createFence(owner)]);
  const foreignFence = await createFence(await createOwner(server));
  const listByIds = (ids) => owner.send(fenceEndpoints.listFences, { query: { ids } });

  expect((await listByIds(`${fence.id},${foreignFence.id}`)).body.items).toEqual([fence]);
  expect((await listByIds('yard')).status).toBe(422);
});

test.each([
  ['0.3 acres', createRectangle(0, 0, 35, 35), /^Fence must be 0\.5–100,000 acres$/],
  ['109,000 acres', createRectangle(0, 0, 21_000, 21_000), /^Fence must be 0\.5–100,000 acres$/],
  ['two vertices', createRectangle(0, 0, 100, 100).slice(2), /3 corners/],
  ['crossing edges', [0, 2, 1, 3].map((index) => createRectangle(0, 0, 99, 99)[index]), /cross/],
  ['a latitude of 91', [...createRectangle(0, 0, 100, 100), [91, 0]], /latitude/],
  ['a longitude of -181', [...createRectangle(0, 0, 100, 100), [0, -181]], /longitude/],
  ['a null coordinate', [...createRectangle(0, 0, 100, 100), [null, 0]], /latitude/],
  ['a million malformed vertices', Array(1_000_000).fill(null), /latitude/],
])('refuses a fence with %s', async (_description, polygon, pattern) => {
  const body = { message: expect.stringMatching(pattern) };
  expect(await postFence({ polygon })).toMatchObject({ status: 422, body });
  expect(await listFences(owner)).toEqual([]);
});

test('saves 20,000 vertices exactly, lists them compressed, and refuses a request over 16 MB', async () => {
  const angles = Array.from({ length: 20_000 }, (_value, index) => (index * Math.PI) / 10_000);
  const polygon = createPolygon(
    angles.map((angle) => [900 * Math.cos(angle), 900 * Math.sin(angle)]),
  );
  await createFence(owner, { polygon });
  expect(await postFence({ padding: 'x'.repeat(MAX_FENCE_REQUEST_BYTES) })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('16 MB') },
  });
  expect((await listFences(owner)).map((fence) => fence.polygon)).toEqual([polygon]);

  const response = await fetch(`${server.baseUrl}/fences`, {
    headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip' },
  });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.json()).items).toHaveLength(1);
});

test('refuses a restricted fence that leaves its parent, with the offending vertices', async () => {
  const parent = await createFence(owner);
  const child = buildChild(
    parent,
    createPolygon([
      [10, 10],
      [150, 50],
      [10, 90],
    ]),
  );
  expect(await postFence(child)).toMatchObject({ status: 422, body: { vertexIndexes: [1] } });
  expect(await listFences(owner)).toEqual([parent]);
});

test('requires the parent to be another Safe fence of the same household', async () => {
  const parent = await createFence(owner);
  const child = await createFence(owner, buildChild(parent, createRectangle(5, 5, 95, 95)));
  const otherFence = await createFence(await createOwner(server));
  for (const id of [null, randomUUID(), child.id, otherFence.id]) {
    expect((await postFence(buildChild({ id }))).status).toBe(422);
  }
  expect((await putFence(child, { parentId: child.id })).status).toBe(422);
  expect((await postFence({ parentId: parent.id })).status).toBe(422);
  expect(await listFences(owner)).toEqual([parent, child]);
});

test('refuses to make a Safe fence its own parent', async () => {
  const fence = await createFence(owner);
  expect((await putFence(fence, buildChild(fence))).status).toBe(422);
  expect(await listFences(owner)).toEqual([fence]);
});

test('refuses an edit that would strand a child, and names the child', async () => {
  const outerFence = await createFence(owner, { polygon: createRectangle(-50, -50, 200, 200) });
  const parent = await createFence(owner);
  const child = await createFence(owner, buildChild(parent));
  const refusal = { status: 422, body: { message: expect.stringContaining('Pond') } };
  expect(await putFence(parent, { polygon: createRectangle(0, 0, 60, 60) })).toMatchObject(refusal);
  expect(await putFence(parent, { type: 'restricted', parentId: outerFence.id })).toMatchObject(
    refusal,
  );
  expect(await listFences(owner)).toEqual([outerFence, parent, child]);
});

test('accepts only one of a concurrent parent shrink and child create', async () => {
  const parent = await createFence(owner);
  const responses = await Promise.all([
    putFence(parent, { polygon: createRectangle(0, 0, 60, 60) }),
    postFence(buildChild(parent)),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([expect.toBeOneOf([200, 201]), 422]);
});

test('returns the stored fence for a repeated id', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([postFence({ id }), postFence({ id })]);
  expect(second).toEqual(first);
  const { body: editedFence } = await putFence(first.body, { name: 'Paddock' });
  expect((await postFence({ id })).body).toEqual(editedFence);
  expect(await listFences(owner)).toEqual([editedFence]);
});

test('deletes children with their parent, and a replayed create restores neither', async () => {
  const parent = await createFence(owner);
  const child = await createFence(owner, buildChild(parent));
  expect((await deleteFence(parent)).status).toBe(204);
  for (const fence of [parent, child]) {
    expect(await postFence(fence)).toMatchObject({ status: 409, body: { code: 'fenceDeleted' } });
    expect((await putFence(fence, {})).status).toBe(404);
  }
  expect(await listFences(owner)).toEqual([]);
});

test('refuses a stale version unless its content equals the stored fence', async () => {
  const fence = await createFence(owner);
  const responses = await Promise.all(['East', 'West'].map((name) => putFence(fence, { name })));
  const [saved, refused] = responses.sort((first, second) => first.status - second.status);
  expect(saved.body.version).toBe(2);
  expect(refused).toMatchObject({ status: 409, body: { code: 'versionConflict' } });
  expect(await putFence(fence, { name: saved.body.name })).toEqual(saved);
  expect(await listFences(owner)).toEqual([saved.body]);
});

test.each([
  ['a member', () => createMember(server, owner), 403, 200],
  ['another household', () => createOwner(server), 404, 404],
])(
  'refuses fence changes from %s',
  async (_description, createAccount, writeStatus, readStatus) => {
    const fence = await createFence(owner);
    const account = await createAccount();
    const scope = { householdId: owner.householdId };
    const responses = await Promise.all([
      postFence(scope, account),
      postFence({ id: fence.id, name: 'Other' }, account),
      putFence(fence, { enabled: false }, account),
      deleteFence(fence, account),
      account.send(fenceEndpoints.retrySync, { body: scope }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(writeStatus));
    expect((await account.send(fenceEndpoints.listFences, { query: scope })).status).toBe(
      readStatus,
    );
    expect(await listFences(owner)).toEqual([fence]);
  },
);

test('re-evaluates dogs after a create, an edit and a delete', async () => {
  const { dog, collar } = await createPairedDog(server, owner);
  await (await connectCollar(server, collar)).sendFix(getPosition(90, 90));
  const getStatus = async () => (await getDog(owner, dog.id)).status;

  const fence = await createFence(owner);
  expect(await getStatus()).toMatchObject({ zoneState: 'inside' });
  await putFence(fence, { polygon: createRectangle(0, 0, 60, 60) });
  expect(await getStatus()).toMatchObject({ zoneState: 'outside', hasSafeFence: true });
  await deleteFence(fence);
  expect(await getStatus()).toMatchObject({ hasSafeFence: false });
  expect((await owner.call(alertEndpoints.listAlerts)).items).toMatchObject([
    { kind: 'fenceExit', payload: { cause: 'fenceChanged' } },
  ]);
});
