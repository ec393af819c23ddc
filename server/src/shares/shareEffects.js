import { getSharedEventView, pickSharedFields } from './sharedView.js';
import { changeShareStatus, isActiveShare } from './shareStatus.js';

function getCalendarView({ calendars }, share) {
  const calendar = calendars.get(share.calendarId);
  return calendar ? pickSharedFields('calendars', calendar, share) : null;
}

function hasVisibleChange(share, { storedRecords, mergedRecords, changedRecords, sampleEvents }) {
  const hasViewChanged = (getView) =>
    JSON.stringify(getView(storedRecords)) !== JSON.stringify(getView(mergedRecords));
  const getEventView = (event, { eventTypes }) =>
    event ? getSharedEventView(event, eventTypes, share) : null;

  return (
    hasViewChanged((records) => getCalendarView(records, share)) ||
    changedRecords.events.some(({ id }) =>
      hasViewChanged((records) => getEventView(records.events.get(id), records)),
    ) ||
    sampleEvents
      .filter(({ typeId }) => storedRecords.eventTypes.has(typeId))
      .some((event) => hasViewChanged((records) => getEventView(event, records)))
  );
}

/**
 * Returns the effects of an upload on the owner's `shares`: `revokedShares`, whose calendar it deleted,
 * and `updatedShares`, whose recipients now see something different.
 *
 * `changeSet` is the result of `mergeBatch` with its `storedRecords` and with `sampleEvents`: current
 * events that reveal which recipients see a changed event type.
 */
export function planShareEffects(shares, changeSet, nowMs) {
  const isCalendarDeleted = ({ calendarId }) => changeSet.mergedRecords.calendars.get(calendarId)?.deleted;
  return {
    revokedShares: shares
      .filter((share) => isActiveShare(share) && isCalendarDeleted(share))
      .map((share) => changeShareStatus(share, 'revoked', nowMs)),
    updatedShares: shares.filter(
      (share) =>
        share.status === 'accepted' && !isCalendarDeleted(share) && hasVisibleChange(share, changeSet),
    ),
  };
}
