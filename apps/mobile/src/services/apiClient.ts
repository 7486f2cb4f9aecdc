import { errorSchema } from '@roamwell/contracts/common';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@roamwell/contracts/endpoint';
import { DATABASE_UNAVAILABLE_CODE, SERVER_TIME_HEADER } from '@roamwell/contracts/service';
import axios, { type AxiosRequestConfig } from 'axios';

import { i18n } from '@/src/i18n';

import { ApiError } from './apiError';
import { useConnectivityStore } from './connectivity';
import { synchronizeClock } from './serverClock';
import { expireSession, getSessionSignal, useSessionStore } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
/** 32 kbit/s, a weak 2G link. */
const MIN_THROUGHPUT_BYTES_PER_MS = 4;

type RequestOptions = {
  /** The expected size of a large request and its response, which extends the timeout. */
  transferBytes?: number;
  /** True when the response belongs to no session, so that it survives a sign-out. */
  isPublic?: boolean;
};

let baseURL: string | undefined;
let requestCount = 0;
let latestAnsweredRequestIndex = -1;

export function setApiUrl(apiUrl: string): void {
  baseURL = apiUrl;
}

export function resolveApiUrl(path: string): string {
  return axios.getUri({ baseURL, url: path });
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

/** Sends a request with the bearer token, and throws `ApiError` unless it succeeds in its session. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  { transferBytes = 0, isPublic }: RequestOptions = {},
): Promise<Body> {
  const token = getToken();
  const sessionSignal = getSessionSignal();
  const requestIndex = requestCount++;
  const sentAtMs = Date.now();
  const response = await axios
    .request<Body>({
      ...config,
      baseURL,
      validateStatus: null,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
      timeout: REQUEST_TIMEOUT_MS + Math.round(transferBytes / MIN_THROUGHPUT_BYTES_PER_MS),
    })
    .catch(() => undefined);
  if (sessionSignal.aborted && !isPublic)
    throw new ApiError(401, { code: 'sessionEnded', message: i18n.t('errors.sessionEnded') });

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
  if (response.status === 401 && token && token === getToken()) expireSession(token);
  throw new ApiError(response.status, errorBody);
}

type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? []
  : [input: EndpointInput<E>, options?: Pick<RequestOptions, 'transferBytes'>];

export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<EndpointResponse<E>> {
  const { params, query, body } = (input ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  return sendRequest(
    {
      method: endpoint.method,
      url: buildPath(endpoint.path, params),
      params: query,
      data: body,
    },
    { ...options, isPublic: endpoint.isPublic },
  );
}
