import { MAX_BODY_BYTES } from '@daymoon/domain';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './account/accountRoutes.js';
import { registerAuthRoutes } from './auth/authRoutes.js';
import { registerSocialRoutes } from './auth/socialRoutes.js';
import { scheduleCleanup } from './database/cleanup.js';
import { applyMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { requireAuthentication } from './http/authentication.js';
import { handleError, handleUnknownRoute } from './http/errorHandlers.js';
import { registerHealthRoute } from './http/healthRoute.js';
import { registerJsonParser } from './http/jsonParser.js';
import { LOG_SERIALIZERS } from './http/logSerializers.js';
import { createRateLimiters } from './http/rateLimiters.js';
import { registerResponseHeaders } from './http/responseHeaders.js';
import { registerShareRoutes } from './shares/shareRoutes.js';
import { registerSyncRoutes } from './sync/syncRoutes.js';

const REQUEST_TIMEOUT_MS = 60_000;

/** Applies pending migrations and returns a Fastify instance that is not yet listening. */
export async function buildServer(config) {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });
  await applyMigrations(config.databaseUrl, server.log);

  const pool = createPool(config, server.log);
  const cancelCleanup = scheduleCleanup(pool, server.log);
  server.addHook('onClose', async () => {
    cancelCleanup();
    await pool.end();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerResponseHeaders(server);
  registerJsonParser(server);
  requireAuthentication(server, pool);

  const dependencies = { config, pool, rateLimiters: createRateLimiters(pool, config.rateLimits) };
  server.register(registerHealthRoute, dependencies);
  server.register(registerAuthRoutes, dependencies);
  server.register(registerSocialRoutes, dependencies);
  server.register(registerAccountRoutes, dependencies);
  server.register(registerSyncRoutes, dependencies);
  server.register(registerShareRoutes, dependencies);
  return server;
}
