import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';

import { BUILT_IN_RECORDS, listDates } from '@daymoon/domain';

import { queryDatabase } from '../../dev/server/database.js';
import { createTestDatabase } from '../../test/support/database.js';
import { buildShift } from '../../test/support/records.js';
import { createTestEmail, editRecord, getBuiltInRecord } from '../../test/support/server/createTestClient.js';
import { startServerProcess } from '../../test/support/server/serverProcess.js';

const { databaseUrl, drop } = await createTestDatabase();
const instances = await Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);
const [{ api }] = instances;

after(async () => {
  await Promise.all(instances.map(({ stop }) => stop()));
  await drop();
});

/** Runs `task(instanceApi, index)` `taskCount` times at once, alternating between the instances. */
function runConcurrently(taskCount, task) {
  return Promise.all(Array.from({ length: taskCount }, (_, index) => task(instances[index % 2].api, index)));
}

async function createMutualShare() {
  const { owner, recipient } = await api.createShare();
  await recipient.uploadBatch({
    calendars: BUILT_IN_RECORDS.calendars,
    eventTypes: BUILT_IN_RECORDS.eventTypes,
  });
  const [reverseShare] = await recipient.sendInvite(owner.user.email);
  await owner.respondToShare(reverseShare, 'accept');
  return [owner, recipient];
}

/** Pulls until a request that started after `isWritingDone()` finds no more pages. */
async function pollEventIds(reader, isWritingDone) {
  const eventIds = [];
  let page;
  let isLastPoll = false;
  while (!isLastPoll || page.hasMore) {
    isLastPoll = isWritingDone();
    page = await reader.fetchSyncPage(page?.cursor);
    eventIds.push(...page.events.map(({ id }) => id));
  }
  return eventIds;
}

test('instances that start together apply each migration once', async () => {
  const rows = await queryDatabase(databaseUrl, 'SELECT name FROM migrations ORDER BY id');

  assert.deepEqual(
    rows.map(({ name }) => `${name}.sql`),
    readdirSync(new URL('../migrations', import.meta.url)),
  );
});

test('a polling reader receives each row of concurrent writers exactly once', async () => {
  const owner = await api.registerOwner();
  const writtenIds = [];
  let isWritingDone = false;
  const receivedIdsPromise = pollEventIds(owner, () => isWritingDone);

  await runConcurrently(8, async (instanceApi, writerIndex) => {
    for (let batchIndex = 0; batchIndex < 12; batchIndex += 1) {
      const events = Array.from({ length: 1 + writerIndex * 4 }, () => buildShift());
      await instanceApi.bindSession(owner).uploadBatch({ events });
      writtenIds.push(...events.map(({ id }) => id));
    }
  }).finally(() => {
    isWritingDone = true;
  });

  assert.deepEqual((await receivedIdsPromise).sort(), writtenIds.sort());
});

test('concurrent uploads of one series keep every exception date', async () => {
  const owner = await api.registerOwner();
  const series = buildShift({ recurrence: 'FREQ=DAILY' });
  const dates = listDates('2027-02-01', '2027-02-17');

  await runConcurrently(dates.length, (instanceApi, index) =>
    instanceApi.bindSession(owner).uploadBatch({ events: [{ ...series, exceptionDates: [dates[index]] }] }),
  );

  assert.deepEqual((await owner.fetchSyncPage()).events[0].exceptionDates, dates);
});

test('users who share with each other upload without a deadlock', async () => {
  const accounts = await createMutualShare();

  const responses = await runConcurrently(16, (instanceApi, index) =>
    instanceApi
      .bindSession(accounts[index % 2])
      .sendRequest('PUT', '/events/batch', { events: [buildShift()] }),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    Array(16).fill(200),
  );
});

test('users who share with each other delete their accounts without a deadlock', async () => {
  const accounts = await createMutualShare();

  const responses = await runConcurrently(2, (instanceApi, index) =>
    instanceApi.bindSession(accounts[index]).sendRequest('DELETE', '/account'),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 204],
  );
});

test('concurrent identical invites create one share', async () => {
  const owner = await api.registerOwner();
  const invite = { recipientEmail: createTestEmail(), calendarIds: ['work'] };

  const responses = await runConcurrently(4, (instanceApi) =>
    instanceApi.bindSession(owner).sendRequest('POST', '/shares', invite),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
});

test('no invite that races with the deletion of its calendar stays pending', async () => {
  const owner = await api.registerOwner();
  const deletedCalendar = editRecord(getBuiltInRecord('calendars', 'work'), { deleted: true });

  await Promise.all([
    runConcurrently(8, (instanceApi) =>
      instanceApi
        .bindSession(owner)
        .sendRequest('POST', '/shares', { recipientEmail: createTestEmail(), calendarIds: ['work'] }),
    ),
    owner.uploadBatch({ calendars: [deletedCalendar] }),
  ]);

  assert.deepEqual(
    (await owner.fetchSyncPage()).shares.filter(({ status }) => status === 'pending'),
    [],
  );
});

test('concurrent registrations of one address create one account', async () => {
  const email = createTestEmail();

  const responses = await runConcurrently(4, (instanceApi) => instanceApi.sendRegistration({ email }));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
});

test('the instances together check at most 10 incorrect passwords', async () => {
  const { user } = await api.registerAccount();

  const responses = await runConcurrently(14, (instanceApi) =>
    instanceApi.sendLogin(user.email, 'incorrect'),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
});
