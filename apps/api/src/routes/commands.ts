import { commandEndpoints } from '@roamwell/contracts/commands';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { createCommand, getCommand, listCommands } from '../services/commands/commands';
import { registerEndpoint } from './registerEndpoint';

export function registerCommandRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, commandEndpoints.createCommand, ({ actor, body }) =>
    createCommand(context, actor, body),
  );
  registerEndpoint(app, commandEndpoints.getCommand, ({ actor, params }) =>
    getCommand(context, actor, params.id),
  );
  registerEndpoint(app, commandEndpoints.listCommands, ({ actor, params }) =>
    listCommands(context, actor, params.id),
  );
}
