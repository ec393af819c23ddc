import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/expoCli.js';

const ANIMATION_DURATION_MS = 400;

/** Waits for `expectedText`, then writes `.output/screenshots/<theme>-<width>/<name>.png`. */
export async function captureScreen(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, '.output/screenshots', test.info().project.name, `${name}.png`),
  });
}

/** Scrolls `expectedText` to the middle of the screen first. */
export async function captureScrolledScreen(page, name, expectedText) {
  const text = page
    .getByText(expectedText)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
  await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, expectedText);
}
