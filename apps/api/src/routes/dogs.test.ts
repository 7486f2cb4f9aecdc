import { randomUUID } from 'node:crypto';

import { dogEndpoints } from '@roamwell/contracts/dogs';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { createDog, createPairedDog, getDog } from '@roamwell/test/support/records';
import { buildDogBody } from '@roamwell/test/support/requestBodies';
import { startTestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const owner = await createOwner(server, { timeZone: 'Pacific/Auckland' });
const member = await createMember(server, owner);
const otherOwner = await createOwner(server);
afterAll(() => server.close());
beforeEach(() => server.clock.setTime('2027-06-15T20:00:00Z'));

const STATIC_FEEDBACK = { kind: 'static', intensity: 2 };

function patchDog({ id }, body) {
  return owner.send(dogEndpoints.updateDog, { params: { id }, body });
}

function startPause(account, { id }, durationMinutes) {
  return account.send(pauseEndpoints.startPause, { params: { id }, body: { durationMinutes } });
}

test('creates a dog with safe defaults, visible to its household only', async () => {
  const dog = await createDog(owner, { name: '  Señor   Biscuit ' });
  expect(dog).toMatchObject({
    name: 'Señor Biscuit',
    photoUrl: null,
    collarId: null,
    collarSync: null,
    fenceFeedback: { kind: 'vibrate', intensity: 3 },
    dangerModeEnabled: true,
    status: { displayState: 'unknown', lastFix: null },
  });
  expect((await member.call(dogEndpoints.listDogs)).items).toContainEqual(dog);
  expect((await otherOwner.call(dogEndpoints.listDogs)).items).toEqual([]);
});

test('returns the stored dog for a repeated id, but not to another household', async () => {
  const id = randomUUID();
  const dogs = await Promise.all([createDog(owner, { id }), createDog(owner, { id })]);
  expect(dogs[1]).toEqual(dogs[0]);
  const body = buildDogBody({ id, name: 'Other' });
  expect((await otherOwner.send(dogEndpoints.createDog, { body })).status).toBe(404);
  expect(await getDog(owner, id)).toEqual(dogs[0]);
});

test("refuses a birth date after today in the household's time zone", async () => {
  const dog = await createDog(owner, { birthDate: '2027-06-16' });
  const body = buildDogBody({ birthDate: '2027-06-17' });
  const refusal = { status: 422, body: { field: 'birthDate' } };
  expect(await owner.send(dogEndpoints.createDog, { body })).toMatchObject(refusal);
  expect(await patchDog(dog, body)).toMatchObject(refusal);
  expect(await getDog(owner, dog.id)).toEqual(dog);
});

test('changes only the given fields, and stores no intensity for a tone', async () => {
  const dog = await createDog(owner);
  expect((await patchDog(dog, {})).body).toEqual(dog);
  const { body } = await patchDog(dog, {
    name: 'Pip',
    fenceFeedback: { kind: 'tone', intensity: 4 },
  });
  expect(body).toEqual({ ...dog, name: 'Pip', fenceFeedback: { kind: 'tone' } });
});

test.each([
  ['birthDate', '2027-03-01', '6 months'],
  ['weightKg', 3.5, '3.6 kg'],
])('refuses Static feedback with %s %s, whichever is set first', async (field, value, reason) => {
  const message = expect.stringContaining(reason);
  const unsafeDog = await createDog(owner, { [field]: value });
  expect(await patchDog(unsafeDog, { fenceFeedback: STATIC_FEEDBACK })).toMatchObject({
    status: 422,
    body: { field: 'fenceFeedback', message },
  });
  expect(await getDog(owner, unsafeDog.id)).toEqual(unsafeDog);

  const { body: dog } = await patchDog(await createDog(owner), { fenceFeedback: STATIC_FEEDBACK });
  expect(await patchDog(dog, { [field]: value })).toMatchObject({
    status: 422,
    body: { field, message },
  });
  expect(await getDog(owner, dog.id)).toEqual(dog);
});

test.each([
  ['a member', member, 403],
  ['another household', otherOwner, 404],
])('refuses dog changes from %s', async (_description, account, expectedStatus) => {
  const { dog } = await createPairedDog(server, owner);
  const dogsBefore = await owner.call(dogEndpoints.listDogs);
  const params = { id: dog.id };
  const responses = await Promise.all([
    account.send(dogEndpoints.createDog, { body: buildDogBody({ householdId: dog.householdId }) }),
    account.send(dogEndpoints.updateDog, { params, body: { dangerModeEnabled: false } }),
    account.send(dogEndpoints.releaseCollar, { params }),
    account.send(dogEndpoints.deleteDog, { params }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(Array(4).fill(expectedStatus));
  expect(await owner.call(dogEndpoints.listDogs)).toEqual(dogsBefore);
});

test("limits a member's pause to 2 hours, and lets them end the owner's", async () => {
  const { dog } = await createPairedDog(server, owner);
  expect((await startPause(member, dog, 480)).status).toBe(403);
  expect((await startPause(otherOwner, dog, 30)).status).toBe(404);
  expect((await startPause(owner, dog, 45)).status).toBe(422);
  expect(await getDog(owner, dog.id)).toEqual(dog);

  expect((await startPause(member, dog, 120)).body.status.pause).toEqual({
    until: expect.stringMatching(/^2027-06-15T22:00/),
    userId: member.user.id,
  });
  expect((await startPause(owner, dog, 480)).body.status.pause.userId).toBe(owner.user.id);
  const resumedDog = await member.call(pauseEndpoints.endPause, { params: { id: dog.id } });
  expect(resumedDog.status.pause).toBeNull();
});
