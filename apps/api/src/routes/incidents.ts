import { incidentEndpoints } from '@roamwell/contracts/incidents';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import {
  markIncidentRead,
  resumeFeedback,
  reviewIncident,
  setResponding,
} from '../services/danger/incidentResponses';
import {
  getIncident,
  getIncidentReplay,
  listDogIncidents,
  listIncidentClusters,
  listOpenIncidents,
} from '../services/danger/incidents';
import { registerEndpoint } from './registerEndpoint';

export function registerIncidentRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, incidentEndpoints.listOpenIncidents, ({ actor }) =>
    listOpenIncidents(context, actor),
  );
  registerEndpoint(app, incidentEndpoints.listDogIncidents, ({ actor, params, query }) =>
    listDogIncidents(context, actor, params.id, query),
  );
  registerEndpoint(app, incidentEndpoints.listIncidentClusters, ({ actor, params }) =>
    listIncidentClusters(context, actor, params.id),
  );
  registerEndpoint(app, incidentEndpoints.getIncident, ({ actor, params }) =>
    getIncident(context, actor, params.id),
  );
  registerEndpoint(app, incidentEndpoints.getIncidentReplay, ({ actor, params }) =>
    getIncidentReplay(context, actor, params.id),
  );
  registerEndpoint(app, incidentEndpoints.reviewIncident, ({ actor, params, body }) =>
    reviewIncident(context, actor, params.id, body),
  );
  registerEndpoint(app, incidentEndpoints.markIncidentRead, ({ actor, params }) =>
    markIncidentRead(context, actor, params.id),
  );
  registerEndpoint(app, incidentEndpoints.addResponder, ({ actor, params }) =>
    setResponding(context, actor, params.id, true),
  );
  registerEndpoint(app, incidentEndpoints.removeResponder, ({ actor, params }) =>
    setResponding(context, actor, params.id, false),
  );
  registerEndpoint(app, incidentEndpoints.resumeFeedback, ({ actor, params, body }) =>
    resumeFeedback(context, actor, params.id, body.eventId),
  );
}
