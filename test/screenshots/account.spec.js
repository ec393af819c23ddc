import { expect } from '@playwright/test';

import {
  createUniqueEmail,
  getControl,
  pressControls,
  registerUniqueAccount,
  test,
} from '../browser/fixtures.js';
import { PASSWORD } from '../support/accounts.js';
import { buildBackupText, buildPrivateRecords } from '../support/backups.js';
import { buildEvent, buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';
import { captureScreen } from './captureScreen.js';

const PROVIDERS = [
  { id: 'apple', name: 'Apple' },
  { id: 'google', name: 'Google' },
];

async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await getControl(page, label).fill(text);
}

async function chooseFile(page, label, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, label);
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp({ storageValues: {} });
  await page.route('**/auth/providers', (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'account-sign-in-unreachable', 'Could not load the other ways');
  await page.route('**/auth/providers', (route) => route.fulfill({ json: { providers: PROVIDERS } }));
  await page.reload();
  await captureScreen(page, 'account-sign-in', 'Continue with Google');
  await fillFields(page, { 'E-mail': createUniqueEmail('Alex'), Password: 'incorrect' });
  await pressControls(page, 'Sign in');
  await captureScreen(page, 'account-sign-in-rejected', 'do not match');
  await pressControls(page, 'Forgot your password?');
  await captureScreen(page, 'account-recover', 'Reset your password');
  await pressControls(page, 'Back to sign in', 'Create account');
  await captureScreen(page, 'account-register', 'At least 10 characters.');
  await page.context().setOffline(true);
  await pressControls(page, 'Create account');
  await captureScreen(page, 'account-register-invalid-offline', 'Use 10 to 128 characters.');
});

test('recovery code', async ({ openApp }) => {
  const page = await openApp({ storageValues: {} });
  await pressControls(page, 'Create account');
  await fillFields(page, { Name: 'Alex', 'E-mail': createUniqueEmail('Alex'), Password: PASSWORD });
  await pressControls(page, 'Create account');
  await captureScreen(page, 'account-recovery-code', 'Your recovery code');
});

test('signed-out data', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await createAcceptedShares(account, await registerUniqueAccount('Sam'));
  const shift = buildShift();
  const page = await openApp({ records: { events: [shift, buildEvent()], ...buildPrivateRecords(shift) } });
  await pressControls(page, 'Settings');
  await captureScreen(page, 'account-settings-signed-out', 'Sync and share with friends');
  await pressControls(page, 'Sign in');
  await fillFields(page, { 'E-mail': account.user.email, Password: PASSWORD });
  await pressControls(page, 'Sign in');
  await captureScreen(page, 'account-signed-out-data', 'is shared with Sam');
});

test('settings and account', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const page = await openApp({ account });
  await pressControls(page, 'Settings');
  await captureScreen(page, 'account-settings', 'All changes synced');
  await page.getByText('export now and then').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-settings-data', 'No backup exported yet');
  await pressControls(page, 'Week starts on');
  await captureScreen(page, 'account-week-start', 'Follows your phone');
  await page.context().setOffline(true);
  await pressControls(page, 'Monday', 'Alex');
  await captureScreen(page, 'account-offline', '1 change waiting');
  await pressControls(page, 'Sign out');
  await captureScreen(page, 'account-sign-out', 'Sign out?');
  await pressControls(page, 'Sign out and erase');
  await captureScreen(page, 'account-sign-out-erase', 'Erase from this phone?');
  await pressControls(page, 'Cancel', 'Change name', 'Save');
  await captureScreen(page, 'account-name-offline', 'Could not reach Daymoon');
  await page.context().setOffline(false);
  await pressControls(page, 'Close');
  await captureScreen(page, 'account-synced', 'All changes synced');
  await pressControls(page, 'Change password');
  await captureScreen(page, 'account-password', 'Your other phones');
  await account.api.request('POST', '/auth/logout');
  await page.reload();
  await captureScreen(page, 'account-sign-in-expired', 'Please sign in again');
  await pressControls(page, 'Close', 'Settings', 'Alex');
  await captureScreen(page, 'account-expired', 'Sign in again to sync');
});

test('deletion by an Apple user with a long name', async ({ openApp }) => {
  const { token, user } = await registerUniqueAccount(
    'Alexandria-Konstantina Featherstonehaugh de la Cruz Montgomery-Papadopoulos',
  );
  const page = await openApp({
    account: { token, user: { ...user, hasPassword: false, providerId: 'apple' } },
  });
  await pressControls(page, 'Settings');
  await captureScreen(page, 'account-settings-long-name', 'All changes synced');
  await pressControls(page, user.displayName);
  await captureScreen(page, 'account-long-name', 'Sync now');
  await pressControls(page, 'Delete account');
  await captureScreen(page, 'account-delete', 'This cannot be undone');
  await pressControls(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirm', 'Delete your account?');
});

test('long first sync and rejected changes', async ({ openApp }) => {
  const events = Array.from({ length: 8 }, () => buildEvent({ calendarId: 'missing' }));
  const page = await openApp({ account: await registerUniqueAccount('Alex'), records: { events } });
  await pressControls(page, 'Settings', 'Alex');
  await captureScreen(page, 'account-rejected', 'And 3 more');

  await page.route('**/sync*', () => {});
  await page.route(
    '**/sync*',
    async (route) => {
      const response = await route.fetch();
      const pageEvents = Array.from({ length: 1000 }, () => buildEvent({ date: '2020-01-01' }));
      await route.fulfill({
        response,
        json: { ...(await response.json()), events: pageEvents, hasMore: true, remainingCount: 1400 },
      });
    },
    { times: 1 },
  );
  await pressControls(page, 'Sync now');
  await captureScreen(page, 'account-progress', '1000 of 2400');
  await pressControls(page, 'Back');
  await captureScreen(page, 'account-settings-progress', 'What I track');
});

test('restore', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await createAcceptedShares(account, await registerUniqueAccount('Sam'));
  const events = Array.from({ length: 1240 }, () => buildShift());
  const backupText = await buildBackupText({ events, ...buildPrivateRecords(events[0]) });
  const page = await openApp({ account });
  await pressControls(page, 'Settings');
  await expect(page.getByText('All changes synced')).toBeVisible();
  await pressControls(page, 'Restore');
  await captureScreen(page, 'account-restore', 'Bring your calendar back');
  await chooseFile(page, 'Choose a file', backupText.slice(0, 500));
  await captureScreen(page, 'account-restore-error', 'This backup is cut off');
  await chooseFile(page, 'Choose another file', backupText);
  await captureScreen(page, 'account-restore-preview', 'is shared with Sam');
  await chooseFile(page, 'Choose another file', await buildBackupText({}));
  await captureScreen(page, 'account-restore-up-to-date', 'Nothing to restore');
});
