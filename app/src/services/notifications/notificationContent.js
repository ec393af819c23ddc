// A notification is `{ id, kind, atMs, title, body, route: { name, params } }`. `atMs: null` means
// now, and `route` is the screen that a tap opens.
import {
  buildNotificationSchedule,
  getNotificationRange,
  getZonedDate,
  getZonedTime,
  PERIOD_TYPE_ID,
  SETTINGS_ID,
  toEpochDay,
} from '@daymoon/domain';

import { formatClockTime, formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { listOccurrences } from '../store/selectors.js';

const QUOTES = t('notifications.quotes');

const CONTENT_BUILDERS = {
  shiftReminder: ({ occurrence }, { settings, timeZone, uses24HourClock }) => {
    const formatInstant = (instantMs) => formatClockTime(getZonedTime(instantMs, timeZone), uses24HourClock);
    return {
      title: t('notifications.shiftReminder.title', {
        title: occurrence.event.title,
        duration: formatDuration(settings.shiftReminderMinutes),
      }),
      body: t('notifications.shiftReminder.body', {
        start: formatInstant(occurrence.startMs),
        end: formatInstant(occurrence.endMs),
      }),
      route: { name: 'DayDetail', params: { date: getZonedDate(occurrence.startMs, timeZone) } },
    };
  },
  // Android backs up the text of scheduled notifications, so this one contains no health data.
  cycleInsight: () => ({
    title: t('notifications.cycleInsight.title'),
    body: t('notifications.cycleInsight.body'),
    route: { name: 'Tabs', params: { screen: 'Stats', params: { focusedCard: 'period' } } },
  }),
  quote: ({ date }) => ({
    title: t('notifications.quote.title'),
    body: QUOTES[toEpochDay(date) % QUOTES.length],
    route: { name: 'DayDetail', params: { date } },
  }),
};

/** Lists the notifications that should be pending. `deviceClock` is the result of `readDeviceClock`. */
export function listScheduledNotifications(store, deviceClock) {
  const { nowMs, timeZone } = deviceClock;
  const settings = store.getRecord('settings', SETTINGS_ID);
  const schedule = buildNotificationSchedule({
    settings,
    occurrences: listOccurrences(store, getNotificationRange(nowMs, timeZone), timeZone),
    isPeriodEnabled: Boolean(store.getRecord('eventTypes', PERIOD_TYPE_ID)?.enabled),
    nowMs,
    timeZone,
  });
  return schedule.map((item) => ({
    id: item.id,
    kind: item.kind,
    atMs: item.atMs,
    ...CONTENT_BUILDERS[item.kind](item, { ...deviceClock, settings }),
  }));
}

export function buildShareNotification(message, { ownerId, ownerName, calendarName }) {
  const isInvite = message.kind === 'share_invite';
  return {
    id: `share-${message.id}`,
    kind: 'share',
    atMs: null,
    title: ownerName,
    body: t(isInvite ? 'notifications.share.invite' : 'notifications.share.update', { calendarName }),
    route: isInvite
      ? { name: 'Tabs', params: { screen: 'Sharing' } }
      : { name: 'SharedCalendar', params: { ownerId } },
  };
}
