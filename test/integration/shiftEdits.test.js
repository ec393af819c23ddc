// Applies random sequences of shift edits to the app's store, which validates each record.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import {
  createDateSwap,
  createTemplateSwap,
  getNoteText,
  hasOverlap,
  isShift,
  listDates,
  planBulkShifts,
  planDayOff,
  planOccurrenceNote,
  planRotationSave,
  planShiftRemoval,
  planShiftSwap,
  planTimeOffDeletion,
} from '@daymoon/domain';

import { TIME_ZONE as timeZone } from '../support/clock.js';
import { openTestStore } from '../support/openTestStore.js';
import { createRandom } from '../support/random.js';
import { expandDateRange } from '../support/records.js';
import { buildRotationDraft, buildRotationRecords, TEMPLATES } from '../support/shifts.js';

const SEED_COUNT = 25;
const EDIT_COUNT = 20;
// These dates include the spring clock change.
const DATES = listDates('2027-03-08', '2027-03-22');

const listOccurrences = (store) => expandDateRange(store.getRecords('events'), DATES[0], '2027-03-24');
const listShifts = (store) => listOccurrences(store).filter(({ event }) => isShift(event));

/** Returns `[planChanges, input]` for a random edit that the current records allow. */
function pickEdit(store, { pickItem, pickInteger }) {
  const events = store.getRecords('events');
  const [date, template, resolution] = [DATES, TEMPLATES, ['skip', 'replace']].map(pickItem);
  const shiftTemplateIds = Array.from({ length: pickInteger(2, 9) }, () => pickItem(['day', 'night', null]));
  const draft = buildRotationDraft(
    { events, rotations: store.getRecords('rotations') },
    pickItem([{ shiftTemplateIds }, { lastDate: date }, { lastDate: null }]),
    { fromDate: date, resolution },
  );
  const edits = [
    [planBulkShifts, { assignments: [{ date, template }], events, resolution, timeZone }],
    [planRotationSave, draft],
  ];

  const shifts = listShifts(store);
  if (shifts.length > 0) {
    const occurrence = pickItem(shifts);
    const input = { occurrence, events, timeZone };
    edits.push(
      [planShiftSwap, { ...input, swap: createTemplateSwap(occurrence, template, TEMPLATES) }],
      [planShiftSwap, { ...input, swap: createDateSwap(occurrence, date, timeZone) }],
      [planDayOff, { ...input, kind: 'vacation' }],
      [planShiftRemoval, occurrence],
    );
  }
  const timeOff = listOccurrences(store).find(({ event }) => event.timeOffKind);
  if (timeOff) edits.push([planTimeOffDeletion, { occurrence: timeOff, events }]);
  return pickItem(edits);
}

/** Starts from a rotation whose every shift has its date as a note, and undoes a quarter of the edits. */
async function runRandomEdits(seed) {
  const random = createRandom(seed);
  const { store } = await openTestStore({ records: buildRotationRecords({ firstDate: DATES[0] }) });
  const notedShifts = listShifts(store);
  await store.commit((context) =>
    notedShifts.flatMap((shift) => planOccurrenceNote(shift, shift.date, context)),
  );

  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex += 1) {
    const [planChanges, input] = pickEdit(store, random);
    const appliedChanges = await store.commit((context) => planChanges(input, context));
    if (random.pickBoolean(25)) await store.undo(appliedChanges);
  }
  return { seed, store, noteTexts: notedShifts.map(({ date }) => date) };
}

describe('after random shift edits', () => {
  const runs = [];

  before(async () => {
    for (let seed = 1; seed <= SEED_COUNT; seed += 1) runs.push(await runRandomEdits(seed));
  });

  test('every note is on exactly one event', () => {
    for (const { seed, store, noteTexts } of runs) {
      const notesById = store.getSnapshot('notes').getRecordsById();
      const lines = listOccurrences(store).flatMap((occurrence) =>
        getNoteText(notesById, occurrence).split('\n'),
      );

      assert.deepEqual({ seed, texts: lines.filter(Boolean).sort() }, { seed, texts: noteTexts });
    }
  });

  test('no two shifts overlap', () => {
    for (const { seed, store } of runs) {
      const shifts = listShifts(store);
      const overlaps = shifts.slice(1).filter((shift, index) => hasOverlap(shift, shifts[index]));

      assert.deepEqual({ seed, overlaps }, { seed, overlaps: [] });
    }
  });
});
