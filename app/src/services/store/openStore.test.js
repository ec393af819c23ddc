import { createDeleteChange, createPutChange, getNoteText, planOccurrenceDeletion } from '@daymoon/domain';

import { NOW } from '../../../../test/support/clock.js';
import { openTestStore } from '../../../../test/support/openTestStore.js';
import { buildEvent, expandDateRange } from '../../../../test/support/records.js';

const EVENT = buildEvent({ id: 'event' });
const SERIES = buildEvent({ id: 'series', recurrence: 'FREQ=DAILY;COUNT=3' });
const NOTE = { id: 'event', text: 'Bring the referral' };

function renameEvent(store, title) {
  return store.commit(() => [createPutChange('events', { ...EVENT, title })]);
}

function deleteOccurrence(store, date) {
  return store.commit((context) => planOccurrenceDeletion({ event: SERIES, date }, context));
}

describe('commit', () => {
  test('a record survives a restart', async () => {
    const { storage } = await openTestStore({ records: { events: [EVENT] } });

    const { store } = await openTestStore({ storage });

    expect(store.getRecords('events')).toEqual([{ ...EVENT, updatedAt: NOW.toISOString() }]);
  });

  test('an edit is later than the previous one when the clock runs backwards', async () => {
    const { store } = await openTestStore({ records: { events: [EVENT] } });
    jest.setSystemTime(NOW.getTime() - 60_000);

    await renameEvent(store, 'Edited');

    expect(Date.parse(store.getRecord('events', 'event').updatedAt)).toBe(NOW.getTime() + 1);
  });

  test('an unchanged record is not written', async () => {
    const { store } = await openTestStore({ records: { events: [EVENT] } });

    expect(await renameEvent(store, EVENT.title)).toEqual([]);
  });

  test('adding an exception date leaves updatedAt unchanged', async () => {
    const { store } = await openTestStore({ records: { events: [SERIES] } });
    jest.advanceTimersByTime(60_000);

    await deleteOccurrence(store, '2027-01-09');

    expect(store.getRecord('events', 'series').updatedAt).toBe(NOW.toISOString());
  });

  test('an edit of a stale copy keeps the stored exception dates', async () => {
    const { store } = await openTestStore({ records: { events: [SERIES] } });

    await deleteOccurrence(store, '2027-01-09');
    await deleteOccurrence(store, '2027-01-10');

    expect(store.getRecord('events', 'series').exceptionDates).toEqual(['2027-01-09', '2027-01-10']);
  });

  test('an invalid record rejects the whole transaction', async () => {
    const { store } = await openTestStore();

    const commit = store.commit(() => [
      createPutChange('notes', NOTE),
      createPutChange('events', { ...EVENT, end: EVENT.start }),
    ]);

    await expect(commit).rejects.toThrow('must be after start');
    expect(store.getRecords('notes')).toEqual([]);
  });
});

describe('deletion', () => {
  test('a deleted event becomes a queued tombstone without a title', async () => {
    const { store } = await openTestStore({ records: { events: [EVENT] } });

    await store.commit(() => [createDeleteChange('events', 'event')]);

    expect(store.getEntry('events', 'event')).toMatchObject({
      isQueued: true,
      record: { deleted: true, title: '' },
    });
  });

  test('a deleted note is erased from storage', async () => {
    const { store, storage } = await openTestStore({ records: { notes: [NOTE] } });

    await store.commit(() => [createDeleteChange('notes', NOTE.id)]);

    expect(JSON.stringify(storage.getValues())).not.toContain(NOTE.text);
  });

  test('a deleted built-in template stays deleted after a restart', async () => {
    const { store, storage } = await openTestStore();
    await store.commit(() => [createDeleteChange('shiftTemplates', 'late')]);

    const { store: restartedStore } = await openTestStore({ storage });

    expect(restartedStore.getRecords('shiftTemplates').map(({ id }) => id)).toEqual(['day', 'night']);
  });
});

describe('undo', () => {
  test('deletes what was created', async () => {
    const { store } = await openTestStore();

    await store.undo(await renameEvent(store, 'Created'));

    expect(store.getEntry('events', 'event').record.deleted).toBe(true);
  });

  test('restores a deleted event', async () => {
    const { store } = await openTestStore({ records: { events: [EVENT] } });

    await store.undo(await store.commit(() => [createDeleteChange('events', 'event')]));

    expect(store.getRecord('events', 'event').title).toBe(EVENT.title);
  });

  test('restores a deleted occurrence as a single event with its note', async () => {
    const { store } = await openTestStore({
      records: { events: [SERIES], notes: [{ ...NOTE, id: 'series:2027-01-09' }] },
    });

    await store.undo(await deleteOccurrence(store, '2027-01-09'));

    const [occurrence] = expandDateRange(store.getRecords('events'), '2027-01-09', '2027-01-10');
    expect(occurrence.event.recurrence).toBeNull();
    expect(getNoteText(store.getSnapshot('notes').getRecordsById(), occurrence)).toBe(NOTE.text);
  });
});

describe('findEvents', () => {
  test('finds a moved event only in its new month', async () => {
    const { store } = await openTestStore({ records: { events: [EVENT] } });

    await store.commit(() => [createPutChange('events', buildEvent({ id: 'event', date: '2027-06-15' }))]);

    expect(store.findEvents({ startDate: '2027-01-08', endDate: '2027-01-09' })).toHaveLength(0);
    expect(store.findEvents({ startDate: '2027-06-15', endDate: '2027-06-16' })).toHaveLength(1);
  });

  test.each([
    { tz: 'Pacific/Kiritimati', date: '2027-02-01', startTime: '00:30', endTime: '01:00' },
    { tz: 'Pacific/Pago_Pago', date: '2027-02-28', startTime: '23:00', endTime: '23:30' },
  ])('finds an event in $tz whose UTC month differs', async (options) => {
    const { store } = await openTestStore({ records: { events: [buildEvent(options)] } });

    expect(store.findEvents({ startDate: '2027-02-01', endDate: '2027-03-01' })).toHaveLength(1);
  });
});
