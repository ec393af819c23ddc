import helmet from '@fastify/helmet';

export function registerResponseHeaders(server) {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });

  server.register(helmet);
  server.addHook('onSend', async (_request, reply) => {
    // A device's HTTP cache would otherwise keep a shared calendar after its share is revoked.
    reply.header('cache-control', 'no-store');
    // A keep-alive connection that is busy when shutdown begins would delay it until its timeout.
    if (isClosing) reply.header('connection', 'close');
  });
}
