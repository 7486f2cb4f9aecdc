import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@roamwell/contracts/accounts';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { type Dog, type DogCreation, dogEndpoints } from '@roamwell/contracts/dogs';
import { type FenceCreation, fenceEndpoints } from '@roamwell/contracts/fences';
import type { FixMessage } from '@roamwell/contracts/topics';
import type { DogStatus } from '@roamwell/contracts/tracking';
import { type ApiStandIn, startApiStandIn } from '@roamwell/dev/api-stand-in/server';
import { createApiClient } from '@roamwell/dev/apiClient';
import type { Position } from '@roamwell/domain/geometry';
import { buildDogBody, buildFenceBody } from '@roamwell/test/support/requestBodies';
import type { TestClock } from '@roamwell/test/support/testClock';

const openStandIns: ApiStandIn[] = [];
afterAll(() => openStandIns.forEach((api) => api.close()));

async function createAccount({ baseUrl }: ApiStandIn, displayName: string) {
  const body = {
    email: `${randomUUID()}@roamwell.test`,
    password: randomUUID(),
    displayName,
    timeZone: 'UTC',
  };
  const session = await createApiClient(baseUrl).call(accountEndpoints.signUp, { body });
  return { ...session, ...createApiClient(baseUrl, session.token), password: body.password };
}

/** Starts an API stand-in with an owner and a member. `addDog` and `addFence` return its own rows. */
export async function createHousehold(clock?: TestClock) {
  const api = await startApiStandIn(clock);
  openStandIns.push(api);
  const owner = await createAccount(api, 'Test Owner');
  const member = await createAccount(api, 'Test Member');
  const householdId = api.tables.households[0].id;
  api.addMember(householdId, member.user.id);

  async function addDog({
    isPaired = true,
    ...overrides
  }: Partial<DogCreation> & { isPaired?: boolean } = {}) {
    const { id } = await owner.call(dogEndpoints.createDog, { body: buildDogBody(overrides) });
    if (isPaired)
      await owner.call(collarEndpoints.claimCollar, {
        body: { dogId: id, serial: api.provisionCollar().serial },
      });
    return api.tables.dogs.at(-1)!;
  }

  async function addFence(overrides?: Partial<FenceCreation>) {
    await owner.call(fenceEndpoints.createFence, { body: buildFenceBody(overrides) });
    return api.tables.fences.at(-1)!;
  }

  return { api, owner, member, householdId, addDog, addFence };
}

/** Stores a fix with the status that it leads to, Inside by default. Returns its MQTT message. */
export function recordFix(
  api: ApiStandIn,
  dog: Dog,
  position: Position,
  overrides: Partial<DogStatus> = {},
): FixMessage {
  const ts = new Date().toISOString();
  const fix = {
    ...position,
    id: api.tables.fixes.length + 1,
    collarId: dog.collarId!,
    ts,
    accuracyM: 5,
    speedMps: 1,
  };
  api.tables.fixes.push(fix);
  const { zoneState = 'inside' } = overrides;
  dog.status = {
    ...dog.status,
    revision: dog.status.revision + 1,
    zoneState,
    displayState: zoneState,
    hasSafeFence: true,
    online: true,
    lastFix: fix,
    lastSeenAt: ts,
    lastUsableFixAt: ts,
    ...overrides,
  };
  return { ...fix, dogId: dog.id, status: dog.status };
}
