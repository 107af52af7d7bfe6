import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Server as SocketServer } from 'socket.io';
import type { ApiRequest, Pomodoro, Route } from '../../src/api';
import { buildUser } from '../../test/accountBuilders';
import { createHandlers } from './handlers';
import { createMemoryDatabase, HttpFailure } from './memoryDatabase';

export { MEMORY_SIGN_IN_CODE } from './handlers';
export { HttpFailure };

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** Runs in place of a route's handler; `handle` runs the handler itself. */
type Interceptor = (handle: () => unknown) => unknown;

async function readRequest(message: IncomingMessage) {
  const url = new URL(message.url ?? '/', 'http://localhost');
  const body = await text(message);
  return {
    route: `${message.method} ${url.pathname.replace(UUID_PATTERN, '{id}')}`,
    id: url.pathname.match(UUID_PATTERN)?.[0],
    query: Object.fromEntries(url.searchParams),
    body: body ? JSON.parse(body) : undefined,
  } as ApiRequest;
}

/** An API for one account on a loopback port, for the app's jest tests. */
export async function startMemoryServer({ pageSize = 500 } = {}) {
  const requests: ApiRequest[] = [];
  const interceptors = new Map<Route, Interceptor[]>();
  const database = createMemoryDatabase(buildUser(), change =>
    sockets.emit('workspace:changed', change),
  );
  const handlers = createHandlers(database, { pageSize });

  async function respond(request: ApiRequest): Promise<[number, unknown]> {
    const handler = handlers[request.route] as
      | ((value: ApiRequest) => unknown)
      | undefined;
    function handle() {
      if (!handler) {
        throw new HttpFailure(404, 'not_found');
      }
      return handler(request);
    }
    try {
      const interceptor = interceptors.get(request.route)?.shift();
      const body = await (interceptor ? interceptor(handle) : handle());
      return [body === undefined ? 204 : 200, body];
    } catch (error) {
      if (!(error instanceof HttpFailure)) {
        throw error;
      }
      const { status, code, message, details } = error;
      return [status, { code, message, ...details, requestId: 'memory' }];
    }
  }

  const httpServer = createServer(async (message, response) => {
    const request = await readRequest(message);
    requests.push(request);
    const [status, body] = await respond(request);
    response.writeHead(status, {
      'Content-Type': 'application/json',
      'X-Server-Time': Date.now(),
    });
    response.end(JSON.stringify(body));
  });
  const sockets = new SocketServer(httpServer, { allowEIO3: true });
  sockets.on('connection', socket =>
    socket.on('pomodoro:set', (pomodoro: Pomodoro) => {
      Object.assign(database.account.pomodoro, pomodoro);
      sockets.emit('pomodoro:set', pomodoro);
    }),
  );
  await new Promise<void>(resolve =>
    httpServer.listen(0, '127.0.0.1', resolve),
  );

  /** Applies `interceptor` to one later request of `route`. */
  function interceptOnce(route: Route, interceptor: Interceptor) {
    interceptors.set(route, [...(interceptors.get(route) ?? []), interceptor]);
  }

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    database,
    interceptOnce,
    failOnce: (route: Route, failure: HttpFailure) =>
      interceptOnce(route, () => Promise.reject(failure)),
    listRequests: <R extends Route>(route: R) =>
      requests.filter(item => item.route === route) as ApiRequest<R>[],
    getSocketCount: () => sockets.sockets.sockets.size,
    disconnectSockets: () => sockets.disconnectSockets(true),
    async close() {
      const closing = sockets.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
