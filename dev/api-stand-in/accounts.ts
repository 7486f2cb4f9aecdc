import { randomUUID } from 'node:crypto';

import { NotFoundError } from '@roamwell/api/core/errors';
import {
  createCredentialsError,
  createEmailTakenError,
  createExpiredLinkError,
} from '@roamwell/api/core/refusals';
import {
  accountEndpoints,
  getDefaultDisplayName,
  type Session,
  type SignUpRequest,
  type User,
} from '@roamwell/contracts/accounts';
import type { Role } from '@roamwell/contracts/households';

import type { Router } from './router';
import { listHouseholds, type Tables } from './tables';

export function addAccountHandlers({ setHandler }: Router, tables: Tables): void {
  function createSession(user: User): Session {
    const token = randomUUID();
    tables.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  function getUser(userId: string): User {
    const row = tables.users.find(({ user }) => user.id === userId);
    if (!row) throw new NotFoundError('user');
    return row.user;
  }

  function insertUser(
    { timeZone, ...profile }: Omit<SignUpRequest, 'password'>,
    password: string | null,
  ): Tables['users'][number] {
    const user = {
      ...profile,
      id: randomUUID(),
      mutedAlertKinds: [],
      hasPassword: password !== null,
      createdAt: tables.clock.getNow().toISOString(),
    };
    const row = { user, password, isEmailVerified: password === null };
    tables.users.push(row);
    tables.households.push({ id: randomUUID(), ownerId: user.id, memberIds: [], timeZone });
    return row;
  }

  setHandler(accountEndpoints.signUp, ({ body: { password, ...profile } }) => {
    if (tables.users.some(({ user }) => user.email === profile.email)) {
      throw createEmailTakenError();
    }
    return createSession(insertUser(profile, password).user);
  });
  setHandler(accountEndpoints.signIn, ({ body }) => {
    const row = tables.users.find(
      ({ user, password }) => user.email === body.email && password === body.password,
    );
    if (!row) throw createCredentialsError();
    return createSession(row.user);
  });
  setHandler(accountEndpoints.requestMagicLink, ({ body: { email } }) => {
    tables.magicLinks.push({ email, token: randomUUID() });
  });
  setHandler(accountEndpoints.redeemMagicLink, ({ body: { token, ...regionalSettings } }) => {
    const email = tables.magicLinks.find((link) => link.token === token)?.email;
    if (!email) {
      throw createExpiredLinkError();
    }
    tables.magicLinks = tables.magicLinks.filter((link) => link.email !== email);
    const row =
      tables.users.find(({ user }) => user.email === email) ??
      insertUser({ ...regionalSettings, email, displayName: getDefaultDisplayName(email) }, null);
    const isFirstUse = !row.isEmailVerified;
    if (isFirstUse) {
      Object.assign(row, { isEmailVerified: true, password: null });
      row.user.hasPassword = false;
      for (const [sessionToken, userId] of tables.userIdsByToken) {
        if (userId === row.user.id) tables.userIdsByToken.delete(sessionToken);
      }
    }
    const revokedAccess = isFirstUse ? { memberNames: [], inviteEmails: [] } : null;
    return { ...createSession(row.user), revokedAccess };
  });
  setHandler(accountEndpoints.signOut, ({ token }) => void tables.userIdsByToken.delete(token));
  setHandler(accountEndpoints.updateUser, ({ userId, body }) =>
    Object.assign(getUser(userId), body),
  );
  setHandler(accountEndpoints.getAccount, ({ userId }) => ({
    user: getUser(userId),
    requiresCurrentPassword: getUser(userId).hasPassword,
    households: listHouseholds(tables, userId).map((household) => {
      const getRole = (id: string): Role => (id === household.ownerId ? 'owner' : 'member');
      const people = [household.ownerId, ...household.memberIds].map((id) => ({
        id,
        displayName: getUser(id).displayName,
        role: getRole(id),
      }));
      return { ...household, people, role: getRole(userId) };
    }),
  }));
}
