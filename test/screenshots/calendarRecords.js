// The records behind the calendar screenshots.
import { BUILT_IN_UPDATED_AT } from '@daymoon/domain';

import { TIME_ZONE, TODAY } from '../support/clock.js';
import { buildEvent, buildShift } from '../support/records.js';

const LONG_TEXT = 'Paediatric intensive care cover for the second floor, with a handover to Dr Osei';

const SHIFT_FIELDS = {
  day: { title: 'Day', shiftLabel: 'Day' },
  late: { title: 'Late', shiftLabel: 'Late', startTime: '13:00', endTime: '21:00' },
  night: { title: 'Night', shiftLabel: 'Night', startTime: '19:00', endTime: '07:00' },
};

const toJanuaryDate = (day) => `2027-01-${String(day).padStart(2, '0')}`;

function buildTemplateShifts(shiftTemplateId, days) {
  return days.map((day) =>
    buildShift({
      id: `${shiftTemplateId}-${day}`,
      date: toJanuaryDate(day),
      breakMinutes: 30,
      shiftTemplateId,
      ...SHIFT_FIELDS[shiftTemplateId],
    }),
  );
}

function buildCustomType(name, color, icon, isHabit = false) {
  return {
    id: name.toLowerCase(),
    updatedAt: BUILT_IN_UPDATED_AT,
    kind: 'custom',
    name,
    color,
    icon,
    isHabit,
  };
}

function buildTimeOff(fields) {
  return buildShift({ allDay: true, isBusy: false, shiftLabel: null, ...fields });
}

const PERIOD_DATES = [
  '2026-12-02',
  '2026-12-03',
  '2026-12-04',
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
];

export const TYPICAL_RECORDS = {
  eventTypes: [
    buildCustomType('Gym', '#00897B', 'dumbbell', true),
    buildCustomType('Vitamins', '#D9560B', 'pill', true),
    buildCustomType('Reading', '#3F51B5', 'book-open-variant', true),
  ],
  events: [
    ...buildTemplateShifts('day', [4, 5, 13, 14, 24, 25]),
    ...buildTemplateShifts('late', [15, 26]),
    ...buildTemplateShifts('night', [8, 9, 18, 19, 29, 30, 31]),
    buildShift({ ...SHIFT_FIELDS.night, date: '2026-12-28', recurrence: 'FREQ=DAILY;COUNT=2' }),
    buildTimeOff({ date: '2027-01-20', dayCount: 2, title: 'Annual leave', timeOffKind: 'vacation' }),
    buildEvent({ id: 'dentist', startTime: '11:00', endTime: '12:00' }),
    buildEvent({ date: '2027-01-06', title: 'Dinner with Zoë', startTime: '18:00', endTime: '21:00' }),
    buildEvent({ date: '2027-01-07', title: 'Mum’s birthday', allDay: true }),
    buildEvent({ date: '2027-01-12', title: 'Haircut' }),
    buildEvent({ date: '2027-01-21', title: 'Cabin with Sam', allDay: true, dayCount: 3 }),
    ...[3, 6, 8, 16, 27].map((day) =>
      buildEvent({
        date: toJanuaryDate(day),
        typeId: 'gym',
        title: 'Gym',
        startTime: '08:00',
        endTime: '09:00',
      }),
    ),
  ],
  notes: [
    { id: 'night-8', text: 'Covering ward 4\nAsk about the rota' },
    { id: 'dentist', text: 'Bring the referral' },
  ],
  periodLogs: PERIOD_DATES.map((date) => ({ id: date, date, flow: 'medium' })),
  poopLogs: [{ id: 'poop-1', at: '2027-01-08T12:40:00.000Z', tz: TIME_ZONE, bristol: 4 }],
};

/** Very long text and very many items, most of them today. */
export const CROWDED_RECORDS = {
  ...TYPICAL_RECORDS,
  calendars: [{ id: 'cafe', updatedAt: BUILT_IN_UPDATED_AT, name: 'Harbour Street Café', color: '#2E7D32' }],
  events: [
    ...TYPICAL_RECORDS.events,
    buildShift({
      id: 'long',
      title: LONG_TEXT,
      shiftLabel: LONG_TEXT,
      calendarId: 'cafe',
      startTime: '09:50',
      endTime: '14:00',
    }),
    ...['00:00', '20:00'].map((startTime) =>
      buildShift({ date: '2027-01-13', shiftLabel: 'On call', startTime, endTime: '04:00' }),
    ),
    buildTimeOff({ date: '2027-01-11', title: 'Sick day', timeOffKind: 'sick' }),
    ...[2, 3, 4, 9, 12].map((dayCount) =>
      buildEvent({ date: '2027-01-07', title: LONG_TEXT, allDay: true, dayCount }),
    ),
    ...['vitamins', 'reading', 'deletedType'].map((typeId) => buildEvent({ typeId, title: 'Study group' })),
    ...Array.from({ length: 24 }, (_, index) => {
      const hour = 10 + (index % 12);
      return buildEvent({
        date: TODAY,
        title: `Call ${index + 1}`,
        startTime: `${hour}:00`,
        endTime: `${hour}:15`,
      });
    }),
  ],
  notes: ['long', 'dentist'].map((id) => ({ id, text: LONG_TEXT.repeat(5) })),
};

/** May 2027 has six week rows when weeks start on Monday. */
export const SIX_WEEK_RECORDS = {
  events: [
    ...['day', 'day', 'night', 'night'].map((kind, index) =>
      buildShift({
        ...SHIFT_FIELDS[kind],
        date: toJanuaryDate(index + 1),
        recurrence: 'FREQ=DAILY;INTERVAL=8',
      }),
    ),
    buildEvent({ recurrence: 'FREQ=WEEKLY' }),
    buildEvent({ date: '2027-05-21', title: 'Lisbon', allDay: true, dayCount: 4 }),
  ],
};
