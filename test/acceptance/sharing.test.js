import { act, screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { Share } from 'react-native';

import {
  advanceTime,
  enterText,
  getControl,
  pickTime,
  pressControl,
  pressControls,
} from '../app/interactions.js';
import { renderApp } from '../app/renderApp.js';
import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { registerAccount } from '../support/accounts.js';
import { planRecordInserts } from '../support/deviceStorage.js';
import { buildEvent, buildShift } from '../support/records.js';
import { createAcceptedShares, createInvite, respondToShare } from '../support/shares.js';

const SYNC_INTERVAL_MS = 30_000;
const NOTE_TEXT = 'Ask about the pay rise';
const SATURDAY = '2027-01-09';
const SHIFT = buildShift({ date: SATURDAY, title: 'Ward 7', startTime: '09:00', endTime: '17:00' });
const SHIFT_LABEL = 'Ward 7, Saturday 9 January, 09:00 to 17:00';
const OWNER_RECORDS = { events: [SHIFT], notes: [{ id: SHIFT.id, text: NOTE_TEXT }] };

let fakeApi;
let owner;
let recipient;

const registerUser = (name) => registerAccount(fakeApi, name);
const listServerShares = async (account) => (await account.api.request('GET', '/sync')).shares;
const getStoredText = ({ adapters }) => Object.values(adapters.keyValueStorage.getValues()).join();
const listPlanLabels = () =>
  screen.queryAllByLabelText(/^Plan,/).map(({ props }) => props.accessibilityLabel);

async function openSharingTab(account, records) {
  const app = await renderApp({ account, records, fakeApi });
  await pressControl('Sharing');
  return app;
}

async function sendInvite(email) {
  await enterText('Friend’s e-mail', email);
  await pressControl('Send invite');
}

function disconnectNetwork({ adapters }) {
  return act(async () => adapters.networkStatus.updateState({ isOnline: false }));
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  owner = await registerUser('Sam');
  recipient = await registerUser('Alex');
});

