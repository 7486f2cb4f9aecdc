import { dogEndpoints } from '@roamwell/contracts/dogs';
import { pauseEndpoints } from '@roamwell/contracts/pauses';
import type { FastifyInstance } from 'fastify';

import type { ServiceContext } from '../core/context';
import { createDog, deleteDog, getDog, listDogs, updateDog } from '../services/dogs/dogs';
import { endPause, startPause } from '../services/tracking/pauses';
import { registerDogPhotoRoutes } from './dogPhotos';
import { registerEndpoint } from './registerEndpoint';

export function registerDogRoutes(app: FastifyInstance, context: ServiceContext): void {
  registerEndpoint(app, dogEndpoints.listDogs, ({ actor, query }) =>
    listDogs(context, actor, query.householdId),
  );
  registerEndpoint(app, dogEndpoints.createDog, ({ actor, body }) =>
    createDog(context, actor, body),
  );
  registerEndpoint(app, dogEndpoints.getDog, ({ actor, params }) =>
    getDog(context, actor, params.id),
  );
  registerEndpoint(app, dogEndpoints.updateDog, ({ actor, params, body }) =>
    updateDog(context, actor, params.id, body),
  );
  registerEndpoint(app, dogEndpoints.deleteDog, ({ actor, params }) =>
    deleteDog(context, actor, params.id),
  );
  registerEndpoint(app, pauseEndpoints.startPause, ({ actor, params, body }) =>
    startPause(context, actor, params.id, body),
  );
  registerEndpoint(app, pauseEndpoints.endPause, ({ actor, params }) =>
    endPause(context, actor, params.id),
  );
  void app.register((scope) => registerDogPhotoRoutes(scope, context));
}
