import { addDaysToDate } from '@daymoon/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, getControl, pressControl, pressControls } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { buildShift } from '../support/records.js';
import { buildCodeGrid } from '../support/rosterFiles.js';

const LIST_TEXT = 'Date,Shift,Start,End\n2027-02-15,Day,07:00,19:00\n2027-02-16,Night,19:00,07:00';
const GRID_TEXT = buildCodeGrid({ Maya: 'DN.', Tomasz: '.DD' });
const REVISED_GRID_TEXT = buildCodeGrid({ Maya: 'N.D', Tomasz: '.DD' });

async function chooseFile({ adapters }, file) {
  await pressControl('Shifts');
  await pressControl('Import roster');
  adapters.fileGateway.setNextFile({ name: 'roster.csv', ...file });
  await pressControl('Choose a file');
}

async function importGrid(app) {
  await chooseFile(app, { text: GRID_TEXT });
  await pressControl('Maya');
  await pressControl('Continue');
  await pressControl('Import');
}

function listEventTitles({ getStore }) {
  return getStore()
    .getRecords('events')
    .map(({ title }) => title);
}

async function openExport(records) {
  const { adapters } = await renderApp({ records });
  await pressControl('Shifts');
  await pressControl('Export shifts');
  return adapters.fileGateway;
}

