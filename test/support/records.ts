import { provisionCollars } from '@roamwell/api/services/collars';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { type DogCreation, dogEndpoints } from '@roamwell/contracts/dogs';
import { type FenceCreation, fenceEndpoints } from '@roamwell/contracts/fences';
import type { ApiClient } from '@roamwell/dev/apiClient';

import { createRectangle } from './coordinates';
import type { TestServer } from './testServer';

/** An adult dog that is heavy enough for Static. */
export function buildDogBody(overrides: Partial<DogCreation> = {}): DogCreation {
  return {
    name: 'Biscuit',
    breed: 'Beagle',
    birthDate: '2021-05-01',
    sex: 'female',
    weightKg: 12,
    ...overrides,
  };
}

/** The Safe square (0,0)–(100,100). */
export function buildFenceBody(overrides: Partial<FenceCreation> = {}): FenceCreation {
  const polygon = createRectangle(0, 0, 100, 100);
  return { name: 'Yard', type: 'safe', parentId: null, polygon, enabled: true, ...overrides };
}

export function createDog(owner: ApiClient, overrides?: Partial<DogCreation>) {
  return owner.call(dogEndpoints.createDog, { body: buildDogBody(overrides) });
}

export async function createPairedDog(
  server: Pick<TestServer, 'context'>,
  owner: ApiClient,
  overrides?: Partial<DogCreation>,
) {
  const { id } = await createDog(owner, overrides);
  const [collar] = await provisionCollars(server.context, 1);
  await owner.call(collarEndpoints.claimCollar, { body: { dogId: id, serial: collar.serial } });
  return { dog: await getDog(owner, id), collar };
}

export function createFence(owner: ApiClient, overrides?: Partial<FenceCreation>) {
  return owner.call(fenceEndpoints.createFence, { body: buildFenceBody(overrides) });
}

export function getDog(account: ApiClient, dogId: string) {
  return account.call(dogEndpoints.getDog, { params: { id: dogId } });
}

export async function listFences(account: ApiClient) {
  return (await account.call(fenceEndpoints.listFences)).items;
}
