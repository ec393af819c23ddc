// `npm run dev`: starts the seeded API, Expo for devices, and Expo for the browser preview.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import qrCode from 'qrcode-terminal';

import { getExpoCommand } from './expoCli.js';
import { seedServer } from './seed/seedServer.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins.js';
import { ensureDatabase, getDatabaseUrl } from './server/database.js';
import { startDevServer } from './server/startDevServer.js';

// lan-network has no ES module entry point.
const require = createRequire(import.meta.url);
const { lanNetwork } = require('lan-network');

const PORT = process.env.PORT ?? '3000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const lanHost = process.env.LAN_HOST ?? (await lanNetwork()).address;
const localApiUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const deviceUrl = `exp://${lanHost}:${EXPO_PORT}`;

async function startApi() {
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await startDevServer({
    databaseUrl,
    host: '0.0.0.0',
    port: Number(PORT),
    publicHost: lanHost,
    appRedirectUrl: process.env.APP_REDIRECT_URL ?? `${previewUrl}/`,
  });
}

async function seedTestLogins() {
  try {
    await seedServer(localApiUrl, {
      nowMs: Date.now(),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  } catch (error) {
    console.error(`The test logins were not refreshed: ${error.message}`);
  }
  console.log(`API:             ${localApiUrl}\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(18)} ${description}`);
}

/** The child process and this one end together. */
function startExpo(workspace, port, environment) {
  const [command, args, options] = getExpoCommand(workspace, ['start', '--port', port], environment);
  const child = spawn(command, args, { ...options, stdio: ['ignore', 'inherit', 'inherit'] });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

qrCode.generate(deviceUrl, { small: true });
console.log(`On a phone:      scan the code with Expo Go on the same network, or open ${deviceUrl}`);
console.log(`Browser preview: ${previewUrl}`);

await startApi().then(seedTestLogins, (error) =>
  console.error(`${error.message} The app starts without the API, for signed-out use.`),
);

startExpo('app', EXPO_PORT, {
  EXPO_PUBLIC_API_URL: `http://${lanHost}:${PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
});
startExpo('dev', PREVIEW_PORT, { EXPO_PUBLIC_API_URL: localApiUrl });
