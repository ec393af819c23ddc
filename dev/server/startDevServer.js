import cors from '@fastify/cors';

import { CALLBACK_PATH } from '../../server/src/auth/providers.js';
import { buildServer } from '../../server/src/buildServer.js';
import { parseConfig } from '../../server/src/config.js';
import { startHttpServer } from './httpServer.js';
import { createTestIdentityProvider } from './identityProvider.js';

const CORS_OPTIONS = { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: ['Retry-After'] };

/**
 * Starts the API with CORS for the browser preview, and the test identity provider on a free port.
 * `publicHost` is the host name under which clients reach both. Returns `{ url, close }`.
 */
export async function startDevServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  publicHost = '127.0.0.1',
  appRedirectUrl,
}) {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    APP_REDIRECT_URL: appRedirectUrl,
    LOG_LEVEL: 'error',
    // End-to-end tests register many accounts from one IP address.
    AUTH_REQUESTS_PER_MINUTE: '100000',
  });
  const resources = [];

  async function close() {
    for (const resource of resources.splice(0)) await resource.close();
  }

  try {
    const apiListener = await startHttpServer({ host, port, publicHost });
    resources.push(apiListener);
    const providerListener = await startHttpServer({ host, port: 0, publicHost });
    resources.push(providerListener);

    const { handleRequest, providerConfig } = createTestIdentityProvider({
      issuer: providerListener.url,
      redirectUri: apiListener.url + CALLBACK_PATH,
    });
    providerListener.setRequestHandler(handleRequest);

    const server = await buildServer({ ...config, providers: [providerConfig] });
    resources.push(server);
    await server.register(cors, CORS_OPTIONS).ready();
    apiListener.setRequestHandler(server.routing);
    return { url: apiListener.url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