describe('access', () => {
  test('check 8: the recipient sees a shared shift without its note', async () => {
    const ownerApp = await openSharingTab(owner, OWNER_RECORDS);
    await pressControl('Work, Only you');
    await sendInvite(recipient.user.email);
    ownerApp.unmount();

    await openSharingTab(recipient);
    await pressControls('Accept', 'Not now', 'Sam', SHIFT_LABEL);

    expect(screen.getByRole('heading', { name: 'Ward 7' })).toBeOnTheScreen();
    expect(screen.queryByText(NOTE_TEXT)).toBeNull();
    expect(JSON.stringify(fakeApi.requests)).not.toContain(NOTE_TEXT);
  });

  test('check 10: a revoked calendar leaves the screen and storage within one sync', async () => {
    const [share] = await createAcceptedShares(owner, recipient);
    (await renderApp({ account: owner, records: OWNER_RECORDS, fakeApi })).unmount();
    const app = await openSharingTab(recipient);
    await pressControls('Sam', SHIFT_LABEL);
    expect(getStoredText(app)).toContain('Ward 7');

    await respondToShare(owner, share, 'revoke');
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen.getByText('This calendar is no longer shared with you')).toBeOnTheScreen();
    expect(screen.queryByText('Ward 7', { includeHiddenElements: true })).toBeNull();
    expect(getStoredText(app)).not.toContain('Ward 7');
    expect(JSON.stringify(fakeApi.requests)).not.toContain(NOTE_TEXT);
  });

  test('switching a calendar off revokes all of its shares', async () => {
    await createAcceptedShares(owner, recipient);
    await createInvite(owner, 'kim@example.com');
    await openSharingTab(owner);

    await pressControls('Work, Shared with 2 people', 'Stop sharing');

    expect(await listServerShares(owner)).toMatchObject([{ status: 'revoked' }, { status: 'revoked' }]);
    expect(getControl('Work, Only you')).not.toBeChecked();
  });

  test('declining an invite declines all of its calendars', async () => {
    await createInvite(owner, recipient.user.email, { calendarIds: ['work', 'personal'] });
    await renderApp({ account: recipient, fakeApi });

    await pressControls('Sharing, 1 new', 'Decline');

    expect(await listServerShares(owner)).toMatchObject([{ status: 'declined' }, { status: 'declined' }]);
  });

  test("leaving an owner's only calendar returns to the Sharing tab", async () => {
    await createAcceptedShares(owner, recipient);
    await openSharingTab(recipient);

    await pressControls('Sam', 'Leave Work', 'Leave');

    expect(screen.getByText('No one shares with you yet')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  test('Share back invites the owner at the chosen detail level', async () => {
    await createAcceptedShares(owner, recipient);
    await openSharingTab(recipient);

    await pressControls('Share back', 'Busy times only', 'Send invite');

    expect(await listServerShares(owner)).toContainEqual(
      expect.objectContaining({ ownerName: 'Alex', calendarId: 'work', detailLevel: 'busy' }),
    );
  });

  test('a calendar that is not uploaded yet can be shared', async () => {
    const app = await openSharingTab(owner);
    const { fetch } = fakeApi;
    fakeApi.fetch = () => Promise.reject(new Error('fetch failed'));
    const calendars = [{ id: 'classes', name: 'Classes', color: '#2E7D32' }];
    await act(() => app.getStore().commit(() => planRecordInserts({ calendars })));
    await pressControl('Classes, Only you');
    await enterText('Friend’s e-mail', recipient.user.email);
    fakeApi.fetch = fetch;

    await pressControl('Send invite');

    expect(await listServerShares(recipient)).toMatchObject([{ calendarName: 'Classes' }]);
  });

  test.each([
    ['a malformed address', 'alex@', /^Enter an e-mail address/],
    ["the user's own address", 'sam@example.com', /^That is your own address/],
    ['a repeated invite', ' Alex@Example.com', /^You have already invited them to “Work”/],
  ])('explains %s', async (_description, email, expectedMessage) => {
    await createInvite(owner, recipient.user.email);
    await openSharingTab(owner);
    await pressControl('Invite');

    await sendInvite(email);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an invite that fails offline keeps the address', async () => {
    await disconnectNetwork(await openSharingTab(owner));
    await pressControl('Invite');

    await sendInvite('kim@example.com');

    expect(screen.getByText(/Try again when you are connected/)).toBeOnTheScreen();
    expect(getControl('Friend’s e-mail')).toHaveDisplayValue('kim@example.com');
  });

  test('the code for an address without an account goes to the share sheet', async () => {
    const shareMessage = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openSharingTab(owner);
    await pressControl('Invite');
    await sendInvite('kim@example.com');

    await pressControl('Send code');

    const [{ inviteCode }] = await listServerShares(owner);
    expect(shareMessage).toHaveBeenCalledWith({ message: expect.stringContaining(inviteCode) });
  });

  test('an invite with a code is accepted only with that code', async () => {
    const [{ inviteCode }] = await createInvite(owner, 'kim@example.com', {
      calendarIds: ['work', 'personal'],
    });
    await openSharingTab(await registerUser('Kim'));
    await enterText('Invite code', 'WRONG');
    await pressControl('Accept');
    expect(screen.getByText(/^That code is not right/)).toBeOnTheScreen();

    await enterText('Invite code', inviteCode);
    await pressControl('Accept');

    expect(await listServerShares(owner)).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
  });
});

describe('shared calendar', () => {
  async function openOverlay(options) {
    await createAcceptedShares(owner, recipient, { events: [SHIFT], ...options });
    const app = await openSharingTab(recipient, {
      events: [buildEvent({ date: SATURDAY, startTime: '12:00', endTime: '20:00' })],
    });
    await pressControls('Sam', 'Show mine');
    return app;
  }

  test('check 9: the overlay shows the time that both people have free', async () => {
    await openOverlay();

    const [firstSlot, secondSlot, ...otherSlots] = screen.getAllByLabelText(/^Free, Saturday 9 January/);
    expect(firstSlot).toHaveAccessibleName(/08:00 to 09:00$/);
    expect(secondSlot).toHaveAccessibleName(/20:00 to 22:00$/);
    expect(otherSlots).toHaveLength(0);
  });

  test('the free window limits the listed slots', async () => {
    await openOverlay();

    await pressControl('Free window');
    await pickTime('From', '21:00');
    await pressControl('Close');

    expect(listPlanLabels()).toEqual([
      'Plan, Today, 21:00 – 22:00',
      'Plan, Saturday 9 January, 21:00 – 22:00',
      'Plan, Sunday 10 January, 21:00 – 22:00',
    ]);
  });

  test('Plan creates an event that fills the slot', async () => {
    const app = await openOverlay();

    await pressControls('Plan, Saturday 9 January, 20:00 – 22:00', 'Save');

    expect(app.getStore().getRecords('events').at(-1)).toMatchObject({
      start: '2027-01-10T01:00:00.000Z',
      end: '2027-01-10T03:00:00.000Z',
    });
  });

  test('a busy-only share shows times without titles', async () => {
    await openOverlay({ detailLevel: 'busy' });

    await pressControl('Busy, Saturday 9 January, 09:00 to 17:00');

    expect(screen.getByRole('heading', { name: 'Busy' })).toBeOnTheScreen();
  });

  test('shows the cached week and its age after an offline restart a week later', async () => {
    const { adapters, unmount } = await openOverlay();
    unmount();
    jest.setSystemTime(Date.now() + millisecondsInWeek);

    await renderApp({ keyValueStorage: adapters.keyValueStorage });
    await pressControls('Sharing', 'Sam', 'Previous week');

    expect(screen.getByText('Last updated Fri 8 Jan at 09:41')).toBeOnTheScreen();
    expect(getControl(SHIFT_LABEL)).toBeOnTheScreen();
  });

  test('a week that has not loaded has no free slots', async () => {
    await disconnectNetwork(await openOverlay());

    await pressControls('Previous week', 'Previous week');

    expect(screen.getByText('This week has not loaded')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^Free,/)).toHaveLength(0);
  });
});

test('Find time names who is missing when no day suits everyone', async () => {
  const busyMonth = buildShift({ date: '2027-01-01', allDay: true, dayCount: 31 });
  await createAcceptedShares(owner, recipient, { events: [SHIFT] });
  await createAcceptedShares(await registerUser('Jo'), recipient, { events: [busyMonth] });
  await openSharingTab(recipient);

  await pressControl('Find time');

  expect(screen.getAllByText('Without Jo')).toHaveLength(5);
});
