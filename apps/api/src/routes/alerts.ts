import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';

export function registerAlertRoutes(_app: FastifyInstance, _context: ServiceContext): void {}
