import { beaconEndpoints } from '@roamwell/contracts/beacons';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { createBeacon, deleteBeacon, listBeacons, updateBeacon } from '../services/devices/beacons';
import { registerEndpoint } from './registerEndpoint';

export function registerBeaconRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, beaconEndpoints.listBeacons, ({ actor, query }) =>
    listBeacons(context, actor, query.householdId),
  );
  registerEndpoint(app, beaconEndpoints.createBeacon, ({ actor, body }) =>
    createBeacon(context, actor, body),
  );
  registerEndpoint(app, beaconEndpoints.updateBeacon, ({ actor, params, body }) =>
    updateBeacon(context, actor, params.id, body),
  );
  registerEndpoint(app, beaconEndpoints.deleteBeacon, ({ actor, params }) =>
    deleteBeacon(context, actor, params.id),
  );
}
