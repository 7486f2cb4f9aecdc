import { householdEndpoints } from '@roamwell/contracts/households';
import { inviteEndpoints } from '@roamwell/contracts/invites';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { removeMember, setTimeZone } from '../services/accounts/households';
import {
  acceptInvite,
  createInvite,
  listInvites,
  revokeInvite,
} from '../services/accounts/invites';
import { registerEndpoint } from './registerEndpoint';

export function registerHouseholdRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, householdEndpoints.updateHousehold, ({ actor, params, body }) =>
    setTimeZone(context, actor, params.id, body.timeZone),
  );
  registerEndpoint(app, householdEndpoints.removeMember, ({ actor, params }) =>
    removeMember(context, actor, params.id, params.userId),
  );
  registerEndpoint(app, inviteEndpoints.listInvites, ({ actor, query }) =>
    listInvites(context, actor, query.householdId),
  );
  registerEndpoint(
    app,
    inviteEndpoints.createInvite,
    ({ actor, body }) => createInvite(context, actor, body),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(
    app,
    inviteEndpoints.acceptInvite,
    ({ actor, body }) => acceptInvite(context, actor, body.inviteCode),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(app, inviteEndpoints.revokeInvite, ({ actor, params }) =>
    revokeInvite(context, actor, params.id),
  );
}
