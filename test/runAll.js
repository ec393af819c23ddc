// `npm test`: checks the prerequisites, then runs every test layer, two at a time.
import concurrently from 'concurrently';

import { findChromium } from '../dev/findChromium.js';
import { getDatabaseUrl, queryMaintenanceDatabase } from '../dev/server/database.js';

// The slowest steps start first.
const STEPS = [
  { command: 'npm:test:build' },
  { command: 'npm:test:app' },
  { command: 'npm:lint' },
  { command: 'npm:test:e2e' },
  { command: 'npm:test:server' },
  { command: 'npm:test:domain', name: 'test:domain in UTC', env: { TZ: 'UTC' } },
  { command: 'npm:test:domain', name: 'test:domain in Chatham', env: { TZ: 'Pacific/Chatham' } },
];

try {
  findChromium();
  await queryMaintenanceDatabase(getDatabaseUrl(), 'SELECT 1');
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

try {
  await concurrently(STEPS, { maxProcesses: 2, timings: true }).result;
} catch {
  // The table of timings has already named the failed steps.
  process.exitCode = 1;
}
