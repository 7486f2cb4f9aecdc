import compress from '@fastify/compress';
import { fenceEndpoints, MAX_FENCE_REQUEST_BYTES } from '@roamwell/contracts/fences';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import {
  createFence,
  deleteFence,
  listFences,
  retrySync,
  updateFence,
} from '../services/fences/fences';
import { listFenceSyncs } from '../services/sync/fenceSyncs';
import { registerEndpoint } from './registerEndpoint';

export function registerFenceRoutes(app: FastifyInstance, context: ServiceContext): void {
  const saveOptions = { bodyLimitBytes: MAX_FENCE_REQUEST_BYTES };
  // Polygons make this response unbounded, so it is compressed.
  void app.register(async (scope) => {
    await scope.register(compress);
    registerEndpoint(scope, fenceEndpoints.listFences, ({ actor, query }) =>
      listFences(context, actor, query),
    );
  });
  registerEndpoint(app, fenceEndpoints.listFenceSyncs, ({ actor, query }) =>
    listFenceSyncs(context, actor, query.householdId),
  );
  registerEndpoint(
    app,
    fenceEndpoints.createFence,
    ({ actor, body }) => createFence(context, actor, body),
    saveOptions,
  );
  registerEndpoint(
    app,
    fenceEndpoints.updateFence,
    ({ actor, params, body }) => updateFence(context, actor, params.id, body),
    saveOptions,
  );
  registerEndpoint(app, fenceEndpoints.deleteFence, ({ actor, params }) =>
    deleteFence(context, actor, params.id),
  );
  registerEndpoint(app, fenceEndpoints.retrySync, ({ actor, body }) =>
    retrySync(context, actor, body.householdId),
  );
}
