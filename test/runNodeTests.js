// Runs node:test on the `*.test.js` files under the directories given as arguments. Node 20 has no
// glob support for `--test`, and Node 22 and later accept no directories.
// `--single-process` saves the start-up of each file, for tests that have no hooks or shared state.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

function listTestFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directory, file));
}

const { values: options, positionals: directories } = parseArgs({
  options: { 'single-process': { type: 'boolean' } },
  allowPositionals: true,
});
const testFiles = directories.flatMap(listTestFiles);
if (testFiles.length === 0) throw new Error(`No *.test.js file found in: ${directories.join(', ')}`);

// A higher concurrency could exceed PostgreSQL's default limit of 100 connections.
const args = options['single-process']
  ? ['--input-type=module', '--eval', testFiles.map((file) => `import "${pathToFileURL(file)}";`).join('')]
  : ['--test', '--test-concurrency=2', ...testFiles];

const { status } = spawnSync(process.execPath, ['--test-reporter=spec', ...args], { stdio: 'inherit' });
process.exitCode = status ?? 1;
