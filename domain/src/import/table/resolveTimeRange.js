import { minutesInDay } from 'date-fns/constants';

import { fromMinuteOfDay, getModulus } from '../../time/dates.js';

const HALF_DAY_MINUTES = minutesInDay / 2;
const EARLIEST_USUAL_START_MINUTE = 6 * 60;

/** True for a time that only the 24-hour clock has. */
export function is24HourTime({ minuteOfDay, hasMeridiem }) {
  return !hasMeridiem && (minuteOfDay < 60 || minuteOfDay >= 13 * 60);
}

function mayLackMeridiem(time) {
  return !time.hasMeridiem && !is24HourTime(time);
}

/** True if a range such as "9-5" or "7-11" may be on the 12-hour clock. */
function isAmbiguousRange({ start, end }, uses24HourClock) {
  if (!mayLackMeridiem(start) || !mayLackMeridiem(end)) return false;
  const isPadded = start.isPadded || end.isPadded;
  if (end.minuteOfDay < start.minuteOfDay) return !(uses24HourClock && isPadded);
  return !uses24HourClock && !isPadded;
}

function createOption(startMinute, endMinute) {
  const [startTime, endTime] = [startMinute, endMinute].map(fromMinuteOfDay);
  return { value: `${startTime}-${endTime}`, startTime, endTime };
}

/** Asks about midnight to midnight, which is a 24-hour shift or how a roster system writes a day off. */
export function isDayOffRange({ start, end }, { questionnaire }) {
  if (start.minuteOfDay !== 0 || end.minuteOfDay !== 0) return false;
  const answer = questionnaire.askQuestion({
    id: 'midnightRange',
    kind: 'midnightRange',
    options: [{ value: 'off' }, { value: 'fullDay' }],
  });
  return answer === 'off';
}

/**
 * Returns `{ startTime, endTime }` for two clock times. It completes a missing "am" or "pm" from the
 * other time, and asks if both lack one. `uses24HourClock` is true if any time in the file proves it.
 */
export function resolveTimeRange(range, { uses24HourClock, questionnaire }) {
  const { start, end } = range;
  const shortestMinutes =
    getModulus(end.minuteOfDay - start.minuteOfDay, HALF_DAY_MINUTES) || HALF_DAY_MINUTES;
  const createShortestOption = (startMinute) => createOption(startMinute, startMinute + shortestMinutes);
  if (start.hasMeridiem && mayLackMeridiem(end) && !end.isPadded)
    return createShortestOption(start.minuteOfDay);
  if (end.hasMeridiem && mayLackMeridiem(start) && !start.isPadded) {
    return createShortestOption(end.minuteOfDay - shortestMinutes);
  }

  const literalOption = createOption(start.minuteOfDay, end.minuteOfDay);
  if (!isAmbiguousRange(range, uses24HourClock)) return literalOption;

  const morningMinute = start.minuteOfDay % HALF_DAY_MINUTES;
  const options = [morningMinute, morningMinute + HALF_DAY_MINUTES].map(createShortestOption);
  const suggestedOption = options[morningMinute < EARLIEST_USUAL_START_MINUTE ? 1 : 0];
  if (options.every(({ value }) => value !== literalOption.value)) options.push(literalOption);
  const answer = questionnaire.askQuestion({
    id: `timeRange:${literalOption.value}`,
    kind: 'timeRange',
    text: literalOption.value.replace(/\b0(?=\d:)|:00/g, ''),
    options,
    suggestedValue: suggestedOption.value,
  });
  return options.find(({ value }) => value === answer) ?? suggestedOption;
}
