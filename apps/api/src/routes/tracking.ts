import compress from '@fastify/compress';
import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { listFeedback } from '../services/tracking/feedbackEvents';
import { listFixes } from '../services/tracking/fixes';
import { registerEndpoint } from './registerEndpoint';

export function registerTrackingRoutes(app: FastifyInstance, context: ServiceContext): void {
  // The fastest level of gzip shrinks a day of fixes to an eighth.
  void app.register(async (scope) => {
    await scope.register(compress, { encodings: ['gzip'], zlibOptions: { level: 1 } });
    registerEndpoint(scope, trackingEndpoints.listFixes, ({ actor, params, query }) =>
      listFixes(context, actor, params.id, query),
    );
  });
  registerEndpoint(app, feedbackEndpoints.listFeedback, ({ actor, params, query }) =>
    listFeedback(context, actor, params.id, query),
  );
}
