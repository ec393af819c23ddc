// Every query key starts with the user's id, so one account never reads another's cache.
import { addDaysToDate, getMonth, getMonthRange } from '@daymoon/domain';

// A month's query also covers each week that touches the month (6 days), a free window that starts
// on the day before that week, and a night shift that ends before that window.
const MONTH_PADDING_DAYS = 8;

export function getSharesKey(userId) {
  return [userId, 'shares'];
}

/** Returns the key prefix of the months of one share or, without `shareId`, of all shares. */
export function getSharedEventsKey(userId, shareId) {
  return shareId ? [userId, 'sharedEvents', shareId] : [userId, 'sharedEvents'];
}

/** `shareId` and `month` are `undefined` for the share list. */
export function parseQueryKey([userId, , shareId, month]) {
  return { userId, shareId, month };
}

/**
 * Returns the month whose query covers `range`, which is a day, a week or a month. A week in two
 * months takes the one nearer to `today`, because that one is more likely to be available offline.
 */
export function selectQueryMonth({ startDate, endDate }, today) {
  const lastDate = addDaysToDate(endDate, -1);
  if (lastDate < today) return getMonth(lastDate);
  return getMonth(startDate > today ? startDate : today);
}

/** Returns the query options for one `month` of an accepted incoming `share`. */
export function createSharedEventsQuery(api, share, month) {
  const { startDate, endDate } = getMonthRange(month);
  const from = addDaysToDate(startDate, -MONTH_PADDING_DAYS);
  const to = addDaysToDate(endDate, MONTH_PADDING_DAYS);
  return {
    queryKey: [...getSharedEventsKey(share.recipientId, share.id), month],
    queryFn: () =>
      api.request('GET', `/shared/${share.calendarId}/events?ownerId=${share.ownerId}&from=${from}&to=${to}`),
  };
}
