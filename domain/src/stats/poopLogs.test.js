import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TODAY } from '../../../test/support/clock.js';
import { buildPlanContext } from '../../../test/support/records.js';
import { buildPoopLog } from '../../../test/support/trackingRecords.js';
import { getPoopStats, listPoopLogsInRange, planPoopLogSave } from './poopLogs.js';

function getStatsForDates(dates) {
  return getPoopStats(
    dates.map((date) => buildPoopLog({ date })),
    TODAY,
  );
}

describe('getPoopStats', () => {
  test('3 entries in the first 3 days are 1 a day', () => {
    assert.equal(getStatsForDates(['2027-01-06', '2027-01-06', '2027-01-08']).entriesPerDay, 1);
  });

  test('averages over at most 30 days', () => {
    assert.equal(getStatsForDates(['2026-12-09', '2026-12-10']).entriesPerDay, 1 / 30);
  });

  test('ignores future entries', () => {
    assert.equal(getStatsForDates(['2027-01-08', '2027-01-09']).entriesPerDay, 1);
  });

  test('counts the streak in days', () => {
    assert.equal(getStatsForDates(['2027-01-06', '2027-01-07', '2027-01-07']).streakDays, 2);
  });

  test('returns null without an entry in the last 30 days', () => {
    assert.equal(getStatsForDates(['2026-12-09']), null);
  });

  test('counts the entries of each Bristol type', () => {
    const logs = [1, 4, 4, 7].map((bristol) => buildPoopLog({ bristol }));

    assert.deepEqual(getPoopStats(logs, TODAY).bristolCounts, [1, 0, 0, 2, 0, 0, 1]);
  });

  test('the usual type is the most frequent one', () => {
    const logs = [1, 3, 3, 7].map((bristol) => buildPoopLog({ bristol }));

    assert.equal(getPoopStats(logs, TODAY).usualBristol, 3);
  });
});

test('a log belongs to its date in the zone where it was made', () => {
  const expectedLogs = [
    buildPoopLog({ date: '2027-01-08', time: '00:00', tz: 'Pacific/Kiritimati' }),
    buildPoopLog({ date: '2027-01-08', time: '23:59', tz: 'Pacific/Pago_Pago' }),
  ];
  const logs = [buildPoopLog({ date: '2027-01-07', time: '23:59' }), ...expectedLogs];

  assert.deepEqual(
    listPoopLogsInRange(logs, { startDate: '2027-01-08', endDate: '2027-01-09' }),
    expectedLogs,
  );
});

describe('planPoopLogSave', () => {
  function saveLog(fields, storedLog) {
    const values = { bristol: 3, note: '', ...fields };
    return planPoopLogSave({ values, storedLog, timeZone: 'America/New_York' }, buildPlanContext())[0].record;
  }

  test('reads the time of a new log in the device zone', () => {
    assert.equal(saveLog({ date: TODAY, time: '07:40' }).at, '2027-01-08T12:40:00.000Z');
  });

  test('reads an edited time in the zone of the stored log', () => {
    const storedLog = buildPoopLog({ tz: 'Europe/London' });

    assert.equal(saveLog({ date: TODAY, time: '08:00' }, storedLog).at, '2027-01-08T08:00:00.000Z');
  });

  test('keeps the second instant of a repeated hour when the time is unchanged', () => {
    const storedLog = buildPoopLog({ at: '2027-11-07T06:30:00.000Z' });

    assert.equal(saveLog({ date: '2027-11-07', time: '01:30' }, storedLog).at, storedLog.at);
  });
});
