// The records behind the screenshots of types, tracking and Stats.
import { addDaysToDate, BUILT_IN_UPDATED_AT, listDates } from '@daymoon/domain';

import { SWATCHES } from '../../app/src/constants/tokens.js';
import { TODAY } from '../support/clock.js';
import { buildCheckIn, buildHabit, buildPeriodLog, buildPoopLog } from '../support/trackingRecords.js';

export const LONG_NAME = 'Evening class in conversational Portuguese at the adult education centre';

const PAST_DATES = listDates(addDaysToDate(TODAY, -59), addDaysToDate(TODAY, 1));
const BRISTOL_VALUES = [4, 3, 4, 5, 4, 2, 4, 3, 6, 4, 3, 5, 1];
const PERIOD_START_DATES = ['2026-09-07', '2026-10-05', '2026-11-04', '2026-12-01', '2026-12-28'];
const PERIOD_DAYS = [
  { flow: 'medium', symptoms: ['cramps', 'bloating'], moods: ['tired'] },
  { flow: 'heavy', symptoms: ['cramps', 'headache'], moods: ['tired', 'irritable'], note: 'Took ibuprofen' },
  { flow: 'medium', symptoms: ['cramps'] },
  { flow: 'light', moods: ['calm'] },
];

const GYM = buildHabit();
const VITAMINS = buildHabit({ id: 'vitamins', name: 'Vitamins', color: '#D9560B', icon: 'pill' });

export const TRACKING_RECORDS = {
  eventTypes: [GYM, VITAMINS],
  events: [
    ...PAST_DATES.filter((_, index) => index % 7 > 0 && index % 11 > 1).map((date) =>
      buildCheckIn(date, GYM),
    ),
    ...PAST_DATES.slice(37, -1).map((date) => buildCheckIn(date, VITAMINS)),
  ],
  periodLogs: PERIOD_START_DATES.flatMap((startDate) =>
    PERIOD_DAYS.map((fields, index) => buildPeriodLog(addDaysToDate(startDate, index), fields)),
  ),
  poopLogs: PAST_DATES.filter((_, index) => index % 9 > 0).map((date, index) =>
    buildPoopLog({ date, bristol: BRISTOL_VALUES[index % BRISTOL_VALUES.length] }),
  ),
};

const CATEGORY_FIELDS = SWATCHES.map(({ name, light }, index) => ({
  id: name,
  name: index === 5 ? LONG_NAME : `Course ${index + 1}`,
  color: light,
  updatedAt: BUILT_IN_UPDATED_AT,
}));

/** Twelve habits and twelve calendars. One of each is named `LONG_NAME`. */
export const MANY_CATEGORIES = {
  eventTypes: CATEGORY_FIELDS.map((fields) => buildHabit({ ...fields, icon: 'school' })),
  calendars: CATEGORY_FIELDS,
};

const MANY_SYMPTOMS = [
  'A dull ache behind the left eye that gets worse under the ward lights',
  ...['Acne', 'Cravings', 'Dizzy', 'Hot flushes', 'Insomnia', 'Joint pain', 'Sore breasts'],
];

/** Very long text and very many items, most of them today. */
export const CROWDED_TRACKING_RECORDS = {
  ...MANY_CATEGORIES,
  events: MANY_CATEGORIES.eventTypes.map((habit) => ({
    ...buildCheckIn('2023-05-01', habit),
    recurrence: 'FREQ=DAILY;UNTIL=20270107',
  })),
  periodLogs: [buildPeriodLog(TODAY, { symptoms: MANY_SYMPTOMS, note: `${LONG_NAME}. `.repeat(9) })],
  poopLogs: [1, 2, 3, 4, 5, 6, 7].map((bristol) =>
    buildPoopLog({ time: `0${bristol}:15`, bristol, note: bristol < 3 ? LONG_NAME : null }),
  ),
  preferences: [{ id: 'customSymptoms', value: MANY_SYMPTOMS }],
};
