import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { InvalidInputError, NotFoundError, type RequestError } from '@roamwell/api/core/errors';
import { createUnauthorizedError } from '@roamwell/api/core/refusals';
import {
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  getSuccessStatus,
} from '@roamwell/contracts/endpoint';
import { SERVER_TIME_HEADER } from '@roamwell/contracts/service';

import type { Tables } from './tables';

type Handler<E extends Endpoint> = (
  request: EndpointRequest<E> & { userId: string; token: string },
) => EndpointResponse<E>;

export type Router = {
  /** Adds or replaces the handler of `endpoint`. A handler refuses by throwing `RequestError`. */
  setHandler: <E extends Endpoint>(endpoint: E, handler: Handler<E>) => void;
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
};

function parseInput(schema: Endpoint['body'], input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const [{ message, path }] = result.error.issues;
  throw new InvalidInputError(message, { field: path[0]?.toString() });
}

export function createRouter({ clock, userIdsByToken }: Tables): Router {
  const handlers = new Map<Endpoint, (request: never) => unknown>();

  async function dispatchRequest(
    request: IncomingMessage,
  ): Promise<[status: number, body: unknown]> {
    const [path, queryString] = String(request.url).split('?');
    for (const [endpoint, handler] of handlers) {
      const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
      if (!match || endpoint.method !== request.method) continue;
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      const userId = userIdsByToken.get(token);
      if (!userId && !endpoint.isPublic) throw createUnauthorizedError();
      const input = {
        params: parseInput(endpoint.params, { ...match.groups }),
        query: parseInput(endpoint.query, Object.fromEntries(new URLSearchParams(queryString))),
        body: parseInput(endpoint.body, endpoint.body && JSON.parse(await text(request))),
      };
      return [getSuccessStatus(endpoint), handler({ ...input, userId, token } as never)];
    }
    throw new NotFoundError('address');
  }

  return {
    setHandler: (endpoint, handler) => handlers.set(endpoint, handler),
    async handleRequest(request, response) {
      const [status, body] = await dispatchRequest(request).catch(
        ({ statusCode = 500, code = 'internalError', message, details }: Partial<RequestError>) =>
          [statusCode, { code, message, ...details }] as const,
      );
      response.writeHead(status, {
        'content-type': 'application/json',
        'cache-control': 'no-store',
        [SERVER_TIME_HEADER]: clock.getNow().getTime(),
      });
      response.end(JSON.stringify(body));
    },
  };
}
