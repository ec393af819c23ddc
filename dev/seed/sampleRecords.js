// The synced records of the test logins. Ids and contents depend only on the date, and `updatedAt`
// is old, so seeding again extends the data without overwriting any edit.
import {
  addDaysToDate,
  buildSingleEvent,
  BUILT_IN_RECORDS,
  createShiftSpan,
  getWeekday,
  listDates,
  planTimeOff,
  toEpochDay,
} from '@daymoon/domain';

const UPDATED_AT = '2000-01-01T00:00:00.000Z';

const [DAY, LATE, NIGHT] = BUILT_IN_RECORDS.shiftTemplates;
const OFFICE = {
  ...DAY,
  id: 'office',
  label: 'Office',
  startTime: '09:00',
  endTime: '17:00',
  color: '#1976D2',
};
const TOUR = { ...DAY, id: 'tour', label: 'Tour', endTime: '07:00', breakMinutes: 0, color: '#D32F2F' };

const NURSE_ROSTER = [
  [DAY, DAY, null, null, NIGHT, NIGHT, null],
  [null, null, DAY, DAY, LATE, null, null],
  [NIGHT, NIGHT, NIGHT, null, null, null, DAY],
  [DAY, LATE, null, NIGHT, NIGHT, null, null],
].flat();

// Aligns the first day of NURSE_ROSTER with a Monday.
const NURSE_ROSTER_OFFSET = 10;

const HABIT_TYPES = [
  { id: 'gym', name: 'Gym', color: '#00897B', icon: 'dumbbell' },
  { id: 'reading', name: 'Reading', color: '#D9560B', icon: 'book-open-variant' },
].map((fields) => ({ ...fields, kind: 'custom', isHabit: true, updatedAt: UPDATED_AT }));

const PLANS_BY_ROSTER_INDEX = {
  2: { title: 'Dinner', startTime: '18:00', endTime: '21:00' },
  8: { title: 'Choir', startTime: '19:00', endTime: '20:30' },
  12: { title: 'Brunch', startTime: '10:30', endTime: '12:00' },
  18: { title: 'Physio', startTime: '11:00', endTime: '12:00' },
};

const NURSE_PAY_RULES = {
  currency: 'USD',
  hourlyRateMinorUnits: 3400,
  nightPremiumMinorUnits: 450,
  weekendPremiumMinorUnits: 300,
  overtimeThresholdMinutes: 2400,
};

// Time off repeats every third roster.
const TIME_OFF_INTERVAL_DAYS = 3 * NURSE_ROSTER.length;
const NURSE_TIME_OFF = [
  { kind: 'vacation', firstIndex: 14, lastIndex: 20 },
  { kind: 'sick', firstIndex: 56, lastIndex: 56 },
];

export function listSampleDates(today) {
  return listDates(addDaysToDate(today, -120), addDaysToDate(today, 62));
}

function getRosterIndex(date) {
  return (toEpochDay(date) + NURSE_ROSTER_OFFSET) % NURSE_ROSTER.length;
}

function getTimeOffIndex(date) {
  return (toEpochDay(date) + NURSE_ROSTER_OFFSET) % TIME_OFF_INTERVAL_DAYS;
}

function isTimeOffDate(date) {
  const index = getTimeOffIndex(date);
  return NURSE_TIME_OFF.some(({ firstIndex, lastIndex }) => index >= firstIndex && index <= lastIndex);
}

function hasCheckIn(date, habitType) {
  const isOffDuty = NURSE_ROSTER[getRosterIndex(date)] === null;
  return habitType.id === 'gym' ? isOffDuty : toEpochDay(date) % 9 > 2;
}

/** Returns the body of `PUT /events/batch` for each key of `TEST_LOGINS`. */
export function buildSampleBatches({ today, timeZone }) {
  const dates = listSampleDates(today);

  function buildShifts(getTemplate) {
    return dates.filter(getTemplate).map((date) => {
      const template = getTemplate(date);
      const { id: shiftTemplateId, label, breakMinutes } = template;
      const fields = {
        calendarId: 'work',
        typeId: 'work',
        title: label,
        shiftLabel: label,
        breakMinutes,
        shiftTemplateId,
      };
      return buildSingleEvent(
        { ...fields, id: `shift-${date}`, updatedAt: UPDATED_AT },
        createShiftSpan(date, template, timeZone),
      );
    });
  }

  function buildTimeOff({ kind, firstIndex, lastIndex }) {
    const events = buildShifts((date) => NURSE_ROSTER[getRosterIndex(date)]);
    return dates
      .filter((date) => getTimeOffIndex(date) === firstIndex && (kind === 'vacation' || date < today))
      .map((firstDate) => {
        const lastDate = addDaysToDate(firstDate, lastIndex - firstIndex);
        const id = `time-off-${firstDate}`;
        const changes = planTimeOff(
          { timeOff: { kind, firstDate, lastDate, calendarId: 'work' }, events, timeZone },
          { notesById: new Map(), createId: () => id },
        );
        return { ...changes.find((change) => change.record?.id === id).record, updatedAt: UPDATED_AT };
      });
  }

  function buildPersonalEvents(getPlan) {
    return dates.filter(getPlan).map((date) => {
      const fields = { calendarId: 'personal', typeId: 'personal', title: getPlan(date).title };
      return buildSingleEvent(
        { ...fields, id: `plan-${date}`, updatedAt: UPDATED_AT },
        createShiftSpan(date, getPlan(date), timeZone),
      );
    });
  }

  function buildCheckIns(habitType) {
    return dates
      .filter((date) => date < today && hasCheckIn(date, habitType))
      .map((date) => {
        const fields = { calendarId: 'habits', typeId: habitType.id, title: habitType.name, isBusy: false };
        const span = { allDay: true, startDate: date, endDate: addDaysToDate(date, 1), tz: timeZone };
        return buildSingleEvent({ ...fields, id: `${habitType.id}-${date}`, updatedAt: UPDATED_AT }, span);
      });
  }

  const isWeekday = (date) => ![0, 6].includes(getWeekday(date));
  const footballPlan = { title: 'Football', startTime: '19:00', endTime: '20:30' };

  return {
    alex: {
      calendars: [{ ...BUILT_IN_RECORDS.calendars[0], payRules: NURSE_PAY_RULES, updatedAt: UPDATED_AT }],
      eventTypes: HABIT_TYPES,
      settings: { timeOffAllowanceDays: 20, updatedAt: UPDATED_AT },
      events: [
        ...buildShifts((date) => !isTimeOffDate(date) && NURSE_ROSTER[getRosterIndex(date)]),
        ...NURSE_TIME_OFF.flatMap(buildTimeOff),
        ...buildPersonalEvents((date) => PLANS_BY_ROSTER_INDEX[getRosterIndex(date)]),
        ...HABIT_TYPES.flatMap(buildCheckIns),
      ],
    },
    sam: {
      shiftTemplates: [OFFICE],
      events: [
        ...buildShifts((date) => isWeekday(date) && OFFICE),
        ...buildPersonalEvents((date) => getWeekday(date) === 2 && footballPlan),
      ],
    },
    robin: { shiftTemplates: [TOUR], events: buildShifts((date) => toEpochDay(date) % 3 === 0 && TOUR) },
  };
}
