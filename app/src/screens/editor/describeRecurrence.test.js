import { buildSpan } from '../../../../test/support/drafts.js';
import { describeRecurrence } from './describeRecurrence.js';

const MONDAY = 1;

test.each([
  ['FREQ=DAILY;COUNT=10', 'Every day, 10 times'],
  ['FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks on Friday'],
  ['FREQ=WEEKLY;BYDAY=SU,MO,FR;UNTIL=20270301', 'Every week on Mon, Fri and Sun, until 1 Mar 2027'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every week on weekdays'],
  ['FREQ=WEEKLY;BYDAY=MO', 'Every week on Monday, starting 11 Jan'],
  ['FREQ=MONTHLY;BYMONTHDAY=8,-1', 'Every month on the 8th and last day'],
  ['FREQ=MONTHLY;BYDAY=2FR', 'Every month on the 2nd Friday'],
  [
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'Every month on the 30th, or the last day of a shorter month, starting 30 Jan',
  ],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=8', 'Every month on Friday falling on the 8th'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=6', 'Every month on weekdays, only the 6th of those days'],
  ['FREQ=YEARLY', 'Every year on 8 January'],
  ['FREQ=YEARLY;BYMONTH=1,7;BYDAY=2FR', 'Every year on the 2nd Friday in January and July'],
])('describes %s from Friday 8 January', (recurrence, expectedText) => {
  expect(describeRecurrence(recurrence, buildSpan({ startDate: '2027-01-08' }), MONDAY)).toBe(expectedText);
});
