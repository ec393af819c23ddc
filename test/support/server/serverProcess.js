import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createTestClient } from './createTestClient.js';

const MAIN_PATH = path.join(import.meta.dirname, '../../../server/src/main.js');
const LISTENING_PATTERN = /listening at (http:[^"]+)/;

/** Runs the production entry point with exactly the variables in `environment`. */
export function spawnServer(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], { env: environment });
  const outputChunks = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => outputChunks.push(chunk));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  return {
    child,
    getOutput: () => Buffer.concat(outputChunks).toString(),
    waitForExitCode: () => exitCodePromise,
  };
}

/** Starts a server process on a free port. `stop` sends SIGTERM and resolves to the exit code. */
export async function startServerProcess(databaseUrl, environment) {
  const { child, getOutput, waitForExitCode } = spawnServer({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    AUTH_REQUESTS_PER_MINUTE: '100000',
    ...environment,
  });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = LISTENING_PATTERN.exec(getOutput());
      if (!match) return;
      child.stdout.off('data', findUrl);
      resolve(match[1]);
    });
    child.on('close', () => reject(new Error(`The server exited before listening: ${getOutput()}`)));
  });

  function stop() {
    child.kill('SIGTERM');
    return waitForExitCode();
  }

  return { url, api: createTestClient(url), pid: child.pid, getOutput, stop };
}
