import { accountEndpoints } from '@roamwell/contracts/accounts';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { deleteAccount } from '../services/accounts/accountDeletion';
import { redeemMagicLink, requestMagicLink } from '../services/accounts/magicLinks';
import { setPassword, signIn, signOut, signUp } from '../services/accounts/sessions';
import { getAccount, updateUser } from '../services/accounts/users';
import { registerEndpoint } from './registerEndpoint';

export function registerAccountRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, accountEndpoints.signUp, ({ body }) => signUp(context, body), {
    hasAddressRateLimit: true,
  });
  registerEndpoint(app, accountEndpoints.signIn, ({ body }) => signIn(context, body), {
    hasAddressRateLimit: true,
  });
  registerEndpoint(
    app,
    accountEndpoints.requestMagicLink,
    ({ body }) => requestMagicLink(context, body.email),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(
    app,
    accountEndpoints.redeemMagicLink,
    ({ body }) => redeemMagicLink(context, body),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(app, accountEndpoints.signOut, ({ actor }) => signOut(context, actor));
  registerEndpoint(app, accountEndpoints.getAccount, ({ actor }) => getAccount(context, actor));
  registerEndpoint(app, accountEndpoints.updateUser, ({ actor, body }) =>
    updateUser(context, actor, body),
  );
  registerEndpoint(
    app,
    accountEndpoints.setPassword,
    ({ actor, body }) => setPassword(context, actor, body),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(
    app,
    accountEndpoints.deleteAccount,
    ({ actor, body }) => deleteAccount(context, actor, body),
    { hasAddressRateLimit: true },
  );
}
