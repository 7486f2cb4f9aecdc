import type { ErrorBody } from '@roamwell/contracts/common';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@roamwell/contracts/endpoint';

type RequestParts = { params?: Record<string, string>; query?: object; body?: unknown };

export type ApiClient = {
  /** Returns the response body, or throws unless the status is 2xx. */
  call: <E extends Endpoint>(
    endpoint: E,
    input?: Partial<EndpointInput<E>>,
  ) => Promise<EndpointResponse<E>>;
  /** Sends unchecked input and returns any status. */
  send: <E extends Endpoint>(
    endpoint: E,
    input?: RequestParts,
  ) => Promise<{ status: number; body: EndpointResponse<E> & ErrorBody }>;
};

/** An HTTP client for seeds, tests and benchmarks. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  const client: ApiClient = {
    async send(endpoint, { params, query = {}, body } = {}) {
      const url = new URL(buildPath(endpoint.path, params), baseUrl);
      for (const [name, value] of Object.entries(query)) {
        if (value !== undefined) url.searchParams.set(name, String(value));
      }
      const response = await fetch(url, {
        method: endpoint.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, body: text ? JSON.parse(text) : undefined };
    },
    async call(endpoint, input) {
      const { status, body } = await client.send(endpoint, input as RequestParts);
      if (status >= 300) {
        throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${body.message}`);
      }
      return body;
    },
  };
  return client;
}
