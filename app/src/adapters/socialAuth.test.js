import { createHash } from 'node:crypto';

import { digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createSocialAuth } from './socialAuth.js';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PROVIDER = {
  clientId: 'apple-client-id',
  authorizationEndpoint: 'https://provider.test/authorize',
  redirectUri: 'https://api.test/auth/callback',
  responseType: 'code id_token',
  responseMode: 'form_post',
  scopes: ['name', 'email'],
};

const requestIdToken = () => createSocialAuth().requestIdToken(PROVIDER);
const hashText = (algorithm, text) => createHash(algorithm).update(text).digest('hex');
const getRequestParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

/** Makes the browser return to the app with the request's `state` and `params`. */
function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (_authUrl, appRedirectUrl) => ({
    type: 'success',
    url: `${appRedirectUrl}?${new URLSearchParams({ state: getRequestParams().state, ...params })}`,
  }));
}

beforeEach(() => {
  digestStringAsync.mockImplementation(async (algorithm, text) => hashText(algorithm, text));
  mockRedirect({ id_token: 'id-token' });
});

test("opens the provider's page and waits for the app's address", async () => {
  await requestIdToken();

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    expect.stringContaining('https://provider.test/authorize?'),
    'daymoon://auth',
  );
});

test("sends the provider's parameters and only the hash of the nonce", async () => {
  const { nonce } = await requestIdToken();

  expect(getRequestParams()).toEqual({
    client_id: 'apple-client-id',
    redirect_uri: 'https://api.test/auth/callback',
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    state: expect.not.stringContaining(nonce),
    nonce: hashText('sha256', nonce),
  });
});

test('uses a new nonce for each request', async () => {
  expect((await requestIdToken()).nonce).not.toBe((await requestIdToken()).nonce);
});

test('resolves to the ID token of the redirect', async () => {
  expect(await requestIdToken()).toMatchObject({ idToken: 'id-token', displayName: null });
});

test("reads the display name from Apple's user parameter", async () => {
  mockRedirect({
    id_token: 'id-token',
    user: JSON.stringify({ name: { firstName: 'Zoë', lastName: 'de la Cruz' } }),
  });

  expect((await requestIdToken()).displayName).toBe('Zoë de la Cruz');
});

test.each(['cancel', 'dismiss'])('resolves to null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestIdToken()).toBeNull();
});

test.each(['access_denied', 'user_cancelled_authorize'])(
  'resolves to null for the error %s',
  async (error) => {
    mockRedirect({ error });

    expect(await requestIdToken()).toBeNull();
  },
);

test('rejects for any other provider error', async () => {
  mockRedirect({ error: 'server_error' });

  await expect(requestIdToken()).rejects.toMatchObject({ code: 'server_error' });
});

test('rejects a redirect with another state', async () => {
  mockRedirect({ id_token: 'id-token', state: 'other-state' });

  await expect(requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
});
