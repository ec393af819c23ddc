import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getControl,
  pickDate,
  pickTime,
  pressControl,
  pressControls,
} from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { registerAccount } from '../support/accounts.js';
import { buildEvent, buildShift, expandDateRange } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';

const TODAY_LABEL = 'Friday 8 January';
const TOMORROW_LABEL = 'Saturday 9 January';

/** Lists January's occurrences as "<day of month> <title>". */
function listJanuaryOccurrences(app) {
  return expandDateRange(app.getStore().getRecords('events'), '2027-01-01', '2027-02-01').map(
    ({ date, event }) => `${Number(date.slice(8))} ${event.title}`,
  );
}

describe('a new event', () => {
  test('check 1: a Personal event for tomorrow gets a dot and a row in Day detail', async () => {
    await renderApp();
    await pressControl('Add event');

    await enterText('Title', 'Dentist');
    await pickDate('Start date', '2027-01-09');
    await pickTime('Start time', '10:00');
    await pickTime('End time', '11:00');
    await pressControl('Save');

    expect(within(getControl(TOMORROW_LABEL)).getAllByTestId('typeDot')).toHaveLength(1);
    await pressControl(TOMORROW_LABEL);
    expect(getControl('Dentist')).toHaveAccessibleName('Dentist, 10:00 – 11:00');
  });

  test('check 2: a shift from 22:00 to 06:00 ends the next day, has the moon and deducts its break', async () => {
    await renderApp();
    await pressControls('Add event', 'Work');

    await pickTime('Start time', '22:00');
    await pickTime('End time', '06:00');
    await enterText('Break', '30');
    await pressControl('Save');

    const dayCell = within(getControl(`${TODAY_LABEL}, night shift Work 22:00 to 06:00`));
    expect(dayCell.getByTestId('moon-waning-crescent', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressControl(TODAY_LABEL);
    expect(screen.getByText('Ends Saturday · 7 h 30 min paid')).toBeOnTheScreen();
  });

  test('survives a restart with its note while signed out', async () => {
    const { adapters, unmount } = await renderApp();
    await pressControls(TOMORROW_LABEL, 'Add event');
    await enterText('Private note', 'Bring the referral');
    await pressControl('Save');
    unmount();

    await renderApp({ keyValueStorage: adapters.keyValueStorage });
    await pressControl(TOMORROW_LABEL);

    expect(getControl('Personal')).toHaveAccessibleName('Personal, 09:00 – 10:00 · Bring the referral');
  });

  test('invalid input stays in the form with what to change', async () => {
    const app = await renderApp();
    const longTitle = 'a'.repeat(81);
    await pressControl('Add event');

    await enterText('Title', longTitle);
    await pickTime('End time', '08:00');
    await pressControl('Save');

    expect(screen.getByText('Keep the title to 80 characters.')).toBeOnTheScreen();
    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(getControl('Title')).toHaveDisplayValue(longTitle);
    expect(listJanuaryOccurrences(app)).toEqual([]);
  });

  test('can be saved again after a failed write', async () => {
    const app = await renderApp();
    const { faults } = app.adapters.keyValueStorage;
    await pressControl('Add event');
    await enterText('Title', 'Dentist');
    faults.beforeWrite = () => {
      throw new Error('The disk is full');
    };
    await pressControl('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    faults.beforeWrite = null;
    await pressControl('Save');

    expect(listJanuaryOccurrences(app)).toEqual(['8 Dentist']);
  });

  test('is stored once after a double tap on Save', async () => {
    const app = await renderApp();
    await pressControl('Add event');

    fireEvent.press(getControl('Save'));
    fireEvent.press(getControl('Save'));
    await advanceTime();

    expect(listJanuaryOccurrences(app)).toEqual(['8 Personal']);
  });

  test('closing asks about a typed title, also while a health editor hides it', async () => {
    await renderApp();
    await pressControl('Add event');
    await enterText('Title', 'Dentist');

    await pressControls('Poop', 'Close', 'Keep editing', 'Personal');

    expect(getControl('Title')).toHaveDisplayValue('Dentist');
  });

  test('an overlap is named and does not block saving', async () => {
    const app = await renderApp({ records: { events: [buildShift()] } });

    await pressControl('Add event');
    expect(screen.getByText('Overlaps another event')).toBeOnTheScreen();
    expect(screen.getByText('Day · 07:00 – 19:00')).toBeOnTheScreen();
    await pressControl('Save');

    expect(listJanuaryOccurrences(app)).toEqual(['8 Day', '8 Personal']);
  });

  test.each([
    ['Weekly', 'Monday', 'Every week on Monday and Friday, 3 times', 'FREQ=WEEKLY;BYDAY=MO,FR;COUNT=3'],
    [
      'Monthly',
      'On the 2nd Friday',
      'Every month on the 2nd Friday, 3 times',
      'FREQ=MONTHLY;BYDAY=2FR;COUNT=3',
    ],
  ])('the repeat "%s, %s" is summarized and stored', async (frequency, days, expectedSummary, recurrence) => {
    const app = await renderApp();

    await pressControls('Add event', 'Repeat', frequency, days, 'Count');
    await enterText('Stop after', '3');
    await pressControl('Done');
    expect(getControl('Repeat')).toHaveAccessibleName(`Repeat, ${expectedSummary}`);
    await pressControl('Save');

    expect(app.getStore().getRecords('events')).toMatchObject([{ recurrence }]);
  });
});

describe('an occurrence of a series', () => {
  async function openSecondOccurrence() {
    const series = buildEvent({ title: 'Swim', date: '2027-01-07', recurrence: 'FREQ=DAILY;COUNT=3' });
    const app = await renderApp({ records: { events: [series] } });
    await pressControls(TODAY_LABEL, 'Swim');
    return app;
  }

  test.each([
    ['This event', ['7 Swim', '8 Dive', '9 Swim']],
    ['This and future events', ['7 Swim', '8 Dive', '9 Dive']],
  ])('is saved with the scope "%s"', async (scopeLabel, expectedOccurrences) => {
    const app = await openSecondOccurrence();

    await enterText('Title', 'Dive');
    await pressControls('Save', scopeLabel);

    expect(listJanuaryOccurrences(app)).toEqual(expectedOccurrences);
  });

  test('is deleted with the scope "This and future events"', async () => {
    const app = await openSecondOccurrence();

    await pressControls('Delete event', 'This and future events');

    expect(listJanuaryOccurrences(app)).toEqual(['7 Swim']);
  });
});

test('Duplicate stores a copy and leaves the original', async () => {
  const app = await renderApp({ records: { events: [buildEvent()] } });

  await pressControls(TODAY_LABEL, 'Dentist', 'Duplicate');
  await pickDate('Start date', '2027-01-20');
  await pressControl('Save');

  expect(listJanuaryOccurrences(app)).toEqual(['8 Dentist', '20 Dentist']);
});

test('search finds a note without its case and accents, and opens its event', async () => {
  const events = [buildEvent(), buildEvent({ id: 'lunch', title: 'Lunch' })];
  await renderApp({ records: { events, notes: [{ id: 'lunch', text: 'At Café Zoë' }] } });
  await pressControl('Search');

  await enterText('Search text', 'CAFE zoe');
  expect(screen.getByText('1 result')).toBeOnTheScreen();
  await pressControl('Lunch');

  expect(getControl('Private note')).toHaveDisplayValue('At Café Zoë');
});

describe('types and calendars', () => {
  test('a custom habit is offered in the editor, with the Habits calendar', async () => {
    const app = await renderApp();
    await pressControls('Settings', 'Types and calendars', 'Add a type');

    await enterText('Name', 'Yoga');
    await pressControls('Track as a habit', 'Orange', 'Meditation', 'Save');
    await pressControls('Back', 'Calendar', 'Add event', 'Yoga');

    const eventType = app.getStore().getRecords('eventTypes').at(-1);
    expect(eventType).toMatchObject({ name: 'Yoga', color: '#D9560B', icon: 'meditation', isHabit: true });
    expect(getControl('Calendar')).toHaveAccessibleName('Calendar, Only you, Habits');
  });

  test('deleting a calendar says who will see the events that it moves', async () => {
    const fakeApi = createFakeApi();
    const account = await registerAccount(fakeApi, 'Alex');
    await createAcceptedShares(account, await registerAccount(fakeApi, 'Sam'));
    const app = await renderApp({ account, fakeApi, records: { events: [buildEvent()] } });
    await pressControls('Settings', 'Types and calendars', /^Personal, Default/, 'Delete calendar');

    await pressControl('Move to Work');
    expect(screen.getByText(/^Sam will see the moved events/)).toBeOnTheScreen();
    await pressControl('Move and delete');

    expect(app.getStore().getRecord('calendars', 'personal')).toBeUndefined();
    expect(app.getStore().getRecords('events')).toMatchObject([{ calendarId: 'work' }]);
  });
});
