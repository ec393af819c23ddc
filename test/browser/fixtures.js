import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { registerAccount } from '../support/accounts.js';
import { NOW } from '../support/clock.js';
import { createDeviceStorage } from '../support/deviceStorage.js';
import { createLabelPattern } from '../support/labels.js';
import { offsetClock } from './offsetClock.js';

/** Returns an unused address, because all tests of a run share one database. */
export function createUniqueEmail(displayName) {
  return `${displayName.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 6)}@example.com`;
}

export function registerUniqueAccount(displayName) {
  return registerAccount(
    { fetch, apiUrl: process.env.TEST_API_URL },
    displayName,
    createUniqueEmail(displayName),
  );
}

/** Returns the topmost control whose label is `label`, or starts with `label` and a comma. */
export function getControl(page, label) {
  return page
    .getByLabel(createLabelPattern(label))
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

export async function pressControls(page, ...labels) {
  for (const label of labels) await getControl(page, label).click();
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getControl(page, label).fill(text);
}

export function rejectStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded');
    };
  });
}

export const test = baseTest.extend({
  /**
   * `openApp({ account?, records?, storageValues?, now?, stalledUrlPattern? })` opens the preview on a new
   * device and returns its page. `storageValues: {}` is a first launch. Requests that match
   * `stalledUrlPattern` get no response. An uncaught page error fails the test.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({ account, records, storageValues, now = NOW, stalledUrlPattern } = {}) => {
      const values = storageValues ?? (await createDeviceStorage({ account, records })).getValues();
      const localStorage = Object.entries({ ...values, 'preview/apiUrl': process.env.TEST_API_URL }).map(
        ([name, value]) => ({ name, value }),
      );
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        storageState: { cookies: [], origins: [{ origin: process.env.TEST_PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      await context.addInitScript(offsetClock, now - Date.now());
      if (stalledUrlPattern) await context.route(stalledUrlPattern, () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(process.env.TEST_PREVIEW_URL);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
