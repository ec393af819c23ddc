// Runs node:test on the `*.test.js` files under the directories given as arguments. Node 20 has no
// glob support for `--test`, and Node 22 and later accept no directories.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

function listTestFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directory, file));
}

const testFiles = process.argv.slice(2).flatMap(listTestFiles);
if (testFiles.length === 0)
  throw new Error(`No *.test.js file found in: ${process.argv.slice(2).join(', ')}`);

const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...testFiles], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