describe('Import', () => {
  test('takes four taps from the Shifts tab, one of them in the system picker', async () => {
    const app = await renderApp();
    await pressControl('Shifts');

    await pressControl('Import roster');
    app.adapters.fileGateway.setNextFile({ name: 'roster.csv', text: LIST_TEXT });
    await pressControl('Choose a file');
    await pressControl('Import');

    expect(screen.getByText('2 shifts imported')).toBeOnTheScreen();
    expect(getControl('Tuesday 16 February')).toHaveAccessibleName(/night shift/i);
  });

  test('stores nothing when the preview is closed', async () => {
    const app = await renderApp();
    await chooseFile(app, { text: LIST_TEXT });
    expect(screen.getByText('2 added')).toBeOnTheScreen();

    await pressControl('Close');

    expect(listEventTitles(app)).toEqual([]);
  });

  test('stores the events in a calendar created from the preview', async () => {
    const app = await renderApp();
    await chooseFile(app, { text: LIST_TEXT });

    await pressControls('Calendar', 'Add a calendar');
    await enterText('Name', 'Library');
    await pressControls('Save', 'Import');

    const { id: calendarId } = app
      .getStore()
      .getRecords('calendars')
      .find(({ name }) => name === 'Library');
    expect(app.getStore().getRecords('events')).toMatchObject([{ calendarId }, { calendarId }]);
  });

  test('stores the events in the chosen calendar', async () => {
    const app = await renderApp();
    await chooseFile(app, { text: LIST_TEXT });

    await pressControl('Calendar');
    await pressControl('Personal');
    await pressControl('Import');

    expect(app.getStore().getRecords('events')).toMatchObject([
      { calendarId: 'personal' },
      { calendarId: 'personal' },
    ]);
  });

  test('stores nothing about a colleague', async () => {
    const app = await renderApp();

    await importGrid(app);

    expect(listEventTitles(app)).toEqual(['Day', 'Night']);
    expect(JSON.stringify(app.adapters.keyValueStorage.getValues())).not.toMatch(/tomasz/i);
  });

  test('previews a revision with the answers from before a restart', async () => {
    const firstLaunch = await renderApp();
    await importGrid(firstLaunch);
    firstLaunch.unmount();
    const app = await renderApp({ keyValueStorage: firstLaunch.adapters.keyValueStorage });

    await chooseFile(app, { text: REVISED_GRID_TEXT });

    expect(getControl('Monday 1 February')).toHaveAccessibleName(/Changed: Night/);
    expect(getControl('Tuesday 2 February')).toHaveAccessibleName(/Removed: Night/);
    expect(getControl('Wednesday 3 February')).toHaveAccessibleName(/Added: Day/);
  });

  test('lets the user correct an earlier answer', async () => {
    const app = await renderApp();
    await chooseFile(app, { text: GRID_TEXT });
    await pressControl('Tomasz');

    await pressControl('Your name');
    await pressControl('Maya');
    await pressControl('Continue');
    await pressControl('Import');

    expect(listEventTitles(app)).toEqual(['Day', 'Night']);
  });

  test('Undo reverses a revision', async () => {
    const app = await renderApp();
    await importGrid(app);
    await chooseFile(app, { text: REVISED_GRID_TEXT });
    await pressControl('Import');
    expect(listEventTitles(app)).toEqual(['Night', 'Day']);

    await pressControl('Undo');

    expect(listEventTitles(app)).toEqual(['Day', 'Night']);
  });

  test('shows progress for a long file, and Cancel changes nothing', async () => {
    const { adapters } = await renderApp();
    const rows = Array.from({ length: 2000 }, (_, index) => `${addDaysToDate('2027-01-01', index)},Day`);
    await pressControl('Shifts');
    await pressControl('Import roster');
    const storedValues = adapters.keyValueStorage.getValues();
    adapters.fileGateway.setNextFile({ name: 'long.csv', text: ['Date,Shift', ...rows].join('\n') });
    await act(async () => fireEvent.press(getControl('Choose a file')));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressControl('Cancel');
    await advanceTime();

    expect(getControl('Choose a file')).toBeOnTheScreen();
    expect(adapters.keyValueStorage.getValues()).toEqual(storedValues);
  });

  test('reads Windows-1252, which the TextDecoder of Expo cannot', async () => {
    const app = await renderApp();
    const text = 'Date;Shift;Time\n15.02.2027;Fr\xFCh \x96 Station 4;06:00 \x96 14:00';
    await chooseFile(app, { bytes: Uint8Array.from(text, (character) => character.charCodeAt(0)) });

    await pressControl('Import');

    expect(listEventTitles(app)).toEqual(['Früh – Station 4']);
  });

  test('lists a skipped row with its reason', async () => {
    await chooseFile(await renderApp(), { text: `${LIST_TEXT}\n2027-02-17,Day,07:00,late` });

    expect(screen.getByText('Row 4 · Wed 17 Feb · Day')).toBeOnTheScreen();
    expect(screen.getByText('“late” is not a start or end time')).toBeOnTheScreen();
  });

  test('names the limit when a file is too large', async () => {
    await chooseFile(await renderApp(), { bytes: new Uint8Array(11 * 1024 * 1024) });

    expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
  });

  test('names a file of another kind', async () => {
    await chooseFile(await renderApp(), { text: '%PDF-1.7' });

    expect(screen.getByText('This is a PDF')).toBeOnTheScreen();
  });
});

describe('Export', () => {
  test('shares a calendar file without notes', async () => {
    const shift = buildShift();
    const { sharedFiles } = await openExport({
      events: [shift],
      notes: [{ id: shift.id, text: 'Locker 12' }],
    });

    await pressControl('Export');

    expect(sharedFiles).toMatchObject([
      { name: 'Daymoon-Work.ics', text: expect.stringContaining('SUMMARY:Day') },
    ]);
    expect(sharedFiles[0].text).not.toContain('Locker');
  });

  test('shares a timesheet of the chosen month', async () => {
    const events = [buildShift({ date: '2026-12-30' }), buildShift({ date: '2027-01-02' })];
    const { sharedFiles } = await openExport({ events });
    await pressControl('Timesheet');
    await pressControl('Last month');

    await pressControl('Export');

    expect(sharedFiles[0].text.match(/^\d[\d-]+/gm)).toEqual(['2026-12-30']);
  });

  test('says so when the file cannot be shared', async () => {
    const fileGateway = await openExport({ events: [buildShift()] });
    jest.spyOn(fileGateway, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Export');

    expect(screen.getByText(/Could not share the file/)).toBeOnTheScreen();
  });
});
