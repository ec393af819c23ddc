import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getExpoCommand, ROOT_DIRECTORY } from '../../dev/expoCli.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output/bundles');

/** Builds the release bundles with source maps. Returns `{ bundlePath, assetPaths }` by platform. */
export function exportBundles(platforms) {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  const args = ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(...getExpoCommand('app', args, { EXPO_PUBLIC_API_URL: 'https://api.example.com' }));

  const resolvePath = (file) => path.join(OUTPUT_DIRECTORY, file);
  const { fileMetadata } = JSON.parse(readFileSync(resolvePath('metadata.json')));
  return Object.fromEntries(
    Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => [
      platform,
      {
        bundlePath: resolvePath(bundle),
        assetPaths: [...new Set(assets.map((asset) => resolvePath(asset.path)))],
      },
    ]),
  );
}
