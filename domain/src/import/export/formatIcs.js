import ICAL from 'ical.js';

import { addDaysToDate } from '../../time/dates.js';
import { getLastDate, getStartDate } from '../eventDates.js';
import { groupBy } from '../../collections.js';
import { buildSeriesComponents, buildSingleComponent } from './icsEvents.js';
import { buildTimeZoneComponent, listTransitions } from './icsTimeZones.js';

const HORIZON_DAYS = 20 * 365;
const MARGIN_DAYS = 3;

/** Returns a Map of the transitions that the timed series of each zone need. */
function getTransitionsByZone(events, horizonDate) {
  const timedSeries = events.filter(({ recurrence, allDay }) => recurrence && !allDay);
  return new Map(
    [...groupBy(timedSeries, ({ tz }) => tz)].map(([timeZone, zoneEvents]) => {
      const firstDate = zoneEvents.map(getStartDate).sort()[0];
      const lastDate = zoneEvents.map(getLastDate).sort().at(-1);
      const startMs = Date.parse(addDaysToDate(firstDate, -MARGIN_DAYS));
      const endMs = Date.parse(addDaysToDate(lastDate < horizonDate ? lastDate : horizonDate, MARGIN_DAYS));
      return [timeZone, listTransitions({ startMs, endMs }, timeZone)];
    }),
  );
}

/** Returns `events` as iCalendar text. Clock changes are listed for 20 years after `today`. */
export function formatIcs(events, { calendarName, today }) {
  const horizonDate = addDaysToDate(today, HORIZON_DAYS);
  const transitionsByZone = getTransitionsByZone(events, horizonDate);
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Daymoon//Daymoon//EN'],
    ['x-wr-calname', {}, 'text', calendarName.replace(/\s+/g, ' ')],
  ];
  const components = [
    ...[...transitionsByZone].map(([timeZone, transitions]) => buildTimeZoneComponent(timeZone, transitions)),
    ...events.flatMap((event) =>
      event.recurrence
        ? buildSeriesComponents(event, { transitions: transitionsByZone.get(event.tz), horizonDate })
        : [buildSingleComponent(event)],
    ),
  ];
  return ICAL.stringify(['vcalendar', properties, components]);
}
