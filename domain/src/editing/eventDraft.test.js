import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildNewDraft, buildSpan, BUILT_IN_TYPES_BY_ID } from '../../../test/support/drafts.js';
import { BUILT_IN_RECORDS } from '../records/builtInRecords.js';
import {
  eventDraftSchema,
  getDraftPaidMinutes,
  setDraftCalendar,
  setDraftRecurrence,
  setDraftSpan,
  setDraftTemplate,
  setDraftType,
  updateDefaultTitle,
} from './eventDraft.js';

const { calendars, eventTypes, shiftTemplates } = BUILT_IN_RECORDS;
const WORK_TYPE = BUILT_IN_TYPES_BY_ID.get('work');
const NIGHT_TEMPLATE = shiftTemplates.find(({ id }) => id === 'night');
const WORK_DRAFT = buildNewDraft({ typeId: 'work' });

function listInvalidFields(draft) {
  return eventDraftSchema.safeParse(draft).error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('type and calendar', () => {
  test('a new draft is Personal', () => {
    assert.equal(buildNewDraft().typeId, 'personal');
  });

  test('a new draft takes another type when Personal is disabled', () => {
    const records = {
      eventTypes: eventTypes.map((eventType) => ({ ...eventType, enabled: eventType.id !== 'personal' })),
    };

    assert.equal(buildNewDraft({}, records).typeId, 'work');
  });

  test('a draft never has a health type', () => {
    assert.equal(buildNewDraft({ typeId: 'period' }).typeId, 'personal');
  });

  test('the calendar follows the type', () => {
    const selectedTypes = [WORK_TYPE, { id: 'gym', isHabit: true }, { id: 'school' }];

    const calendarIds = selectedTypes.map(
      (eventType) => setDraftType(WORK_DRAFT, eventType, calendars).calendarId,
    );

    assert.deepEqual(calendarIds, ['work', 'habits', 'personal']);
  });

  test('a chosen calendar does not follow the type', () => {
    const draft = setDraftCalendar(buildNewDraft(), 'habits');

    assert.equal(setDraftType(draft, WORK_TYPE, calendars).calendarId, 'habits');
  });
});

describe('roll-over', () => {
  const invertedSpan = buildSpan({ startTime: '22:00', endTime: '06:00' });

  test('an earlier end time on Work falls on the next date', () => {
    assert.equal(setDraftSpan(WORK_DRAFT, invertedSpan).span.endDate, '2027-01-09');
  });

  test('equal times on Work mean 24 hours', () => {
    assert.equal(getDraftPaidMinutes(setDraftSpan(WORK_DRAFT, buildSpan({ endTime: '10:00' }))), 24 * 60);
  });

  test('an earlier end time on another type is invalid', () => {
    assert.deepEqual(listInvalidFields(setDraftSpan(buildNewDraft(), invertedSpan)), ['span']);
  });

  test('selecting Work rolls an earlier end time over', () => {
    const draft = setDraftSpan(buildNewDraft(), invertedSpan);

    assert.equal(setDraftType(draft, WORK_TYPE, calendars).span.endDate, '2027-01-09');
  });
});

describe('templates', () => {
  function applyNightTemplate(title) {
    const draft = { ...WORK_DRAFT, title, shiftLabel: 'Day' };
    return updateDefaultTitle(
      setDraftTemplate(draft, NIGHT_TEMPLATE, calendars),
      draft,
      BUILT_IN_TYPES_BY_ID,
    );
  }

  test('a template sets the times, label, break and calendar', () => {
    const draft = setDraftTemplate(WORK_DRAFT, { ...NIGHT_TEMPLATE, calendarId: 'personal' }, calendars);

    assert.deepEqual(draft, {
      ...WORK_DRAFT,
      span: buildSpan({ startTime: '19:00', endDate: '2027-01-09', endTime: '07:00' }),
      shiftLabel: 'Night',
      breakMinutes: '30',
      shiftTemplateId: 'night',
      calendarId: 'personal',
    });
  });

  test("a template's deleted calendar is ignored", () => {
    assert.equal(
      setDraftTemplate(WORK_DRAFT, { ...NIGHT_TEMPLATE, calendarId: 'deleted' }, calendars).calendarId,
      'work',
    );
  });

  test('a title that equals the label follows the template', () => {
    assert.equal(applyNightTemplate('Day').title, 'Night');
  });

  test('a typed title is kept', () => {
    assert.equal(applyNightTemplate('Cover for Sam').title, 'Cover for Sam');
  });
});

describe('eventDraftSchema', () => {
  const invalidCases = [
    ['title', '81 characters', 'x'.repeat(81)],
    ['shiftLabel', '81 characters', 'x'.repeat(81)],
    ['note', '2,001 characters', 'x'.repeat(2001)],
    ['breakMinutes', 'a negative number', '-5'],
    ['breakMinutes', 'a fraction', '0.5'],
    ['breakMinutes', 'a thousands separator', '1,000'],
    ['breakMinutes', 'more than a day', '1441'],
    ['payMultiplier', 'more than 10', '11'],
    ['payMultiplier', 'no digit', '.'],
  ];
  for (const [fieldName, description, text] of invalidCases) {
    test(`rejects ${fieldName} with ${description}`, () => {
      assert.deepEqual(listInvalidFields({ ...WORK_DRAFT, [fieldName]: text }), [fieldName]);
    });
  }

  test('accepts a title of 80 emoji', () => {
    assert.deepEqual(listInvalidFields({ ...WORK_DRAFT, title: '🌙'.repeat(80) }), []);
  });

  test('reads a decimal comma', () => {
    assert.equal(eventDraftSchema.parse({ ...WORK_DRAFT, payMultiplier: '1,5' }).payMultiplier, 1.5);
  });

  test('ignores the shift fields of another type', () => {
    assert.deepEqual(listInvalidFields({ ...buildNewDraft(), breakMinutes: 'x' }), []);
  });

  test('rejects a start that moved past the end of the repeat', () => {
    const draft = setDraftRecurrence(buildNewDraft(), 'FREQ=DAILY;UNTIL=20270110');

    assert.deepEqual(listInvalidFields(setDraftSpan(draft, buildSpan({ startDate: '2027-01-11' }))), [
      'repeat',
    ]);
  });
});
