import { randomUUID } from 'node:crypto';

import { getEventDateBounds } from '../../server/src/shares/eventDateBounds.js';
import { planInvite } from '../../server/src/shares/planInvite.js';
import { planShareResponse } from '../../server/src/shares/planShareResponse.js';
import { resolveDateRange, selectAcceptedShare } from '../../server/src/shares/sharedRequest.js';
import { buildSharedView, getSharedEventView } from '../../server/src/shares/sharedView.js';
import { inviteSchema, respondSchema, sharedEventsSchema } from '../../server/src/shares/shareSchemas.js';
import { getShareView } from '../../server/src/shares/shareViews.js';

export function createShareRoutes(database) {
  function createShares({ user, body }) {
    const recipient = database.findUserByEmail(body.recipientEmail);
    const { calendarIds, inviteCode, obsoleteShareIds } = planInvite(body, {
      owner: user,
      recipient,
      shares: database.listShares(user),
      calendarsById: user.records.calendars,
    });
    const shares = calendarIds.map((calendarId) => ({
      id: randomUUID(),
      ownerId: user.id,
      calendarId,
      recipientEmail: body.recipientEmail,
      recipientId: recipient?.id ?? null,
      status: 'pending',
      detailLevel: body.detailLevel,
      inviteCode,
      failedCodeCount: 0,
      createdAt: new Date().toISOString(),
      respondedAt: null,
    }));
    for (const id of obsoleteShareIds) database.sharesById.delete(id);
    database.saveShares(shares);
    if (recipient) shares.forEach((share) => database.saveMessage('share_invite', share));
    return { shares: shares.map((share) => getShareView(database.joinShare(share), user.id)) };
  }

  function respondToShare({ user, params, body }) {
    const response = { ...body, shareId: params.id, userId: user.id };
    const { changedShares, error } = planShareResponse(response, database.listShares(user), Date.now());
    database.saveShares(changedShares);
    if (error) throw error;
    return { share: getShareView(changedShares[0], user.id) };
  }

  function readSharedCalendar({ user, params, query }) {
    const { from, to } = resolveDateRange(query, Date.now());
    const selector = { recipientId: user.id, calendarId: params.calendarId, ownerId: query.ownerId };
    const share = selectAcceptedShare(database.listShares(user), selector);
    const { events, eventTypes } = database.findUser(({ id }) => id === share.ownerId).records;
    const visibleEvents = [...events.values()]
      .filter((event) => getSharedEventView(event, eventTypes, share))
      .map((event) => ({ ...event, ...getEventDateBounds(event) }))
      .filter(({ lastOccurrenceDate }) => lastOccurrenceDate !== null);
    const eventsInRange = visibleEvents.filter(({ minDate, maxDate }) => maxDate >= from && minDate <= to);
    const lastDates = visibleEvents.map(({ lastOccurrenceDate }) => lastOccurrenceDate).sort();
    return { ...buildSharedView(share, eventsInRange, eventTypes), lastEventDate: lastDates.at(-1) ?? null };
  }

  return {
    'POST /shares': { schema: inviteSchema, status: 201, handleRequest: createShares },
    'POST /shares/:id/respond': { schema: respondSchema, handleRequest: respondToShare },
    'GET /shared/:calendarId/events': { schema: sharedEventsSchema, handleRequest: readSharedCalendar },
  };
}
