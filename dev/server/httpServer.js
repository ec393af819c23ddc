import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Listens without a request handler. The API and the identity provider are each configured with the
 * other's address, and with port 0 an address is known only after listening.
 */
export async function startHttpServer({ host, port, publicHost = host }) {
  const httpServer = createServer().listen(port, host);
  await once(httpServer, 'listening');

  let setRequestHandler;
  const requestHandler = new Promise((resolve) => {
    setRequestHandler = resolve;
  });
  httpServer.on('request', async (request, response) => (await requestHandler)(request, response));

  async function close() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  return { url: `http://${publicHost}:${httpServer.address().port}`, setRequestHandler, close };
}
