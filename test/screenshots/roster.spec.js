import { addDaysToDate, BUILT_IN_RECORDS } from '@daymoon/domain';

import { getControl, pressControls, registerUniqueAccount, test } from '../browser/fixtures.js';
import { buildShift } from '../support/records.js';
import { buildCodeGrid, buildIcs, buildIcsEvent } from '../support/rosterFiles.js';
import { captureScreen } from './captureScreen.js';

const TEAM_CODES = {
  'Maya Okafor': 'DDNN...LLDD..NNN...VV.DDLL..',
  'Tom Lindqvist': 'NN...DDNN...LLDD...NN..DDD..',
  'Priya Raman': '..DDLL...NN..DD..LLNN...DDNN',
};

async function chooseFile(page, name, text, label = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControls(page, label);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function openImport(openApp, options) {
  const page = await openApp(options);
  await pressControls(page, 'Shifts', 'Import roster');
  return page;
}

function scrollToEnd(page) {
  return getControl(page, 'Choose another file').scrollIntoViewIfNeeded();
}

test('a team grid and its revision', async ({ openApp }) => {
  const page = await openImport(openApp);
  await captureScreen(page, 'roster-start', 'Your roster, without the typing');

  await chooseFile(page, 'Ward 4 February.csv', buildCodeGrid(TEAM_CODES));
  await captureScreen(page, 'roster-person', 'Which one is you?');
  await pressControls(page, 'Maya Okafor');
  await captureScreen(page, 'roster-codes', 'What do these codes mean?');
  await pressControls(page, 'V');
  await captureScreen(page, 'roster-code-sheet', 'Sick day');
  await pressControls(page, 'Vacation', 'Continue');
  await captureScreen(page, 'roster-preview', '17 added');
  await pressControls(page, 'Import');
  await captureScreen(page, 'roster-imported', 'imported');

  // The reload removes the snackbar.
  await page.reload();
  await pressControls(page, 'Shifts', 'Import roster');
  await chooseFile(page, 'Ward 4 February.csv', buildCodeGrid(TEAM_CODES));
  await captureScreen(page, 'roster-up-to-date', 'Already up to date');
  const revisedGrid = buildCodeGrid({ ...TEAM_CODES, 'Maya Okafor': 'DDNN...LNDD..NN..D.VV.DDLL..' });
  await chooseFile(page, 'Ward 4 February, revised.csv', revisedGrid, 'Choose another file');
  await captureScreen(page, 'roster-revision', '1 removed');
  await scrollToEnd(page);
  await captureScreen(page, 'roster-revision-details', 'Your answers');
  await pressControls(page, 'Your name');
  await captureScreen(page, 'roster-reopened-question', 'Which one is you?');
  await pressControls(page, 'Back', 'Type');
  await captureScreen(page, 'roster-type-sheet', 'Personal');
});

const QUESTION_FILES = [
  {
    name: 'column',
    title: 'Which column has your shifts?',
    lines: ['Date,Maya,Tom', '2027-02-15,D,N', '2027-02-16,L,OFF', '2027-02-17,N,D'],
  },
  {
    name: 'column-group',
    title: 'Which of these are your shifts?',
    lines: ['Date,In,Out,In,Out', '2027-02-15,07:00,11:00,16:00,20:00'],
  },
  { name: 'midnight', title: 'What does 00:00', lines: ['Date,Start,End', '2027-02-15,00:00,00:00'] },
  { name: 'month', title: 'Which month', lines: ['Name,Mon 1,Tue 2,Wed 3', 'Maya,Day,Day,Night'] },
  { name: 'year', title: 'Which year', lines: ['Date,Shift', '15 Feb,Day'] },
  {
    name: 'zone',
    title: 'your local times',
    lines: ['Date,Start,End,Time zone', '2027-02-15,07:00,19:00,Site time'],
  },
];

test('the less common questions', async ({ openApp }) => {
  const page = await openImport(openApp);
  await chooseFile(page, 'Empty calendar.ics', buildIcs());
  await captureScreen(page, 'roster-no-shifts', 'No shifts to import');
  for (const { name, title, lines } of QUESTION_FILES) {
    await chooseFile(page, 'rota.csv', lines.join('\n'), 'Choose another file');
    await captureScreen(page, `roster-question-${name}`, title);
  }
});

test('ambiguous dates and unreadable rows, into a shared calendar', async ({ openApp }) => {
  const [account, recipient] = await Promise.all(['Maya Okafor', 'Tom Lindqvist'].map(registerUniqueAccount));
  await account.api.request('PUT', '/events/batch', { calendars: BUILT_IN_RECORDS.calendars });
  await account.api.request('POST', '/shares', {
    recipientEmail: recipient.user.email,
    calendarIds: ['work'],
  });
  const page = await openImport(openApp, { account });
  const rows = [
    '02/03/2027,Tills,9-5',
    '03/03/2027,OFF,',
    '04/03/2027,Stock,3-11',
    '05/03/2027,Tills,09:00-',
    'TBC,Tills,9-5',
  ];

  await chooseFile(page, 'rota.csv', ['Date,Shift,Time', ...rows].join('\n'));
  await captureScreen(page, 'roster-date-order', 'Which date is 02/03/2027?');
  await pressControls(page, 'Day first');
  await captureScreen(page, 'roster-times', 'Morning or evening?');
  await pressControls(page, 'Continue');
  await captureScreen(page, 'roster-unreadable', 'Shared with 1 person');
  await scrollToEnd(page);
  await captureScreen(page, 'roster-skipped', 'Day off');
});

test('very many people and very long text', async ({ openApp }) => {
  const page = await openImport(openApp);
  const longName = 'Maria de los Ángeles Featherstonehaugh-Cholmondeley of the Night Pool';
  const codesByName = Object.fromEntries(
    Array.from({ length: 300 }, (_, index) => [`${longName} ${index}`, 'DQN']),
  );
  await chooseFile(page, 'hospital.csv', buildCodeGrid(codesByName));
  await captureScreen(page, 'roster-many-people', 'Which one is you?');
  await getControl(page, 'Search').fill('Okafor');
  await captureScreen(page, 'roster-no-match', 'Nothing matches');
  await getControl(page, 'Search').fill('angeles 299');
  await pressControls(page, `${longName} 299`, 'Continue');
  await captureScreen(page, 'roster-code-missing', 'Choose what this means.');

  const longEvent = buildIcsEvent(
    'SUMMARY:Non-resident on call for the regional neonatal transport service, second line',
    'DTSTART:20270108T080000',
    'DURATION:PT48H',
    'RRULE:FREQ=WEEKLY;INTERVAL=2',
  );
  await chooseFile(page, `${longName}.ics`, buildIcs(longEvent), 'Choose another file');
  await captureScreen(page, 'roster-expanded-series', 'added day by day');
  await pressControls(page, 'Friday 22 January');
  await scrollToEnd(page);
  await captureScreen(page, 'roster-adjusted', 'Adjusted to fit');
});

test('a rejected file and a long file', async ({ openApp }) => {
  const page = await openImport(openApp);
  await chooseFile(page, 'rota.pdf', '%PDF-1.7');
  await captureScreen(page, 'roster-error', 'This is a PDF');

  const rows = Array.from(
    { length: 20_000 },
    (_, index) => `${addDaysToDate('2000-01-01', index)},07:00,19:00`,
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await chooseFile(page, 'All my shifts.csv', ['Date,Start,End', ...rows].join('\n'), 'Choose another file');
  await captureScreen(page, 'roster-progress', 'Reading All my shifts.csv');
});

test('both exports', async ({ openApp }) => {
  const nightFields = { title: 'Night', shiftLabel: 'Night', startTime: '19:00', endTime: '07:00' };
  const events = [4, 5, 6, 7, 12, 13, 14, 15].map((day, index) =>
    buildShift({
      date: addDaysToDate('2026-12-31', day),
      breakMinutes: 30,
      ...(index % 4 > 1 && nightFields),
    }),
  );
  const page = await openApp({ records: { events } });
  await pressControls(page, 'Shifts', 'Export shifts');
  await captureScreen(page, 'roster-export-calendar', 'Your notes are left out');
  await pressControls(page, 'Personal');
  await captureScreen(page, 'roster-export-empty', 'Nothing in this calendar yet');
  await pressControls(page, 'Timesheet');
  await captureScreen(page, 'roster-export-timesheet', '92 h paid');
  await pressControls(page, 'Last month');
  await captureScreen(page, 'roster-export-timesheet-empty', 'No shifts on these days');
  await getControl(page, 'Last day').fill('2026-11-01');
  await captureScreen(page, 'roster-export-timesheet-error', 'The last day cannot be before the first day.');
});
