import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/expoCli.js';
import { findChromium } from '../../dev/findChromium.js';
import { TIME_ZONE } from '../support/clock.js';

export const baseConfig = {
  globalSetup: path.join(import.meta.dirname, 'globalSetup.js'),
  outputDir: path.join(ROOT_DIRECTORY, '.output/playwright'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    timezoneId: TIME_ZONE,
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
};
