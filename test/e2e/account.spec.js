import { expect } from '@playwright/test';

import {
  createUniqueEmail,
  getControl,
  pressControls,
  registerUniqueAccount,
  test,
} from '../browser/fixtures.js';
import { buildPrivateRecords, PRIVATE_TEXT } from '../support/backups.js';
import { buildShift } from '../support/records.js';
import { uploadRecords } from '../support/shares.js';

const DAY_LABEL = 'Friday 8 January';
const SHIFT = buildShift({ title: 'Ward 7' });

async function signInWithProvider(page, email) {
  const popupPromise = page.waitForEvent('popup');
  await pressControls(page, 'Continue with Test provider');
  const popup = await popupPromise;
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click();
}

async function waitForSync(page) {
  await pressControls(page, 'Settings');
  await expect(page.getByText('All changes synced')).toBeVisible();
}

test('social sign-in reaches the same account on two devices', async ({ openApp }) => {
  const email = createUniqueEmail('Alex');
  const firstPage = await openApp({ records: { events: [SHIFT] } });
  await pressControls(firstPage, 'Settings', 'Sign in');
  await signInWithProvider(firstPage, email);
  await pressControls(firstPage, 'Add to my account');
  await waitForSync(firstPage);

  const secondPage = await openApp({ storageValues: {} });
  await signInWithProvider(secondPage, email);

  await pressControls(secondPage, DAY_LABEL);
  await expect(getControl(secondPage, 'Ward 7')).toBeVisible();
});

test('check 11: an offline edit reaches the server and a second device', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await uploadRecords(account, { events: [SHIFT] });
  const firstPage = await openApp({ account });
  await pressControls(firstPage, DAY_LABEL, 'Ward 7');
  await firstPage.context().setOffline(true);
  await getControl(firstPage, 'Title').fill('Ward 9');
  await pressControls(firstPage, 'Save');
  // This device's first sync is later than the edit and earlier than its upload.
  const secondPage = await openApp({ account });
  await waitForSync(secondPage);

  await firstPage.context().setOffline(false);

  await expect
    .poll(() => account.api.request('GET', '/sync'))
    .toMatchObject({ events: [{ title: 'Ward 9' }] });
  await pressControls(secondPage, 'Alex', 'Sync now', 'Back', 'Calendar', DAY_LABEL);
  await expect(getControl(secondPage, 'Ward 9')).toBeVisible();
});

test("a backup with the server's export restores into another account", async ({ openApp }) => {
  const records = { events: [SHIFT], ...buildPrivateRecords(SHIFT) };
  const firstPage = await openApp({ account: await registerUniqueAccount('Alex'), records });
  await waitForSync(firstPage);
  const downloadPromise = firstPage.waitForEvent('download');
  await pressControls(firstPage, 'Export');
  const backupPath = await (await downloadPromise).path();

  const account = await registerUniqueAccount('Sam');
  const secondPage = await openApp({ account });
  secondPage.once('filechooser', (fileChooser) => fileChooser.setFiles(backupPath));
  await pressControls(secondPage, 'Settings', 'Restore', 'Choose a file', 'Restore this backup', DAY_LABEL);

  await expect(getControl(secondPage, 'Ward 7')).toContainText(PRIVATE_TEXT);
  await expect
    .poll(() => account.api.request('GET', '/sync'))
    .toMatchObject({ events: [{ title: 'Ward 7' }] });
});
