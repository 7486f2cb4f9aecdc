import {
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  getSuccessStatus,
} from '@roamwell/contracts/endpoint';
import { errorSchema } from '@roamwell/contracts/common';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { Actor } from '../core/context';
import { type Serializable, SerializedJson } from '../core/serializedJson';

type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & (E extends { isPublic: true } ? unknown : { actor: Actor }),
) => Promise<Serializable<EndpointResponse<E>>>;

type EndpointOptions = {
  bodyLimitBytes?: number;
  /** Applies the per-address rate limit, for calls that could be used to guess a secret. */
  hasAddressRateLimit?: boolean;
};

export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  { bodyLimitBytes, hasAddressRateLimit }: EndpointOptions = {},
): void {
  const { method, path, summary, isPublic, params, query, body, response } = endpoint;
  const status = getSuccessStatus(endpoint);
  app.route({
    method,
    url: path,
    bodyLimit: bodyLimitBytes,
    config: { isPublic, rateLimit: hasAddressRateLimit ? {} : false },
    schema: {
      summary,
      security: isPublic ? [] : [{ bearerToken: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { [status]: response ?? z.undefined(), default: errorSchema },
    },
    handler: async (request, reply) => {
      const result = await handler(request as Parameters<Handler<E>>[0]);
      void reply.status(status);
      return result instanceof SerializedJson
        ? reply.type('application/json').send(result.text)
        : reply.send(result);
    },
  });
}
