import { selectRecords } from '../sync/recordQueries.js';
import { buildSharedView, isShareableType } from './sharedView.js';

// The SQL form of the `isBusy` value that `getSharedEventView` gives a recipient.
const IS_BUSY_FOR_RECIPIENT = '(is_busy AND time_off_kind IS NULL)';

async function findLastEventDate(client, share, eventTypes) {
  const typeIds = eventTypes.filter(isShareableType).map(({ id }) => id);
  const { rows } = await client.query(
    `SELECT last_occurrence_date AS date FROM events
     WHERE owner_id = $1 AND calendar_id = $2 AND NOT deleted AND last_occurrence_date IS NOT NULL
       AND type_id = ANY($3) AND ($4 = 'full' OR ${IS_BUSY_FOR_RECIPIENT})
     ORDER BY last_occurrence_date DESC LIMIT 1`,
    [share.ownerId, share.calendarId, typeIds, share.detailLevel],
  );
  return rows[0]?.date ?? null;
}

/** Returns what the recipient of the accepted `share` sees between the inclusive dates. */
export async function readSharedCalendar(client, share, { from, to }) {
  const eventTypes = await selectRecords(client, share.ownerId, 'eventTypes');
  const events = await selectRecords(client, share.ownerId, 'events', {
    condition: 'calendar_id = $2 AND NOT deleted AND max_date >= $3 AND min_date <= $4',
    values: [share.calendarId, from, to],
  });
  const eventTypesById = new Map(eventTypes.map((eventType) => [eventType.id, eventType]));
  return {
    ...buildSharedView(share, events, eventTypesById),
    lastEventDate: await findLastEventDate(client, share, eventTypes),
  };
}

/**
 * Lists one event of `typeIds` for each combination of calendar, type and busy state. Events of one
 * combination are visible to the same recipients.
 */
export async function listSampleEvents(client, ownerId, typeIds) {
  if (typeIds.length === 0) return [];
  const condition = `id IN (
    SELECT min(id) FROM events WHERE owner_id = $1 AND NOT deleted AND type_id = ANY($2)
    GROUP BY calendar_id, type_id, ${IS_BUSY_FOR_RECIPIENT}
  )`;
  return selectRecords(client, ownerId, 'events', { condition, values: [typeIds] });
}
