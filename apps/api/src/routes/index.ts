import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { registerAccountRoutes } from './accounts';
import { registerAdviceRoutes } from './advice';
import { registerAlertRoutes } from './alerts';
import { registerBeaconRoutes } from './beacons';
import { registerCollarRoutes } from './collars';
import { registerCommandRoutes } from './commands';
import { registerDogRoutes } from './dogs';
import { registerFenceRoutes } from './fences';
import { registerHealthRoutes } from './health';
import { registerHouseholdRoutes } from './households';
import { registerIncidentRoutes } from './incidents';
import { registerPlaceRoutes } from './places';
import { registerServiceRoutes } from './service';
import { registerTrackingRoutes } from './tracking';

export function registerRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerServiceRoutes(app, context);
  registerAccountRoutes(app, context);
  registerHouseholdRoutes(app, context);
  registerDogRoutes(app, context);
  registerCollarRoutes(app, context);
  registerFenceRoutes(app, context);
  registerBeaconRoutes(app, context);
  registerTrackingRoutes(app, context);
  registerAlertRoutes(app, context);
  registerCommandRoutes(app, context);
  registerHealthRoutes(app, context);
  registerIncidentRoutes(app, context);
  registerAdviceRoutes(app, context);
  registerPlaceRoutes(app);
}
