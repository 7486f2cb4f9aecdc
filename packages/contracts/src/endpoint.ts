import type { z } from 'zod';

/** One HTTP call. The server, the app and the OpenAPI document all derive from these. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path whose `:name` segments are the keys of `params`. */
  path: string;
  summary: string;
  /** True when the call needs no bearer token. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
  /** Defaults to 200 with a `response` and to 204 without one. */
  status?: 200 | 201 | 202;
};

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response ? 200 : 204);
}

export function buildPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) => encodeURIComponent(params[name]));
}
