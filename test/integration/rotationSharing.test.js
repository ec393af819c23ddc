import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import {
  createDateSwap,
  createTemplateSwap,
  planRotationSave,
  planShiftSwap,
  planTimeOff,
} from '@daymoon/domain';

import { startDevServer } from '../../dev/server/startDevServer.js';
import { registerAccount } from '../support/accounts.js';
import { NOW, TIME_ZONE } from '../support/clock.js';
import { createTestDatabase } from '../support/database.js';
import { createTestId, expandDateRange } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';
import {
  buildRotationDraft,
  formatShiftInitials,
  LATE_TEMPLATE,
  listOccurrencesOnDate,
  TEMPLATES,
} from '../support/shifts.js';
import { createSyncClient } from './syncClient.js';

const WEEK_OFF = { kind: 'sick', firstDate: '2027-01-18', lastDate: '2027-01-24', calendarId: 'work' };

let database;
let server;

/** Shares DDNN---- from 4 January. `syncRecipient` uploads the owner's edits and returns the shared events. */
async function createSharedRotation() {
  const registerUser = () => registerAccount({ fetch, apiUrl: server.url }, createTestId());
  const [owner, recipient] = [await registerUser(), await registerUser()];
  await createAcceptedShares(owner, recipient);
  const { store, runSyncCycle } = await createSyncClient(owner.api, () => NOW.getTime());
  await store.commit((context) => planRotationSave(buildRotationDraft({}), context));
  await runSyncCycle();

  async function syncRecipient() {
    await runSyncCycle();
    return (await recipient.api.request('GET', '/shared/work/events?from=2027-01-01&to=2027-04-01')).events;
  }
  return { store, syncRecipient };
}

function swapShift(store, date, createSwap) {
  const events = store.getRecords('events');
  const [occurrence] = listOccurrencesOnDate(events, date);
  const swap = createSwap(occurrence);
  return store.commit((context) => planShiftSwap({ occurrence, swap, events, timeZone: TIME_ZONE }, context));
}

function takeWeekOff(store) {
  const draft = { timeOff: WEEK_OFF, events: store.getRecords('events'), timeZone: TIME_ZONE };
  return store.commit((context) => planTimeOff(draft, context));
}

/** The quarter includes the spring clock change. */
function listFirstQuarterShifts(events) {
  return expandDateRange(events, '2027-01-01', '2027-04-01')
    .filter(({ event }) => !event.allDay)
    .map(({ event, startMs, endMs }) => ({ title: event.title, startMs, endMs }));
}

describe('the recipient of a rotation on the real server', () => {
  before(async () => {
    database = await createTestDatabase();
    server = await startDevServer({ databaseUrl: database.databaseUrl });
  });

  after(async () => {
    await server.close();
    await database.drop();
  });

  test("sees the owner's shifts after two swaps and a week off", async () => {
    const { store, syncRecipient } = await createSharedRotation();
    await swapShift(store, '2027-01-12', (shift) => createTemplateSwap(shift, LATE_TEMPLATE, TEMPLATES));
    await swapShift(store, '2027-01-15', (shift) => createDateSwap(shift, '2027-01-17', TIME_ZONE));
    await takeWeekOff(store);

    const sharedEvents = await syncRecipient();

    assert.equal(formatShiftInitials(sharedEvents, '2027-01-04', 28), 'DDNN----LDN--N----------DDNN');
    assert.deepEqual(
      listFirstQuarterShifts(sharedEvents),
      listFirstQuarterShifts(store.getRecords('events')),
    );
  });

  test('sees the shifts again after the owner undoes an uploaded week off', async () => {
    const { store, syncRecipient } = await createSharedRotation();
    const expectedShifts = listFirstQuarterShifts(store.getRecords('events'));
    const appliedChanges = await takeWeekOff(store);
    await syncRecipient();

    await store.undo(appliedChanges);

    assert.deepEqual(listFirstQuarterShifts(await syncRecipient()), expectedShifts);
  });

  test('sees the old pattern before a change and the new one after it', async () => {
    const { store, syncRecipient } = await createSharedRotation();
    const records = { events: store.getRecords('events'), rotations: store.getRecords('rotations') };
    const draft = buildRotationDraft(
      records,
      { shiftTemplateIds: ['late', null] },
      { fromDate: '2027-01-12' },
    );

    await store.commit((context) => planRotationSave(draft, context));

    assert.equal(formatShiftInitials(await syncRecipient(), '2027-01-04', 16), 'DDNN----L-L-L-L-');
  });
});
