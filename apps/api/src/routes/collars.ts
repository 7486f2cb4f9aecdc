import { collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { claimCollar, releaseCollar } from '../services/devices/collars';
import { registerEndpoint } from './registerEndpoint';

export function registerCollarRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(
    app,
    collarEndpoints.claimCollar,
    ({ actor, body }) => claimCollar(context, actor, body),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(app, dogEndpoints.releaseCollar, ({ actor, params }) =>
    releaseCollar(context, actor, params.id),
  );
}
