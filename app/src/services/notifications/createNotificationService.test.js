import { addDaysToDate, BUILT_IN_RECORDS, createDeleteChange, createPutChange } from '@daymoon/domain';

import { createTestAdapters } from '../../../../test/app/createTestAdapters.js';
import { createFakeApi } from '../../../../test/fakeApi/createFakeApi.js';
import { registerAccount } from '../../../../test/support/accounts.js';
import { createDeviceStorage } from '../../../../test/support/deviceStorage.js';
import { buildShift } from '../../../../test/support/records.js';
import { createAcceptedShares, createInvite, uploadRecords } from '../../../../test/support/shares.js';
import { getServices } from '../getServices.js';
import { runBackgroundSync } from '../runBackgroundSync.js';

const SHIFT = buildShift({ date: '2027-01-09' });

let fakeApi;
let owner;
let recipient;

/** Starts the recipient's services as the background task does, without any screen. */
async function startServices(settings, { permissionStatus = 'granted' } = {}) {
  const records = { events: [SHIFT], settings: [{ ...BUILT_IN_RECORDS.settings[0], ...settings }] };
  const adapters = createTestAdapters({
    keyValueStorage: await createDeviceStorage({ account: recipient, records }),
    fakeApi,
  });
  adapters.pushGateway.permission.status = permissionStatus;
  const services = getServices(adapters);
  await runBackgroundSync(services);
  return { services, pushGateway: adapters.pushGateway };
}

beforeEach(async () => {
  fakeApi = createFakeApi();
  owner = await registerAccount(fakeApi, 'Sam');
  recipient = await registerAccount(fakeApi, 'Alex');
});

describe('scheduled notifications', () => {
  async function listRemindersAfter(change) {
    const { services, pushGateway } = await startServices({ shiftReminderMinutes: 60 });
    await services.session.getState().store.commit(() => [change]);
    await services.notifications.refreshSchedule();
    return pushGateway.listPending();
  }

  test('a reminder names the shift and its times', async () => {
    const { pushGateway } = await startServices({ shiftReminderMinutes: 60 });

    expect(await pushGateway.listPending()).toMatchObject([
      { atMs: Date.parse('2027-01-09T11:00Z'), title: 'Day starts in 1 h', body: '07:00 – 19:00' },
    ]);
  });

  test('moving a shift moves its reminder', async () => {
    const change = createPutChange('events', buildShift({ id: SHIFT.id, date: '2027-01-10' }));

    expect(await listRemindersAfter(change)).toMatchObject([{ atMs: Date.parse('2027-01-10T11:00Z') }]);
  });

  test('deleting a shift cancels its reminder', async () => {
    expect(await listRemindersAfter(createDeleteChange('events', SHIFT.id))).toEqual([]);
  });

  test('disabling the Work type cancels its reminders', async () => {
    const change = createPutChange('eventTypes', { ...BUILT_IN_RECORDS.eventTypes[0], enabled: false });

    expect(await listRemindersAfter(change)).toEqual([]);
  });

  test('an unchanged schedule is not written again', async () => {
    const { services, pushGateway } = await startServices({ shiftReminderMinutes: 60 });

    await services.notifications.refreshSchedule();

    expect(pushGateway.calls).toHaveLength(1);
  });

  test('the quote differs each day', async () => {
    const { pushGateway } = await startServices({ quoteEnabled: true });

    const quotes = (await pushGateway.listPending()).map(({ body }) => body);
    expect(new Set(quotes).size).toBe(39);
  });
});

describe('share messages', () => {
  test('an invite is presented once, also after signing in again', async () => {
    await createInvite(owner, recipient.user.email);
    const { services, pushGateway } = await startServices({ shareNotifications: true });

    await services.session.signIn(recipient);
    await runBackgroundSync(services);

    expect(pushGateway.presentedNotifications).toMatchObject([
      { title: 'Sam', body: 'Wants to share “Work” with you.' },
    ]);
  });

  test('a batch of 62 shifts is one notification', async () => {
    await createAcceptedShares(owner, recipient);
    const { services, pushGateway } = await startServices({ shareNotifications: true });
    const events = Array.from({ length: 62 }, (_, index) =>
      buildShift({ date: addDaysToDate('2027-02-01', index) }),
    );

    await uploadRecords(owner, { events });
    await runBackgroundSync(services);

    expect(pushGateway.presentedNotifications).toMatchObject([{ title: 'Sam', body: 'Updated “Work”.' }]);
  });

  test.each([
    ['the setting is disabled', false, 'granted'],
    ['permission is denied', true, 'denied'],
  ])('nothing is presented when %s', async (_description, shareNotifications, permissionStatus) => {
    await createInvite(owner, recipient.user.email);

    const { pushGateway } = await startServices({ shareNotifications }, { permissionStatus });

    expect(pushGateway.presentedNotifications).toEqual([]);
  });
});
