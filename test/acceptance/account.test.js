import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { API_URL } from '../app/createTestAdapters.js';
import { advanceTime, enterText, getControl, pressControl } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage.js';
import { PASSWORD, registerAccount } from '../support/accounts.js';

let fakeApi;
let account;

beforeEach(async () => {
  fakeApi = createFakeApi();
  account = await registerAccount({ fetch: fakeApi.fetch, apiUrl: API_URL }, 'Alex');
});

async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

test('smoke', async () => {
  await renderApp({ fakeApi, keyValueStorage: createFakeKeyValueStorage() });
  await enterText('E-mail', 'alex@example.com');
  await enterText('Password', PASSWORD);
  await pressControls('Sign in', 'Settings', 'Alex');
  expect(screen.getByText('All changes synced')).toBeOnTheScreen();
  fakeApi.revokeAllTokens();
  await pressControl('Sync now');
  await enterText('Password', PASSWORD);
  await pressControls('Sign in', 'Sign out', 'Sign out');
  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
