import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://daymoon@database.example.com/daymoon';

test('has the documented rate limits by default', () => {
  assert.deepEqual(parseConfig({ DATABASE_URL }).rateLimits, {
    authRequestsPerMinute: 30,
    passwordFailuresPer15Minutes: 10,
    invitesPerDay: 50,
  });
});

test('reads an empty variable as unset', () => {
  assert.equal(parseConfig({ DATABASE_URL, PORT: '' }).port, 3000);
});

test('configures only the providers that have a client id', () => {
  const environment = {
    DATABASE_URL,
    APPLE_CLIENT_ID: 'com.example.signin',
    PUBLIC_URL: 'https://example.com/api/',
  };

  const providers = parseConfig(environment).providers.map(({ id, redirectUri }) => ({ id, redirectUri }));

  assert.deepEqual(providers, [{ id: 'apple', redirectUri: 'https://example.com/api/auth/callback' }]);
});

test('requires PUBLIC_URL with a provider', () => {
  assert.throws(() => parseConfig({ DATABASE_URL, GOOGLE_CLIENT_ID: 'client' }), /PUBLIC_URL: is required/);
});

test('splits TRUSTED_PROXIES at commas', () => {
  const { trustedProxies } = parseConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  assert.deepEqual(trustedProxies, ['10.0.0.0/8', '::1']);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://database.example.com'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUSTED_PROXIES', 'true'],
  ['PUBLIC_URL', 'http://example.com'],
  ['APP_REDIRECT_URL', 'auth'],
  ['INVITES_PER_DAY', '0'],
]) {
  test(`rejects ${name}=${value} by name`, () => {
    assert.throws(() => parseConfig({ DATABASE_URL, [name]: value }), new RegExp(`${name}: `));
  });
}
