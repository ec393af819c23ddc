import { addDaysToDate, BUILT_IN_RECORDS, listDates } from '@daymoon/domain';

import {
  createUniqueEmail,
  getControl,
  pressControls,
  registerUniqueAccount,
  test,
} from '../browser/fixtures.js';
import { registerAccount } from '../support/accounts.js';
import { buildEvent, buildShift } from '../support/records.js';
import { createAcceptedShares, createInvite, respondToShare } from '../support/shares.js';
import { captureScreen, captureScrolledScreen } from './captureScreen.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of the Intensive Care Unit';
const LONG_CALENDAR = {
  ...BUILT_IN_RECORDS.calendars[0],
  id: 'agency',
  name: 'Agency shifts at the Royal Hampshire County Hospital, east wing',
};
const NIGHT = { title: 'Night', shiftLabel: 'Night', startTime: '19:00', endTime: '07:00' };

const OWN_EVENTS = [
  ...['2027-01-04', '2027-01-05'].map((date) => buildShift({ date, recurrence: 'FREQ=DAILY;INTERVAL=9' })),
  ...['2027-01-08', '2027-01-09'].map((date) =>
    buildShift({ date, ...NIGHT, recurrence: 'FREQ=DAILY;INTERVAL=9' }),
  ),
  buildEvent({ date: '2027-01-06', startTime: '18:00', endTime: '21:00' }),
  buildEvent({ date: '2027-01-08', startTime: '11:00', endTime: '12:00' }),
];

function buildOfficeShifts(fields) {
  return buildShift({
    date: '2027-01-04',
    title: 'Office',
    shiftLabel: 'Office',
    startTime: '09:00',
    endTime: '17:00',
    recurrence: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
    ...fields,
  });
}

async function addOwner(account, name, options) {
  const owner = await registerUniqueAccount(name);
  const shares = await createAcceptedShares(owner, account, options);
  return { ...owner, shares };
}

async function openSharingTab(openApp, account, records = { events: OWN_EVENTS }) {
  const page = await openApp({ account, records });
  await pressControls(page, 'Sharing');
  return page;
}

test('signed out', async ({ openApp }) => {
  await captureScreen(await openSharingTab(openApp), 'sharing-signed-out', 'Sign in to share');
});

test('first sync', async ({ openApp }) => {
  const page = await openSharingTab(openApp, await registerUniqueAccount('Alex'));
  await captureScreen(page, 'sharing-empty', 'No one shares with you yet');

  await page.route('**/sync*', (route) => route.abort());
  await page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.endsWith('sharingCache'))),
  );
  await page.reload();
  await pressControls(page, 'Sharing');
  await captureScreen(page, 'sharing-error', 'Could not load sharing');
});

test('overview', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const sam = await addOwner(account, 'Sam', { events: [buildOfficeShifts()] });
  await addOwner(account, 'Jo', { calendarIds: ['work', 'personal'] });
  await createAcceptedShares(account, sam);
  await createInvite(account, 'kim@example.com');
  await createInvite(await registerUniqueAccount('Robin'), account.user.email);
  const page = await openSharingTab(openApp, account);

  await captureScreen(page, 'sharing-overview', /Both free today/);
  await captureScrolledScreen(page, 'sharing-overview-end', 'Friends can invite you at');
  await pressControls(page, 'Work, Shared with 2 people');
  await captureScreen(page, 'sharing-revoke-dialog', /2 people will lose access/);
  await pressControls(page, 'Cancel', 'Share back');
  await captureScreen(page, 'sharing-share-back', 'Share with Jo');
  await pressControls(page, 'Close');
  await page.context().setOffline(true);
  await captureScrolledScreen(page, 'sharing-offline', /You are offline/);
});

test('invite', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const page = await openSharingTab(openApp, account);

  await pressControls(page, 'Invite');
  await captureScreen(page, 'sharing-invite', 'Calendars to share');
  await getControl(page, 'Friend’s e-mail').fill(account.user.email);
  await pressControls(page, 'Send invite');
  await captureScreen(page, 'sharing-invite-own-address', /your own address/);
  await getControl(page, 'Friend’s e-mail').fill('kim@example.com');
  await page.context().setOffline(true);
  await pressControls(page, 'Busy times only', 'Send invite');
  await captureScreen(page, 'sharing-invite-offline', /cannot be reached/);
  await page.context().setOffline(false);
  await pressControls(page, 'Send invite');
  await captureScreen(page, 'sharing-invite-code', 'Send the invite code');
});

test('invite with a code', async ({ openApp }) => {
  const email = createUniqueEmail('Kim');
  await createInvite(await registerUniqueAccount('Alex'), email, { calendarIds: ['work', 'personal'] });
  const account = await registerAccount({ fetch, apiUrl: process.env.TEST_API_URL }, 'Kim', email);
  const page = await openSharingTab(openApp, account);

  await getControl(page, 'Invite code').fill('ABCD-1234');
  await pressControls(page, 'Accept');
  await captureScreen(page, 'sharing-inbox-wrong-code', /That code is not right/);
});

