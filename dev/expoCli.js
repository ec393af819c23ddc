import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const EXPO_CLI_PATH = path.join(
  path.dirname(require.resolve('expo/package.json')),
  require('expo/package.json').bin.expo,
);

// Without these, Expo contacts its servers and downloads DevTools.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Returns the `[command, args, options]` that run the Expo CLI in the `app` or `dev` workspace. */
export function getExpoCommand(workspace, args, environment = {}) {
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment };
  return [process.execPath, [EXPO_CLI_PATH, ...args], { cwd: path.resolve(ROOT_DIRECTORY, workspace), env }];
}
