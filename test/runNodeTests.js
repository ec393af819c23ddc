// Runs node:test on the `*.test.js` files under the directories given as arguments. Node 20 has no
// glob support for `--test`, and Node 22 and later accept no directories.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

// More server tests at once could exceed PostgreSQL's default of 100 connections.
const MAX_CONCURRENCY = 4;

function listTestFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directory, file));
}

const testFiles = process.argv.slice(2).flatMap(listTestFiles);
if (testFiles.length === 0)
  throw new Error(`No *.test.js file found in: ${process.argv.slice(2).join(', ')}`);

const options = [
  '--test',
  '--test-reporter=spec',
  `--test-concurrency=${Math.min(availableParallelism(), MAX_CONCURRENCY)}`,
];
const { status } = spawnSync(process.execPath, [...options, ...testFiles], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