test('shared calendar', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const sam = await addOwner(account, 'Sam', {
    calendarIds: ['work', 'personal'],
    events: [
      buildOfficeShifts({ recurrence: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;COUNT=8' }),
      buildEvent({ date: '2027-01-09', title: 'Climb', startTime: '15:00', endTime: '17:30' }),
    ],
  });
  const page = await openSharingTab(openApp, account);

  await pressControls(page, 'Sam');
  await captureScreen(page, 'sharing-week', 'Office');
  await pressControls(page, 'Show mine');
  await captureScreen(page, 'sharing-week-overlay', 'Free together');
  await pressControls(page, 'Office, Friday 8 January');
  await captureScreen(page, 'sharing-event', 'Day shift');
  await pressControls(page, 'Close', 'Free window');
  await captureScreen(page, 'sharing-free-window', 'Allow for sleep after nights');
  await pressControls(page, 'Close');
  await captureScrolledScreen(page, 'sharing-week-end', 'Shared with you');
  await pressControls(page, 'Leave Work');
  await captureScreen(page, 'sharing-leave-dialog', /until Sam invites you again/);
  await pressControls(page, 'Cancel');

  await page.context().setOffline(true);
  await pressControls(page, 'Next week');
  await captureScrolledScreen(page, 'sharing-week-offline', /Last updated/);
  await pressControls(page, ...Array(3).fill('Previous week'));
  await captureScreen(page, 'sharing-week-unknown', 'This week has not loaded');
  for (const share of sam.shares) await respondToShare(sam, share, 'revoke');
  await page.context().setOffline(false);
  await captureScreen(page, 'sharing-week-revoked', /no longer shared/);
});

test('find time', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  await addOwner(account, 'Sam', { events: [buildOfficeShifts()] });
  const lateDates = listDates('2027-01-04', '2027-01-28').filter((_, index) => index % 5 > 2);
  await addOwner(account, 'Jo', {
    events: lateDates.map((date) => buildShift({ date, startTime: '14:00', endTime: '22:00' })),
  });
  await addOwner(account, 'Robin', {
    events: [buildShift({ date: '2027-02-01', allDay: true, dayCount: 28 })],
  });
  const page = await openSharingTab(openApp, account);

  await pressControls(page, 'Find time');
  await captureScreen(page, 'sharing-find-time', 'Best days');
  await pressControls(page, 'Monday 11 January');
  await captureScrolledScreen(page, 'sharing-find-time-day', 'Selected day');
  await pressControls(page, 'Jo', 'Next month');
  await captureScrolledScreen(page, 'sharing-find-time-closest', /No day suits everyone/);
  await page.context().setOffline(true);
  await pressControls(page, 'Next month');
  await captureScrolledScreen(page, 'sharing-find-time-unknown', 'This month has not loaded');
  await pressControls(page, 'Sam', 'Robin');
  await captureScreen(page, 'sharing-find-time-empty', 'Choose who to meet');
});

test('long texts and many people', async ({ openApp }) => {
  const account = await registerUniqueAccount('Alex');
  const longOptions = { calendars: [LONG_CALENDAR], calendarIds: [LONG_CALENDAR.id] };
  const events = Array.from({ length: 30 }, (_, index) =>
    buildEvent({
      calendarId: LONG_CALENDAR.id,
      title: LONG_CALENDAR.name,
      date: addDaysToDate('2027-01-04', index % 4),
      startTime: `${10 + (index % 9)}:00`,
      endTime: `${12 + (index % 9)}:00`,
      allDay: index % 10 === 0,
    }),
  );
  await addOwner(account, LONG_NAME, { ...longOptions, events });
  await createInvite(await registerUniqueAccount(LONG_NAME), account.user.email, longOptions);
  const decliner = await registerUniqueAccount('Dana');
  const [declinedShare] = await createInvite(account, decliner.user.email, longOptions);
  await respondToShare(decliner, declinedShare, 'decline');
  await createInvite(account, 'maximiliana.featherstonehaugh@royal-hampshire.example.com', longOptions);
  for (const name of ['Sam', 'Jo', 'Robin', 'Priya', 'Tom Álvarez', 'Wen', 'Noor', 'Elliot', 'Bea']) {
    await createAcceptedShares(account, await addOwner(account, name), {
      ...longOptions,
      detailLevel: 'busy',
    });
  }
  const page = await openSharingTab(openApp, account);

  await captureScreen(page, 'sharing-long', 'Inbox');
  await captureScrolledScreen(page, 'sharing-long-calendars', 'Pending');
  await pressControls(page, 'Find time', 'Bea');
  await captureScreen(page, 'sharing-long-find-time', /up to 8 friends at once/);
  await pressControls(page, 'Back', LONG_NAME, 'Show mine');
  await captureScreen(page, 'sharing-long-week', 'Free together');
  await pressControls(page, `${LONG_CALENDAR.name}, Thursday 7 January`);
  await captureScreen(page, 'sharing-long-event', /’s calendar/);
});
