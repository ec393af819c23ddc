import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Share } from 'react-native';

import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage.js';
import { advanceTime, enterText, getControl, pressControl, pressControls } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { listServerEventTitles, PASSWORD, registerAccount } from '../support/accounts.js';
import { buildPrivateRecords, PRIVATE_TEXT } from '../support/backups.js';
import { buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';

const LATENCY_MS = 5000;
const NEW_PASSWORD = 'another long password';
const SHIFT = buildShift({ title: 'Ward 7' });
const RECORDS = { events: [SHIFT], ...buildPrivateRecords(SHIFT) };

let fakeApi;
let account;

const getStoredText = ({ adapters }) => Object.values(adapters.keyValueStorage.getValues()).join();
const getUser = ({ services }) => services.session.getState().user;
const renderFirstLaunch = () => renderApp({ fakeApi, keyValueStorage: createFakeKeyValueStorage() });
const requestLogin = (password) =>
  account.api.request('POST', '/auth/login', { email: account.user.email, password });

async function submitForm(textsByLabel, submitLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressControl(submitLabel);
}

function submitSignIn(email = account.user.email) {
  return submitForm({ 'E-mail': email, Password: PASSWORD }, 'Sign in');
}

async function openAccountScreen() {
  const app = await renderApp({ account, records: RECORDS, fakeApi });
  await pressControls('Settings', 'Alex');
  return app;
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount(fakeApi, 'Alex');
});

