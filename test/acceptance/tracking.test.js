import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getControl,
  pickDate,
  pressControl,
  pressControls,
} from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { registerAccount } from '../support/accounts.js';
import { TODAY } from '../support/clock.js';
import {
  buildCheckIn,
  buildHabit,
  buildPeriodLog,
  buildPeriods,
  buildPoopLog,
} from '../support/trackingRecords.js';

const TODAY_LABEL = 'Friday 8 January';
const SYNC_INTERVAL_MS = 30_000;
const SNACKBAR_TIMEOUT_MS = 5000;

async function addCustomSymptom(name) {
  await pressControl('Add your own');
  await enterText('Symptom', name);
  await pressControl('Add symptom');
}

describe('period', () => {
  test('check 5: periods from 1 and 29 January average 28 days and predict 26 February', async () => {
    jest.setSystemTime(new Date('2027-02-10T14:41:00Z'));
    await renderApp();

    await pressControls('Stats', 'Add a past period', 'Previous month');
    await pressControls('Friday 1 January', 'Tuesday 5 January', 'Save');
    await pressControls('Log today', 'Medium');
    await pickDate('Date', '2027-01-29');
    await pressControl('Save');

    expect(getControl('Avg. cycle')).toHaveAccessibleName('Avg. cycle, 28 days');
    expect(screen.getByText('26 February')).toBeOnTheScreen();
    await pressControl('Calendar');
    expect(getControl('Friday 26 February')).toHaveAccessibleName(/period predicted/);
  });

  test('check 6: a symptoms-only day starts no cycle and is in the monthly summary', async () => {
    await renderApp({ records: { periodLogs: buildPeriods(['2026-12-11']) } });
    await pressControls('Add event', 'Period');

    await pressControls('Medium', 'Symptoms only', 'Cramps', 'Save', 'Stats');

    expect(screen.getByText('Log at least two periods to see cycle insights.')).toBeOnTheScreen();
    expect(screen.getByText('Symptoms in January')).toBeOnTheScreen();
    expect(getControl('Cramps')).toHaveAccessibleName('Cramps, 1 day');
  });

  test('flow after two unlogged days can join the previous period', async () => {
    await renderApp({ records: { periodLogs: buildPeriods(['2027-01-04'], 2) } });
    await pressControls(TODAY_LABEL, 'Log period or symptoms');

    await pressControls('Light', 'Save', 'Yes, fill in 2 days');

    expect(getControl('Period · day 5')).toHaveAccessibleName('Period · day 5, Light flow');
  });

  test('a custom symptom is offered on another day', async () => {
    await renderApp();
    await pressControls(TODAY_LABEL, 'Log period or symptoms');
    await addCustomSymptom('Dizzy');

    await pressControls('Save', 'Previous day', 'Log period or symptoms');

    expect(getControl('Dizzy')).not.toBeChecked();
  });

  test('deleting a log erases it from storage', async () => {
    const periodLogs = [buildPeriodLog(TODAY, { note: 'Took ibuprofen' })];
    const { adapters } = await renderApp({ records: { periodLogs } });

    await pressControls(TODAY_LABEL, 'Period · day 1', 'Delete entry', 'Delete');

    expect(JSON.stringify(adapters.keyValueStorage.getValues())).not.toContain('ibuprofen');
  });
});

describe('poop', () => {
  test('a log takes three taps from Day detail', async () => {
    await renderApp();
    await pressControl(TODAY_LABEL);

    await pressControls('Log poop', 'Type 4', 'Save');

    expect(getControl('Poop')).toHaveAccessibleName('Poop, 09:41 · Type 4');
  });

  test('an edit from Recent activity changes the stored log', async () => {
    const log = buildPoopLog();
    const app = await renderApp({ records: { poopLogs: [log] } });

    await pressControls('Stats', 'Poop', 'Type 6', 'Save');

    expect(app.getStore().getRecords('poopLogs')).toMatchObject([{ id: log.id, at: log.at, bristol: 6 }]);
  });

  test('check 7: disabling Poop hides its card and buttons, and enabling it restores the data', async () => {
    await renderApp({ records: { poopLogs: [buildPoopLog()] } });

    await pressControls('Settings', 'Poop');
    await advanceTime(SNACKBAR_TIMEOUT_MS);
    for (const destination of ['Stats', 'Calendar', TODAY_LABEL, 'Add event']) {
      await pressControl(destination);
      expect([...screen.queryAllByText(/poop/i), ...screen.queryAllByLabelText(/poop/i)]).toHaveLength(0);
    }

    await pressControls('Close', 'Back', 'Settings', 'Poop', 'Stats');
    expect(getControl('Usual type')).toHaveAccessibleName('Usual type, 4');
    await pressControls('Calendar', TODAY_LABEL);
    expect(getControl('Poop')).toHaveAccessibleName('Poop, 07:40 · Type 4');
  });
});

describe('a habit', () => {
  test('a check-in extends the streak', async () => {
    await renderApp({ records: { eventTypes: [buildHabit()], events: [buildCheckIn('2027-01-07')] } });

    await pressControls(TODAY_LABEL, 'Gym', 'Back', 'Stats');

    expect(getControl('Current streak')).toHaveAccessibleName('Current streak, 2 days');
  });

  test('a second tap undoes the check-in', async () => {
    const app = await renderApp({ records: { eventTypes: [buildHabit()] } });
    await pressControls(TODAY_LABEL, 'Gym');
    expect(getControl('Gym')).toBeChecked();

    await pressControl('Gym');

    expect(getControl('Gym')).not.toBeChecked();
    expect(app.getStore().getRecords('events')).toEqual([]);
  });
});

test('no request during signed-in use of tracking carries a log, symptom or note', async () => {
  const fakeApi = createFakeApi();
  const account = await registerAccount(fakeApi, 'Alex');
  const fetchSpy = jest.spyOn(fakeApi, 'fetch');
  const { adapters } = await renderApp({ account, fakeApi, records: { eventTypes: [buildHabit()] } });

  await pressControls(TODAY_LABEL, 'Gym', 'Log period or symptoms', 'Heavy', 'Anxious', 'Cramps');
  await addCustomSymptom('Vertigo');
  await enterText('Private note', 'Took ibuprofen');
  await pressControls('Save', 'Log poop', 'Type 6');
  await enterText('Private note', 'After curry');
  await pressControls('Save', 'Poop', 'Type 7', 'Save', 'Add event', 'Gym');
  await enterText('Private note', 'Sore knee');
  await pressControls('Save', 'Back', 'Stats', 'Add a past period', 'Previous month');
  await pressControls('Friday 11 December', 'Save', 'Calendar', 'Search');
  await enterText('Search text', 'curry');
  await advanceTime(SYNC_INTERVAL_MS);
  const storedText = JSON.stringify(adapters.keyValueStorage.getValues());
  await pressControls('Poop', 'Delete entry', 'Delete');
  await advanceTime(SYNC_INTERVAL_MS);

  const sentText = JSON.stringify(fetchSpy.mock.calls);
  const logTexts = ['periodLogs', 'poopLogs', '2026-12-11', 'heavy', 'anxious', 'bristol'];
  for (const privateText of [...logTexts, 'cramps', 'Vertigo', 'ibuprofen', 'curry', 'Sore knee']) {
    expect(storedText).toContain(privateText);
    expect(sentText).not.toContain(privateText);
  }
  const { events } = await account.api.request('GET', '/sync');
  expect(events).toMatchObject([{ typeId: 'gym' }, { typeId: 'gym' }]);
});
