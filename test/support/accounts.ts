import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { insertMembership } from '@roamwell/api/repositories/households';
import { sendDueMagicLinks } from '@roamwell/api/services/accounts/magicLinks';
import { accountEndpoints, type SignUpRequest } from '@roamwell/contracts/accounts';
import { inviteEndpoints } from '@roamwell/contracts/invites';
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

export function createInvite(owner: TestAccount, email = `${randomUUID()}@roamwell.test`) {
  return owner.call(inviteEndpoints.createInvite, {
    body: { email, householdId: owner.householdId },
  });
}

/** Requests a magic link, and returns the token from its e-mail. */
export async function requestMagicToken({ baseUrl, context, sentMail }: TestServer, email: string) {
  const startIndex = sentMail.length;
  await createApiClient(baseUrl).call(accountEndpoints.requestMagicLink, { body: { email } });
  await sendDueMagicLinks(context);
  // The server's own sweep may hold the link's lease.
  for (;;) {
    const [token] = sentMail
      .slice(startIndex)
      .flatMap(({ to, text }) => (to === email && /#token=(\S+)/.exec(text)?.[1]) || []);
    if (token) return token;
    await setTimeout(10);
  }
}
