import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  convertWallInterval,
  getWindow,
  getZonedDate,
  getZonedTime,
  isValidTimeZone,
  toInstantMs,
  toIsoString,
  toWallMs,
} from './zones.js';

const NEW_YORK = 'America/New_York';
const HOUR_MS = 3_600_000;

test('a skipped wall time moves forward', () => {
  assert.equal(toIsoString(toInstantMs('2027-03-14', '02:30', NEW_YORK)), '2027-03-14T07:30:00.000Z');
});

test('a repeated wall time takes its first instant', () => {
  assert.equal(toIsoString(toInstantMs('2027-11-07', '01:30', NEW_YORK)), '2027-11-07T05:30:00.000Z');
});

test('a wall time just after a repeated hour takes the new offset', () => {
  assert.equal(toIsoString(toInstantMs('2027-11-07', '02:00', NEW_YORK)), '2027-11-07T07:00:00.000Z');
});

test('a 30-minute clock change moves a skipped time by 30 minutes', () => {
  const instantMs = toInstantMs('2027-10-03', '02:15', 'Australia/Lord_Howe');

  assert.equal(getZonedTime(instantMs, 'Australia/Lord_Howe'), '02:45');
});

test('an interval that a skipped hour would invert keeps its wall length', () => {
  const { startMs, endMs } = convertWallInterval(
    toWallMs('2027-03-14', '02:30'),
    toWallMs('2027-03-14', '03:00'),
    NEW_YORK,
  );

  assert.equal(endMs - startMs, HOUR_MS / 2);
});

test('a day whose midnight is skipped lasts 23 hours', () => {
  const { startMs, endMs } = getWindow(
    { startDate: '2027-09-05', endDate: '2027-09-06' },
    'America/Santiago',
  );

  assert.equal(endMs - startMs, 23 * HOUR_MS);
});

test('an instant has the date of the given zone', () => {
  assert.equal(getZonedDate(Date.parse('2027-01-08T18:15Z'), 'Asia/Kathmandu'), '2027-01-09');
});

test('an unknown zone is read as UTC', () => {
  assert.equal(getZonedTime(Date.parse('2027-01-08T18:15Z'), 'Mars/Olympus'), '18:15');
});

test('a UTC offset is not a valid zone name', () => {
  assert.equal(isValidTimeZone('+01:00'), false);
});
