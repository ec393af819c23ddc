import { screen } from '@testing-library/react-native';

import { pressControl } from '../test/app/interactions.js';
import { renderApp } from '../test/app/renderApp.js';
import { createDeviceStorage } from '../test/support/deviceStorage.js';
import { buildEvent } from '../test/support/records.js';

async function createUnreadableStorage() {
  const keyValueStorage = await createDeviceStorage({ records: { events: [buildEvent()] } });
  keyValueStorage.faults.beforeRead = (key) => {
    if (key.includes('/chunk/')) throw new Error('disk I/O error');
  };
  return keyValueStorage;
}

test('opens on the Calendar tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a failed read shows an error and leaves the stored data unchanged', async () => {
  const keyValueStorage = await createUnreadableStorage();
  const expectedValues = keyValueStorage.getValues();

  await renderApp({ keyValueStorage });

  expect(screen.getByText('Could not open your calendar')).toBeOnTheScreen();
  expect(keyValueStorage.getValues()).toEqual(expectedValues);
});

test('Retry loads the data after a failed read', async () => {
  const keyValueStorage = await createUnreadableStorage();
  const { getStore } = await renderApp({ keyValueStorage });
  keyValueStorage.faults.beforeRead = null;

  await pressControl('Retry');

  expect(getStore().getRecords('events')).toHaveLength(1);
});
