import {
  createUniqueEmail,
  fillFields,
  getControl,
  pressControls,
  registerUniqueAccount,
  test,
} from '../browser/fixtures.js';
import { PASSWORD } from '../support/accounts.js';
import { buildPrivateRecords } from '../support/backups.js';
import { buildEvent, buildShift, buildSyncPage } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

const LONG_NAME = 'Alexandria-Konstantina Featherstonehaugh de la Cruz Montgomery-Papadopoulos';
const PROVIDERS = [
  { id: 'apple', name: 'Apple' },
  { id: 'google', name: 'Google' },
];

const stallRequests = (page, urlPattern) => page.route(urlPattern, () => {});

/** Answers the next pull with 1,000 of 2,400 records, and never answers the following request. */
async function stallPullAfterFirstPage(page) {
  const events = Array.from({ length: 1000 }, () => buildEvent({ date: '2020-01-01' }));
  const json = buildSyncPage({ events, hasMore: true, remainingCount: 1400 });
  await stallRequests(page, '**/sync*');
  await page.route('**/sync*', (route) => route.fulfill({ json }), { times: 1 });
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
  await page.context().setOffline(false);
  await stallRequests(page, '**/auth/register');
  await fillFields(page, { Name: 'Alex', Password: PASSWORD });
  await pressControls(page, 'Create account');
  await captureScreen(page, 'account-register-loading', 'At least 10 characters.');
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
  await pressControls(page, 'Settings', 'Sign in');
  await fillFields(page, { 'E-mail': account.user.email, Password: PASSWORD });
  await pressControls(page, 'Sign in');
  await captureScreen(page, 'account-signed-out-data', 'is shared with Sam');
  await stallPullAfterFirstPage(page);
  await pressControls(page, 'Add to my account');
  await getControl(page, 'Syncing…').waitFor();
  await captureScreen(page, 'account-signed-out-data-progress', 'is shared with Sam');
});

test('account', async ({ openApp }) => {
  const page = await openApp({ account: await registerUniqueAccount('Alex') });
  await pressControls(page, 'Settings', 'Alex');
  await captureScreen(page, 'account-synced', 'Last synced at');
  await pressControls(page, 'Change password');
  await captureScreen(page, 'account-password', 'Your other phones');
  await page.route('**/sync*', (route) => route.fulfill({ status: 502 }));
  await pressControls(page, 'Close', 'Sync now');
  await captureScreen(page, 'account-server-error', 'Sync is down for now');
  await page.context().setOffline(true);
  await pressControls(page, 'Back', 'Week starts on', 'Monday', 'Alex');
  await captureScreen(page, 'account-offline', '1 change waiting');
  await pressControls(page, 'Sign out');
  await captureScreen(page, 'account-sign-out', 'Sign out?');
  await pressControls(page, 'Sign out and erase');
  await captureScreen(page, 'account-sign-out-erase', 'Erase from this phone?');
  await pressControls(page, 'Cancel', 'Change name', 'Save');
  await captureScreen(page, 'account-name-offline', 'Could not reach Daymoon');
});

test('expired token', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await account.api.request('POST', '/auth/logout');
  const page = await openApp({ account });
  await captureScreen(page, 'account-sign-in-expired', 'Please sign in again');
  await fillFields(page, { 'E-mail': (await registerUniqueAccount('Sam')).user.email, Password: PASSWORD });
  await pressControls(page, 'Sign in');
  await captureScreen(page, 'account-switch', 'Switch account?');
  await pressControls(page, 'Cancel', 'Close', 'Settings', 'Alex');
  await captureScreen(page, 'account-expired', 'Sign in again to sync');
  await pressControls(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-expired', 'Use without an account');
});

test('deletion by an Apple user with a long name', async ({ openApp }) => {
  const { token, user } = await registerUniqueAccount(LONG_NAME);
  const page = await openApp({
    account: { token, user: { ...user, hasPassword: false, providerId: 'apple' } },
  });
  await pressControls(page, 'Settings');
  await captureScreen(page, 'account-card-long-name', 'All changes synced');
  await pressControls(page, LONG_NAME);
  await captureScreen(page, 'account-long-name', 'Sync now');
  await pressControls(page, 'Delete account');
  await captureScreen(page, 'account-delete', 'This cannot be undone');
  await pressControls(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirm', 'Delete your account?');
  await page.context().setOffline(true);
  await pressControls(page, 'Delete');
  await captureScreen(page, 'account-delete-offline', 'Could not reach Daymoon');
});

test('rejected changes', async ({ openApp }) => {
  const events = Array.from({ length: 120 }, () => buildEvent({ calendarId: 'unknown' }));
  events[1].title = 'Mandatory annual training on manual handling and fire safety, main building';
  const page = await openApp({ account: await registerUniqueAccount('Alex'), records: { events } });
  await pressControls(page, 'Settings', 'Alex');
  await captureScrolledScreen(page, 'account-rejected', 'Mandatory annual training');
});

test('long sync', async ({ openApp }) => {
  const page = await openApp({ account: await registerUniqueAccount('Alex') });
  await pressControls(page, 'Settings', 'Alex, All changes synced');
  await stallPullAfterFirstPage(page);
  await pressControls(page, 'Sync now');
  await captureScreen(page, 'account-progress', '1,000 of 2,400');
  await pressControls(page, 'Back');
  await captureScreen(page, 'account-card-progress', 'What I track');
});
