import { screen } from '@testing-library/react-native';

import { pressControl } from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { buildShift } from '../support/records.js';
import { buildCodeGrid } from '../support/rosterFiles.js';

const LIST_TEXT = 'Date,Shift,Start,End\n2027-02-15,Day,07:00,19:00\n2027-02-16,Night,19:00,07:00';

async function chooseFile({ adapters }, file) {
  await pressControl('Shifts');
  await pressControl('Import roster');
  adapters.fileGateway.setNextFile({ name: 'roster.csv', ...file });
  await pressControl('Choose a file');
}

async function importGrid(app) {
  await chooseFile(app, { text: buildCodeGrid({ Maya: 'DN.', Tomasz: '.DD' }) });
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

test('stores a roster only after its preview is confirmed', async () => {
  const app = await renderApp();
  await chooseFile(app, { text: LIST_TEXT });
  expect(listEventTitles(app)).toEqual([]);

  await pressControl('Import');

  expect(listEventTitles(app)).toEqual(['Day', 'Night']);
});

test('stores nothing about a colleague', async () => {
  const app = await renderApp();

  await importGrid(app);

  expect(listEventTitles(app)).toEqual(['Day', 'Night']);
  expect(JSON.stringify(app.adapters.keyValueStorage.getValues())).not.toMatch(/tomasz/i);
});

test('Undo reverses a revision that was read with remembered answers', async () => {
  const app = await renderApp();
  await importGrid(app);
  await chooseFile(app, { text: buildCodeGrid({ Maya: 'N..', Tomasz: '.DD' }) });
  await pressControl('Import');
  expect(listEventTitles(app)).toEqual(['Night']);

  await pressControl('Undo');

  expect(listEventTitles(app)).toEqual(['Day', 'Night']);
});

test('names the limit when a file is too large', async () => {
  await chooseFile(await renderApp(), { bytes: new Uint8Array(11 * 1024 * 1024) });

  expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
});

test('shares a calendar file without notes', async () => {
  const shift = buildShift();
  const { sharedFiles } = await openExport({ events: [shift], notes: [{ id: shift.id, text: 'Locker 12' }] });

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
