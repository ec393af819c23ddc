// `npm test`: checks the prerequisites, then runs each test layer and stops at the first failure.
import { spawnSync } from 'node:child_process';

import { findChromium } from '../dev/findChromium.js';
import { getDatabaseUrl, queryMaintenanceDatabase } from '../dev/server/database.js';

const STEPS = [
  { script: 'lint' },
  { script: 'test:domain', environment: { TZ: 'UTC' } },
  { script: 'test:domain', environment: { TZ: 'Pacific/Chatham' } },
  { script: 'test:server' },
  { script: 'test:app' },
  { script: 'test:build' },
  { script: 'test:e2e' },
];

try {
  findChromium();
  await queryMaintenanceDatabase(getDatabaseUrl(), 'SELECT 1');
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

for (const { script, environment } of STEPS) {
  console.time(script);
  const { status } = spawnSync(`npm run ${script}`, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  console.timeEnd(script);
  if (status !== 0) process.exit(status ?? 1);
}
