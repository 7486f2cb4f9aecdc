import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { ServiceContext } from '../core/context';
import { StartupError, waitForListener } from '../core/startupError';
import { registerAuthBackend } from '../mqtt/rabbitmq/authBackend';
import type { UplinkHandler } from '../mqtt/transport';
import { handleError } from './errorHandler';
import { type Ingest, registerMetrics } from './metrics';

type InternalServer = {
  /** The handler of `ingest`, with timing added. */
  handleUplink: UplinkHandler;
  listen: () => Promise<unknown>;
  close: () => Promise<void>;
};

/**
 * Metrics and RabbitMQ's auth backend have their own listener, so that no proxy rule for the
 * public port can expose them. Returns undefined without INTERNAL_PORT.
 */
export function createInternalServer(
  context: ServiceContext,
  publicApp: FastifyInstance,
  ingest: Ingest,
): InternalServer | undefined {
  const { internalHost: host, internalPort: port, rabbitmqUrl } = context.settings;
  if (port === undefined) {
    if (!rabbitmqUrl) return undefined;
    throw new StartupError(
      "INTERNAL_PORT is missing: set it to the port that RabbitMQ's auth backend calls, such as 9464.",
    );
  }
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(handleError);
  if (rabbitmqUrl) registerAuthBackend(app, context);
  return {
    handleUplink: registerMetrics(app, publicApp, context, ingest),
    listen: () =>
      waitForListener(app.listen({ host, port }), 'INTERNAL_PORT', port, 'INTERNAL_HOST'),
    close: () => app.close(),
  };
}
