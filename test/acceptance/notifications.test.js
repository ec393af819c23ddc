import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway.js';
import {
  advanceTime,
  getControl,
  pickTime,
  pressControl,
  pressControls,
  setAppState,
} from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { registerAccount } from '../support/accounts.js';
import { buildShift } from '../support/records.js';
import { createInvite, uploadRecords } from '../support/shares.js';

const DENIED_TEXT = 'Notifications are off in system settings';
const SHIFT = buildShift({ date: '2027-01-09', title: 'Ward 7' });

async function openSettings(permission) {
  const pushGateway = createFakePushGateway(permission);
  const app = await renderApp({ records: { events: [SHIFT] }, adapterOverrides: { pushGateway } });
  await pressControl('Settings');
  return { ...app, pushGateway };
}

test('permission is first requested when a notification is switched on', async () => {
  const { pushGateway, getStore } = await openSettings();
  expect(pushGateway.calls).toEqual([]);

  await pressControl('Share updates');

  expect(getStore().getRecords('settings')).toMatchObject([
    { shareNotifications: true, pushToken: 'fake-installation-id' },
  ]);
});

test('a denied permission leads to the system settings', async () => {
  await openSettings({ promptResult: 'denied' });

  await pressControls('Daily quote', 'Open system settings');

  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the permission is rechecked on foreground', async () => {
  const { pushGateway } = await openSettings({ status: 'denied' });
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  await setAppState('background');
  pushGateway.permission.status = 'granted';

  await setAppState('active');

  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('the daily quote is scheduled at the chosen time', async () => {
  const { pushGateway } = await openSettings();

  await pressControl('Daily quote');
  await pickTime('Quote time', '15:30');

  const [firstQuote] = await pushGateway.listPending();
  expect(firstQuote.atMs).toBe(Date.parse('2027-01-08T20:30Z'));
});

test("tapping a shift reminder opens the shift's day", async () => {
  const { pushGateway } = await openSettings();
  await pressControls('Shift reminders', '1 h before');
  const [reminder] = await pushGateway.listPending();

  act(() => pushGateway.emitMessage(reminder));
  await advanceTime();

  expect(screen.getByText('Ward 7')).toBeOnTheScreen();
});

test('tapping the cycle insight opens the Period card', async () => {
  const { pushGateway } = await openSettings();
  await pressControl('Monthly cycle insight');
  const [insight] = await pushGateway.listPending();

  act(() => pushGateway.emitMessage(insight));
  await advanceTime();

  expect(screen.getByText('Log at least two periods to see cycle insights.')).toBeOnTheScreen();
});

test('tapping a share update opens the shared calendar from a cold start', async () => {
  const fakeApi = createFakeApi();
  const owner = await registerAccount(fakeApi, 'Sam');
  const account = await registerAccount(fakeApi, 'Alex');
  await createInvite(owner, account.user.email);
  const { adapters, services, unmount } = await renderApp({ account, fakeApi });
  const { keyValueStorage, pushGateway } = adapters;
  await pressControls('Sharing', 'Accept', 'Notify me');
  unmount();
  await uploadRecords(owner, { events: [SHIFT] });
  await services.sync.requestSync();

  pushGateway.emitMessage(pushGateway.presentedNotifications[0]);
  await renderApp({ keyValueStorage, fakeApi, adapterOverrides: { pushGateway } });

  expect(getControl('Ward 7, Saturday 9 January')).toBeOnTheScreen();
});
