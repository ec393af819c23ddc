import { buildServer } from './buildServer.js';
import { parseConfig } from './config.js';

try {
  const config = parseConfig(process.env);
  const server = await buildServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'shutting down');
      server.close();
    });
  }
  await server.listen({ host: config.host, port: config.port });
} catch (error) {
  console.error(`Server startup failed: ${error.message}`);
  process.exitCode = 1;
}
