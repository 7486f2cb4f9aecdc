import { placeEndpoints } from '@roamwell/contracts/places';
import type { FastifyInstance } from 'fastify';

import { searchPlaces } from '../services/places';
import { registerEndpoint } from './registerEndpoint';

export function registerPlaceRoutes(app: FastifyInstance): void {
  registerEndpoint(app, placeEndpoints.searchPlaces, ({ query }) => searchPlaces(query));
}
