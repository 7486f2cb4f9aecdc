import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';

export function registerFenceRoutes(_app: FastifyInstance, _context: ServiceContext): void {}
