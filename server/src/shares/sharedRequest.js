// Resolves the parameters of a request for a shared calendar.
import { addDaysToDate, addMonthsToMonth, countDaysBetween, getMonth, getZonedDate } from '@daymoon/domain';

import { ApiError } from '../errors.js';

const MAX_RANGE_DAYS = 100;

function getDefaultDateRange(nowMs) {
  const month = getMonth(getZonedDate(nowMs, 'UTC'));
  return {
    from: `${addMonthsToMonth(month, -1)}-01`,
    to: addDaysToDate(`${addMonthsToMonth(month, 2)}-01`, -1),
  };
}

/** Returns the inclusive `{ from, to }`. With only one of them, the range has the maximum length. */
export function resolveDateRange({ from, to }, nowMs) {
  if (!from && !to) return getDefaultDateRange(nowMs);
  if (!from) return { from: addDaysToDate(to, -MAX_RANGE_DAYS), to };
  if (!to) return { from, to: addDaysToDate(from, MAX_RANGE_DAYS) };
  const dayCount = countDaysBetween(from, to);
  if (dayCount < 0 || dayCount > MAX_RANGE_DAYS) {
    throw new ApiError(
      'invalid_request',
      `to must be 0 to ${MAX_RANGE_DAYS} days after from; received ${dayCount}`,
    );
  }
  return { from, to };
}

/** Returns the share that lets `recipientId` read the calendar. The error never reveals whether it exists. */
export function selectAcceptedShare(shares, { recipientId, calendarId, ownerId }) {
  const matchingShares = shares.filter(
    (share) =>
      share.status === 'accepted' &&
      share.recipientId === recipientId &&
      share.calendarId === calendarId &&
      (!ownerId || share.ownerId === ownerId),
  );
  if (matchingShares.length === 0) throw new ApiError('not_found', 'calendarId matches no accepted share');
  if (matchingShares.length > 1) {
    throw new ApiError('owner_id_required', 'ownerId is required when several owners share this calendarId');
  }
  return matchingShares[0];
}
