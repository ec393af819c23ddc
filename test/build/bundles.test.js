import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';

import { exportBundles } from './exportBundles.js';

const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

describe('the release bundles', () => {
  let bundlesByPlatform;

  before(() => {
    bundlesByPlatform = exportBundles(PLATFORMS);
  });

  for (const platform of PLATFORMS) {
    test(`${platform} compiles to Hermes bytecode`, () => {
      assert.equal(
        readFileSync(bundlesByPlatform[platform].bundlePath).readBigUInt64LE(),
        HERMES_MAGIC_NUMBER,
      );
    });

    test(`${platform} contains project code from app/ and domain/ only`, () => {
      const { sources } = JSON.parse(readFileSync(`${bundlesByPlatform[platform].bundlePath}.map`));
      const directories = sources.map(
        (source) => /^\/(app|bench|dev|domain|server|test)\//.exec(source)?.[1],
      );

      assert.deepEqual(new Set(directories.filter(Boolean)), new Set(['app', 'domain']));
    });
  }
});
