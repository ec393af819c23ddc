// Notes and health logs never reach the server, so the preview writes their samples on the device.
import {
  addDaysToDate,
  createPutChange,
  getZonedDate,
  toEpochDay,
  toInstantMs,
  toIsoString,
} from '@daymoon/domain';

import { readDeviceClock } from '../../app/src/services/readDeviceClock.js';
import { listSampleDates } from './sampleRecords.js';
import { TEST_LOGINS } from './testLogins.js';

const SEEDED_FLAG_ID = 'hasSampleRecords';
const NOTE_TEXTS = ['Covering for Jo', 'Training at the start', 'Bring lunch', 'Ask about the swap'];
const PERIOD_START_OFFSETS = [-115, -87, -58, -31, -2];
const BRISTOL_VALUES = [4, 3, 4, 5, 4, 2, 4, 3, 6, 4, 3, 5, 1];

const PERIOD_DAYS = [
  { flow: 'medium', symptoms: ['cramps', 'bloating'], moods: ['tired'] },
  { flow: 'heavy', symptoms: ['cramps', 'headache'], moods: ['tired', 'irritable'] },
  { flow: 'medium', symptoms: ['cramps', 'headache'], moods: ['calm'] },
  { flow: 'light', symptoms: [], moods: ['calm'] },
  { flow: 'light', symptoms: [], moods: ['energetic'] },
];

function planSampleRecords({ nowMs, timeZone }) {
  const today = getZonedDate(nowMs, timeZone);
  const dates = listSampleDates(today);

  const notes = dates
    .filter((_, index) => index % 3 === 0)
    .map((date, index) => ({ id: `shift-${date}`, text: NOTE_TEXTS[index % NOTE_TEXTS.length] }));
  const periodLogs = PERIOD_START_OFFSETS.flatMap((offset) =>
    PERIOD_DAYS.map((fields, index) => ({ ...fields, date: addDaysToDate(today, offset + index) })),
  ).filter(({ date }) => date <= today);
  const poopLogs = dates
    .filter((date) => date < today && toEpochDay(date) % 11 !== 0)
    .map((date, index) => ({
      id: `poop-${date}`,
      at: toIsoString(toInstantMs(date, '07:40', timeZone)),
      tz: timeZone,
      bristol: BRISTOL_VALUES[index % BRISTOL_VALUES.length],
    }));

  return [
    ...notes.map((note) => createPutChange('notes', note)),
    ...periodLogs.map((log) => createPutChange('periodLogs', { ...log, id: log.date })),
    ...poopLogs.map((log) => createPutChange('poopLogs', log)),
    createPutChange('metadata', { id: SEEDED_FLAG_ID, value: true }),
  ];
}

/** Adds the samples the first time that a test login signs in on this device. */
export function seedPrivateRecordsOnSignIn(session) {
  session.subscribe(() => {
    const { user, store } = session.getState();
    if (!Object.values(TEST_LOGINS).some(({ email }) => email === user?.email)) return;
    store.commit(() =>
      store.getRecord('metadata', SEEDED_FLAG_ID) ? [] : planSampleRecords(readDeviceClock()),
    );
  });
}
