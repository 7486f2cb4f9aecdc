import { randomUUID } from 'node:crypto';

import { NotFoundError, RequestError } from '@roamwell/api/core/errors';
import { accountEndpoints, type Session, type User } from '@roamwell/contracts/accounts';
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

  setHandler(accountEndpoints.signUp, ({ body: { password, timeZone, ...profile } }) => {
    if (tables.users.some(({ user }) => user.email === profile.email)) {
      throw new RequestError(
        409,
        'emailTaken',
        'That e-mail address already has an account. Sign in instead.',
        { field: 'email' },
      );
    }
    const user = { ...profile, id: randomUUID(), createdAt: new Date().toISOString() };
    tables.users.push({ user, password });
    tables.households.push({ id: randomUUID(), ownerId: user.id, memberIds: [], timeZone });
    return createSession(user);
  });
  setHandler(accountEndpoints.signIn, ({ body }) => {
    const row = tables.users.find(
      ({ user, password }) => user.email === body.email && password === body.password,
    );
    if (!row)
      throw new RequestError(
        401,
        'wrongCredentials',
        "That e-mail address and password don't match",
      );
    return createSession(row.user);
  });
  setHandler(accountEndpoints.signOut, ({ token }) => void tables.userIdsByToken.delete(token));
  setHandler(accountEndpoints.updateUser, ({ userId, body }) =>
    Object.assign(getUser(userId), body),
  );
  setHandler(accountEndpoints.getAccount, ({ userId }) => ({
    user: getUser(userId),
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
