import { errorSchema } from '@roamwell/contracts/common';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@roamwell/contracts/endpoint';
import { DATABASE_UNAVAILABLE_CODE, SERVER_TIME_HEADER } from '@roamwell/contracts/service';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError } from './apiError';
import { useConnectivityStore } from './connectivity';
import { synchronizeClock } from './serverClock';
import { endSession, useSessionStore } from './session';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

let requestCount = 0;
let latestAnsweredRequestIndex = -1;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

function getToken(): string | undefined {
  return useSessionStore.getState().credentials?.token;
}

/** A request that stalled on an earlier network says nothing about the one that answered since. */
function updateConnectivity(requestIndex: number, isAnswered: boolean): void {
  if (requestIndex < latestAnsweredRequestIndex) return;
  if (isAnswered) latestAnsweredRequestIndex = requestIndex;
  useConnectivityStore.setState({ isOffline: !isAnswered });
}

/** Sends a request with the bearer token, and throws `ApiError` unless it succeeds. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const token = getToken();
  const requestIndex = requestCount++;
  const sentAtMs = Date.now();
  const response = await httpClient
    .request<Body>({
      ...config,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    })
    .catch(() => undefined);

  // An answer without the header came from a proxy or a captive portal, not from the API.
  const serverTimeMs = Number(response?.headers[SERVER_TIME_HEADER]);
  if (!response || !serverTimeMs) {
    updateConnectivity(requestIndex, false);
    throw new ApiError(null);
  }
  const errorBody = response.status < 300 ? undefined : errorSchema.safeParse(response.data).data;
  const isAnswered = errorBody?.code !== DATABASE_UNAVAILABLE_CODE;
  updateConnectivity(requestIndex, isAnswered);
  if (!isAnswered) throw new ApiError(null, errorBody);
  // The time on a cacheable response can be old.
  if (response.headers['cache-control'] === 'no-store') synchronizeClock(serverTimeMs, sentAtMs);

  if (response.status < 300) return response.data;
  if (response.status === 401 && token && token === getToken()) endSession();
  throw new ApiError(response.status, errorBody);
}

type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? []
  : [input: EndpointInput<E>];

export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input]: CallArguments<E>
): Promise<EndpointResponse<E>> {
  const { params, query, body } = (input ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  return sendRequest({
    method: endpoint.method,
    url: buildPath(endpoint.path, params),
    params: query,
    data: body,
  });
}
