import { randomUUID } from 'node:crypto';

import { insertMembership } from '@roamwell/api/repositories/households';
import { accountEndpoints, type SignUpRequest } from '@roamwell/contracts/accounts';
import { createApiClient } from '@roamwell/dev/apiClient';

import type { TestServer } from './testServer';

export type TestAccount = Awaited<ReturnType<typeof createOwner>>;

/** Signs up a user, and returns an API client that carries their token. */
export async function createOwner(
  { baseUrl }: { baseUrl: string },
  overrides: Partial<SignUpRequest> = {},
) {
  const body = {
    email: `${randomUUID()}@roamwell.test`,
    password: randomUUID(),
    displayName: 'Test Owner',
    timeZone: 'UTC',
    ...overrides,
  };
  const { token, user } = await createApiClient(baseUrl).call(accountEndpoints.signUp, { body });
  const client = createApiClient(baseUrl, token);
  const { households } = await client.call(accountEndpoints.getAccount);
  return { ...client, token, user, password: body.password, householdId: households[0].id };
}

export async function createMember(server: TestServer, owner: TestAccount): Promise<TestAccount> {
  const member = await createOwner(server, { displayName: 'Test Member' });
  await insertMembership(server.context.db, owner.householdId, member.user.id);
  return { ...member, householdId: owner.householdId };
}
