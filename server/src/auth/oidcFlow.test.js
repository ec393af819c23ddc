import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { startDevServer } from '../../../dev/server/startDevServer.js';
import { createTestDatabase } from '../../../test/support/database.js';
import { createTestClient } from '../../../test/support/server/createTestClient.js';
import { hashText } from '../secrets.js';

const { databaseUrl, drop } = await createTestDatabase();
const server = await startDevServer({ databaseUrl });
const api = createTestClient(server.url);

after(async () => {
  await server.close();
  await drop();
});

/** Returns a function that requests a URL with cookies, posts `formFields` if given, and follows no redirect. */
function createUserAgent() {
  const cookies = [];
  return async (url, formFields) => {
    const response = await fetch(url, {
      method: formFields ? 'POST' : 'GET',
      body: formFields && new URLSearchParams(formFields),
      headers: { cookie: cookies.join('; ') },
      redirect: 'manual',
    });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return { location: new URL(response.headers.get('location') ?? url, url), html: await response.text() };
  };
}

/** Signs in on the provider's pages and returns the URL that the API redirects the app to. */
async function authorizeWithProvider(provider, { email, nonce }) {
  const loadPage = createUserAgent();
  const query = new URLSearchParams({
    client_id: provider.clientId,
    redirect_uri: provider.redirectUri,
    response_type: provider.responseType,
    response_mode: provider.responseMode,
    scope: provider.scopes.join(' '),
    nonce: hashText(nonce),
  });
  const { location: loginUrl } = await loadPage(`${provider.authorizationEndpoint}?${query}`);
  const { location: resumeUrl } = await loadPage(loginUrl, { email });
  const { html } = await loadPage(resumeUrl);
  const [, formAction] = /action="([^"]+)"/.exec(html);
  const [, idToken] = /name="id_token" value="([^"]+)"/.exec(html);
  return (await loadPage(formAction, { id_token: idToken })).location;
}

test('signs in through an OpenID provider and the callback', async () => {
  const [provider] = (await api.sendRequest('GET', '/auth/providers')).body.providers;
  const nonce = randomUUID();

  const appUrl = await authorizeWithProvider(provider, { email: 'sam@example.com', nonce });
  const idToken = appUrl.searchParams.get('id_token');
  const { body: session } = await api.sendRequest('POST', '/auth/social', {
    provider: provider.id,
    idToken,
    nonce,
  });

  const { body } = await api.bindSession(session).sendRequest('GET', '/export');
  assert.deepEqual(body.socialIdentity, { provider: 'test', subject: 'sam@example.com' });
});
