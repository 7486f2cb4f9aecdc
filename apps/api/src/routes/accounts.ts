import { accountEndpoints } from '@roamwell/contracts/accounts';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { signIn, signOut, signUp } from '../services/sessions';
import { getAccount, updateUser } from '../services/users';
import { registerEndpoint } from './registerEndpoint';

export function registerAccountRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, accountEndpoints.signUp, ({ body }) => signUp(context, body), {
    hasAddressRateLimit: true,
  });
  registerEndpoint(app, accountEndpoints.signIn, ({ body }) => signIn(context, body), {
    hasAddressRateLimit: true,
  });
  registerEndpoint(app, accountEndpoints.signOut, ({ actor }) => signOut(context, actor));
  registerEndpoint(app, accountEndpoints.getAccount, ({ actor }) => getAccount(context, actor));
  registerEndpoint(app, accountEndpoints.updateUser, ({ actor, body }) =>
    updateUser(context, actor, body),
  );
}
