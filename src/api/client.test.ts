import { createApiClient } from './client';
import { createServerClock } from './serverClock';

function createClientWithResponse(status: number) {
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    serverUrl: 'https://daymark.test',
    clock: createServerClock({ getDeviceTime: Date.now, onOffsetChange() {} }),
    onUnauthorized,
    adapter: async config => ({
      status,
      statusText: '',
      headers: {},
      data: '<html>Join this network</html>',
      config,
    }),
  });
  return { api, onUnauthorized };
}

test("a captive portal's 200 does not acknowledge a request", async () => {
  const { api } = createClientWithResponse(200);

  const request = api.send({ route: 'DELETE /tasks/{id}', id: 'id' });

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test("a proxy's 401 does not end the session", async () => {
  const { api, onUnauthorized } = createClientWithResponse(401);

  const request = api.send({ route: 'GET /usage' });

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