describe('sign-in', () => {
  test('appears on the first launch only', async () => {
    const { adapters, unmount } = await renderFirstLaunch();
    await pressControl('Continue without an account');
    unmount();

    await renderApp({ keyValueStorage: adapters.keyValueStorage });

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  test('an incorrect password is reported and the address stays', async () => {
    await renderFirstLaunch();

    await submitForm({ 'E-mail': 'alex@example.com', Password: 'incorrect' }, 'Sign in');

    expect(screen.getByText('That e-mail and password do not match.')).toBeOnTheScreen();
    expect(getControl('E-mail')).toHaveDisplayValue('alex@example.com');
  });

  test('registration offers the recovery code before it signs in', async () => {
    const shareText = jest.spyOn(Share, 'share').mockResolvedValue({});
    const app = await renderFirstLaunch();
    await pressControl('Create account');
    await submitForm({ Name: 'Sam', 'E-mail': ' Sam@Example.com ', Password: PASSWORD }, 'Create account');
    const [recoveryCode] = screen.getByText(/^\w{4}(-\w{4}){4}$/).children;

    await pressControls('Copy or save', 'I have saved it');

    expect(shareText).toHaveBeenCalledWith({ message: expect.stringContaining(recoveryCode) });
    expect(getUser(app)).toMatchObject({ displayName: 'Sam', email: 'sam@example.com' });
  });

  test('the Back button does not discard a recovery code without confirmation', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ fakeApi });
    const [, handleBackPress] = addBackListener.mock.lastCall;
    const { fetch } = fakeApi;
    fakeApi.fetch = (...args) =>
      new Promise((resolve) => setTimeout(() => resolve(fetch(...args)), LATENCY_MS));
    await pressControls('Settings', 'Sign in', 'Create account');
    await submitForm({ Name: 'Sam', 'E-mail': 'sam@example.com', Password: PASSWORD }, 'Create account');

    await act(async () => handleBackPress());
    await advanceTime(LATENCY_MS);
    await act(async () => handleBackPress());

    expect(screen.getByText('Leave without your code?')).toBeOnTheScreen();
  });

  test('the recovery code sets a new password', async () => {
    await renderFirstLaunch();
    await submitForm(
      { 'E-mail': account.user.email, Password: 'mistyped password' },
      'Forgot your password?',
    );
    expect(getControl('New password')).toHaveDisplayValue('');

    await submitForm(
      { 'Recovery code': account.recoveryCode, 'New password': NEW_PASSWORD },
      'Set new password',
    );

    expect(screen.getByText(/Save this new one/)).toBeOnTheScreen();
    expect(await requestLogin(NEW_PASSWORD)).toMatchObject({ user: account.user });
  });

  test('Google without Apple is offered on Android only', async () => {
    fakeApi.setProviders(['google']);

    await renderFirstLaunch();

    expect(screen.queryAllByText('Continue with Google')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('signed-out data is uploaded only after the user has seen the shared calendars and agreed', async () => {
    await createAcceptedShares(account, await registerAccount(fakeApi, 'Sam'));
    await renderApp({ records: RECORDS, fakeApi });
    await pressControls('Settings', 'Sign in');
    await submitSignIn();
    expect(screen.getByText('“Work” is shared with Sam.')).toBeOnTheScreen();
    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual([]);

    await pressControl('Add to my account');

    expect(await listServerEventTitles(fakeApi, account.user.email)).toEqual(['Ward 7']);
  });
});

describe('after status 401', () => {
  test('Sign-in opens, and signing in returns to the previous screen', async () => {
    await openAccountScreen();
    fakeApi.revokeAllTokens();
    await pressControl('Sync now');
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();

    await submitForm({ Password: PASSWORD }, 'Sign in');

    expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
    expect(screen.getByText('All changes synced')).toBeOnTheScreen();
  });

  test("another account's sign-in offers to export the data that it will hide", async () => {
    await registerAccount(fakeApi, 'Sam');
    fakeApi.revokeAllTokens();
    const app = await renderApp({ account, records: RECORDS, fakeApi });
    await submitSignIn('sam@example.com');

    await pressControls('Export', 'Switch account');

    expect(app.adapters.fileGateway.sharedFiles[0].text).toContain(PRIVATE_TEXT);
    expect(getUser(app).displayName).toBe('Sam');
  });
});

describe('the Account screen', () => {
  test('changes the name', async () => {
    await openAccountScreen();
    await pressControl('Change name');

    await submitForm({ Name: 'Alexandra' }, 'Save');

    expect(screen.getByText('Alexandra')).toBeOnTheScreen();
    expect((await requestLogin(PASSWORD)).user.displayName).toBe('Alexandra');
  });

  test('changes the password after a failed attempt offline', async () => {
    const { networkStatus } = (await openAccountScreen()).adapters;
    await pressControl('Change password');
    act(() => networkStatus.updateState({ isOnline: false }));
    await submitForm({ 'Current password': PASSWORD, 'New password': NEW_PASSWORD }, 'Save');
    expect(screen.getByText(/^Could not reach Daymoon/)).toBeOnTheScreen();
    act(() => networkStatus.updateState({ isOnline: true }));
    await advanceTime();

    await pressControl('Save');

    expect(await requestLogin(NEW_PASSWORD)).toMatchObject({ user: account.user });
  });

  test('signing out hides the calendar and keeps it stored', async () => {
    const app = await openAccountScreen();

    await pressControls('Sign out', 'Sign out');

    expect(screen.getByText('No events yet — tap + to add one.')).toBeOnTheScreen();
    expect(getStoredText(app)).toContain(PRIVATE_TEXT);
  });

  test('signing out cancels the scheduled notifications', async () => {
    const { pushGateway } = (await renderApp({ account, fakeApi })).adapters;
    await pressControls('Settings', 'Daily quote');
    expect(await pushGateway.listPending()).not.toEqual([]);

    await pressControls('Alex', 'Sign out', 'Sign out');

    expect(await pushGateway.listPending()).toEqual([]);
  });

  test('signing out can export the data and then erase it', async () => {
    const app = await openAccountScreen();
    await pressControls('Sign out', 'Sign out and erase', 'Export first');

    await pressControls('Sign out', 'Sign out and erase', 'Erase');

    expect(app.adapters.fileGateway.sharedFiles[0].text).toContain(PRIVATE_TEXT);
    expect(getStoredText(app)).not.toContain(PRIVATE_TEXT);
  });

  test.each([
    ['Keep it', true],
    ['Erase it', false],
  ])('deleting the account follows the choice "%s"', async (choiceLabel, isDataKept) => {
    const app = await openAccountScreen();

    await pressControls('Delete account', 'Export', choiceLabel, 'Delete my account', 'Delete');

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(getStoredText(app).includes(PRIVATE_TEXT)).toBe(isDataKept);
  });
});
