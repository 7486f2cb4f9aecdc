import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import {
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  getSuccessStatus,
} from '@roamwell/contracts/endpoint';
import { errorSchema } from '@roamwell/contracts/common';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Actor } from '../core/context';
import { SerializedJson } from '../core/serializedJson';

type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & (E extends { isPublic: true } ? unknown : { actor: Actor }),
) => Promise<EndpointResponse<E> | SerializedJson>;

type EndpointOptions = {
  bodyLimitBytes?: number;
  /** Applies the per-address rate limit, for calls that could be used to guess a secret. */
  hasAddressRateLimit?: boolean;
};

const MIN_COMPRESSED_LENGTH = 4096;
const GZIP_ACCEPTED_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const compressText = promisify(gzip);

/** A day of fixes shrinks to an eighth. zlib runs on the thread pool. */
async function sendSerializedJson(
  reply: FastifyReply,
  { text }: SerializedJson,
): Promise<FastifyReply> {
  void reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  const acceptsGzip = GZIP_ACCEPTED_PATTERN.test(reply.request.headers['accept-encoding'] ?? '');
  if (!acceptsGzip || text.length < MIN_COMPRESSED_LENGTH) return reply.send(text);
  const body = await compressText(text, { level: constants.Z_BEST_SPEED });
  return reply.header('content-encoding', 'gzip').send(body);
}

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
        ? sendSerializedJson(reply, result)
        : reply.send(result);
    },
  });
}
