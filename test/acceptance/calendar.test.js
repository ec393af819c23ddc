import { getControl, pressControl } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { buildShift } from '../support/records.js';
import { buildPeriods } from '../support/trackingRecords.js';

test('a day opens with its shift actions and health logs', async () => {
  await renderApp({ records: { events: [buildShift()], periodLogs: buildPeriods(['2027-01-06'], 3) } });

  await pressControl('Friday 8 January, day shift 07:00 to 19:00, period');

  expect(getControl('Day off')).toBeOnTheScreen();
  expect(getControl('Period · day 3')).toBeOnTheScreen();
});
