import { alertEndpoints } from '@roamwell/contracts/alerts';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import {
  confirmAlertDelivery,
  listAlerts,
  markAlertRead,
  markAllAlertsRead,
  sendTestAlert,
} from '../services/alerts/alerts';
import { registerEndpoint } from './registerEndpoint';

export function registerAlertRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, alertEndpoints.listAlerts, ({ actor, query }) =>
    listAlerts(context, actor, query),
  );
  registerEndpoint(app, alertEndpoints.markAlertRead, ({ actor, params }) =>
    markAlertRead(context, actor, params.id),
  );
  registerEndpoint(app, alertEndpoints.markAllAlertsRead, ({ actor }) =>
    markAllAlertsRead(context, actor),
  );
  registerEndpoint(
    app,
    alertEndpoints.sendTestAlert,
    ({ actor, query }) => sendTestAlert(context, actor, query.householdId),
    { hasAddressRateLimit: true },
  );
  registerEndpoint(app, alertEndpoints.confirmAlertDelivery, ({ actor, params }) =>
    confirmAlertDelivery(context, actor, params.id),
  );
}
