import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';

export function registerDogRoutes(_app: FastifyInstance, _context: ServiceContext): void {}
