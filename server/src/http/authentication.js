import { resumeSession } from '../auth/sessions.js';
import { createUnauthorizedError } from '../errors.js';

/** Sets `request.user` and `request.token` on every route without `config.isPublic`. */
export function requireAuthentication(server, pool) {
  server.decorateRequest('user', null);
  server.decorateRequest('token', null);

  // preParsing runs before the body is read and after the onRequest hooks that set response headers.
  server.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.user = request.token && (await resumeSession(pool, request.token));
    if (!request.user) throw createUnauthorizedError();
  });
}
