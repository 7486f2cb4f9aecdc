import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { type DogCreation, dogEndpoints } from '@roamwell/contracts/dogs';
import { type FenceCreation, fenceEndpoints } from '@roamwell/contracts/fences';
import type { ApiClient } from '@roamwell/dev/apiClient';

import { buildDogBody, buildFenceBody } from './requestBodies';
import type { TestServer } from './testServer';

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
