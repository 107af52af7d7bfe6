import axios, { type CreateAxiosDefaults } from 'axios';
import { ApiError, createResponseError } from './ApiError';
import {
  resolveRoute,
  type ApiResponse,
  type Route,
  type RouteParameters,
} from './routes';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClientOptions {
  serverUrl: string;
  clock: ServerClock;
  adapter?: CreateAxiosDefaults['adapter'];
  token?: string;
  onUnauthorized?: (error: ApiError) => void;
}

interface FileResponse {
  status: number;
  body: string;
}

function parseErrorBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Every method rejects with an ApiError. */
export function createApiClient(options: ApiClientOptions) {
  const { serverUrl, clock, adapter, token, onUnauthorized } = options;
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    headers,
    adapter,
  });

  function checkStatus(status: number, body: unknown) {
    if (status >= 200 && status < 300) {
      return;
    }
    const error = createResponseError(status, body);
    if (error.code === 'unauthorized') {
      onUnauthorized?.(error);
    }
    throw error;
  }

  function throwUnreachable(route: Route, cause: unknown): never {
    throw new ApiError('unreachable', `${route} failed: ${String(cause)}`);
  }

  function getFileEndpoint(route: Route, id?: string) {
    return { url: serverUrl + resolveRoute(route, id).path, headers };
  }

  return {
    getFileEndpoint,

    async send<R extends Route>(
      request: { route: R } & RouteParameters<R>,
    ): Promise<ApiResponse<R>> {
      const { route, id, body, query } = request;
      const { method, path } = resolveRoute(route, id);
      const sentAt = clock.getDeviceTime();
      const response = await http
        .request({ method, url: path, data: body, params: query })
        .catch(cause => throwUnreachable(route, cause));
      const serverTime = Number(response.headers['x-server-time']);
      if (serverTime) {
        clock.measure(serverTime, sentAt);
      }
      checkStatus(response.status, response.data);
      if (!serverTime) {
        // A captive portal's 200 must not acknowledge a mutation.
        throwUnreachable(route, 'the response has no X-Server-Time header');
      }
      return response.data;
    },

    /** Runs `transfer`, a native upload or download, against `route`. */
    async transferFile(
      { route, id }: { route: Route; id?: string },
      transfer: (
        endpoint: ReturnType<typeof getFileEndpoint>,
      ) => Promise<FileResponse>,
    ): Promise<number> {
      const { status, body } = await transfer(getFileEndpoint(route, id)).catch(
        cause => throwUnreachable(route, cause),
      );
      checkStatus(status, parseErrorBody(body));
      return status;
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
