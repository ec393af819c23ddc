import { createApiClient } from './createApiClient.js';

function createClient(fetch, options) {
  return createApiClient({ fetch, apiUrl: 'https://api.test', token: 'secret', ...options });
}

function buildResponse(status, bodyText, headers = {}) {
  return {
    ok: status < 400,
    status,
    headers: new Map(Object.entries(headers)),
    json: async () => JSON.parse(bodyText),
  };
}

function fetchUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('fetch failed: cancelled'))),
  );
}

test('sends the bearer token', async () => {
  const fetch = jest.fn(async () => buildResponse(204));

  await createClient(fetch).request('GET', '/sync');

  expect(fetch.mock.lastCall[1].headers).toEqual({ authorization: 'Bearer secret' });
});

test('times out after 15 seconds', async () => {
  const onRejected = jest.fn();
  createClient(fetchUntilAborted).request('GET', '/sync').catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ status: 0, code: 'timeout' }));
});

test('reports the code and Retry-After of an error response', async () => {
  const response = buildResponse(429, '{"error":{"code":"rate_limited","message":"limit"}}', {
    'retry-after': '30',
  });

  await expect(createClient(async () => response).request('GET', '/sync')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

test('reports the status of an error page that is not JSON', async () => {
  await expect(
    createClient(async () => buildResponse(502, '<html>')).request('GET', '/sync'),
  ).rejects.toMatchObject({ status: 502 });
});

test('treats the HTML of a captive portal as a network error', async () => {
  await expect(
    createClient(async () => buildResponse(200, '<html>')).request('GET', '/sync'),
  ).rejects.toMatchObject({ code: 'network_error' });
});

test('calls onUnauthorized on status 401', async () => {
  const onUnauthorized = jest.fn();

  await Promise.allSettled([
    createClient(async () => buildResponse(401, '{}'), { onUnauthorized }).request('GET', '/sync'),
  ]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
