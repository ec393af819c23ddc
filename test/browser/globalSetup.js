// Builds and serves the browser preview, and starts the real API on a temporary database.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { getExpoCommand, ROOT_DIRECTORY } from '../../dev/expoCli.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createTestDatabase } from '../support/database.js';

const HOST = '127.0.0.1';
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/preview');

export default async function startServers() {
  const exportArgs = ['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  await promisify(execFile)(...getExpoCommand('dev', exportArgs));
  const previewServer = Fastify().register(fastifyStatic, { root: PREVIEW_DIRECTORY });
  const previewUrl = await previewServer.listen({ host: HOST, port: 0 });

  const { databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const apiServer = await startDevServer({
    databaseUrl,
    host: HOST,
    port: 0,
    publicHost: HOST,
    appRedirectUrl: `${previewUrl}/`,
  });

  // Playwright passes the environment on to its workers.
  Object.assign(process.env, { TEST_PREVIEW_URL: previewUrl, TEST_API_URL: apiServer.url });

  return async function stopServers() {
    await Promise.all([previewServer.close(), apiServer.close()]);
    await dropDatabase();
  };
}
