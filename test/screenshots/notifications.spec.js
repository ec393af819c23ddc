import { BUILT_IN_RECORDS } from '@daymoon/domain';

import { pressControls, test } from '../browser/fixtures.js';
import { createDeviceStorage } from '../support/deviceStorage.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

test('settings', async ({ openApp }) => {
  const page = await openApp({
    records: { settings: [{ ...BUILT_IN_RECORDS.settings[0], quoteEnabled: true }] },
  });

  await pressControls(page, 'Settings');
  await captureScrolledScreen(page, 'notifications-undetermined', 'has not allowed notifications');
  await pressControls(page, 'Allow notifications', 'Shift reminders');
  await captureScreen(page, 'notifications-reminder-options', '15 min before');
  await pressControls(page, '1 h before');
  await captureScrolledScreen(page, 'notifications-enabled', 'Quote time');
});

test('denied permission', async ({ openApp }) => {
  const storageValues = {
    ...(await createDeviceStorage()).getValues(),
    'preview/notificationPermission': 'denied',
  };
  const page = await openApp({ storageValues });

  await pressControls(page, 'Settings');
  await captureScrolledScreen(page, 'notifications-denied', 'Notifications are off in system settings');
});
