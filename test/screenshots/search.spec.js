import { getControl, pressControls, test } from '../browser/fixtures.js';
import { CROWDED_RECORDS } from './calendarRecords.js';
import { captureScreen } from './captureScreen.js';
import { TRACKING_RECORDS } from './trackingRecords.js';

test('search', async ({ openApp }) => {
  const page = await openApp({ records: { ...CROWDED_RECORDS, periodLogs: TRACKING_RECORDS.periodLogs } });

  await pressControls(page, 'Search');
  await captureScreen(page, 'search-empty', 'Find anything you entered');
  await getControl(page, 'Search text').fill('night');
  await captureScreen(page, 'search-many', 'Upcoming');
  await getControl(page, 'Search text').fill('ibuprofen');
  await captureScreen(page, 'search-health-notes', 'Past');
  await getControl(page, 'Search text').fill('handover');
  await captureScreen(page, 'search-long', 'Dentist');
  await getControl(page, 'Search text').fill('zebra');
  await captureScreen(page, 'search-no-results', 'Nothing found');
});
