import { serviceEndpoints } from '@roamwell/contracts/service';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { checkReadiness } from '../services/readiness';
import { registerEndpoint } from './registerEndpoint';

export function registerServiceRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, serviceEndpoints.checkLiveness, async () => ({ status: 'ok' as const }));
  registerEndpoint(app, serviceEndpoints.checkReadiness, () => checkReadiness(context));
  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
