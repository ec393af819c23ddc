import { readSnapshot } from '../database/pool.js';
import { readSharedCalendar } from './sharedEventQueries.js';
import { resolveDateRange, selectAcceptedShare } from './sharedRequest.js';
import { listShares } from './shareQueries.js';
import { inviteSchema, respondSchema, sharedEventsSchema } from './shareSchemas.js';
import { createShares, respondToShare } from './shareTransactions.js';
import { getShareView } from './shareViews.js';

export async function registerShareRoutes(server, { pool, rateLimiters }) {
  server.post('/shares', { schema: inviteSchema }, async ({ user, body }, reply) => {
    await rateLimiters.invites.consumePoint(user.id);
    try {
      const shares = await createShares(pool, user.id, body);
      return reply.code(201).send({ shares: shares.map((share) => getShareView(share, user.id)) });
    } catch (error) {
      await rateLimiters.invites.refundPoint(user.id);
      throw error;
    }
  });

  server.post('/shares/:id/respond', { schema: respondSchema }, async ({ user, params, body }) => {
    const share = await respondToShare(pool, { ...body, shareId: params.id, userId: user.id });
    return { share: getShareView(share, user.id) };
  });

  server.get(
    '/shared/:calendarId/events',
    { schema: sharedEventsSchema },
    async ({ user, params, query }) => {
      const dateRange = resolveDateRange(query, Date.now());
      // One snapshot, so that an event written after a revocation is never read under the old share.
      return readSnapshot(pool, async (client) => {
        const share = selectAcceptedShare(await listShares(client, user.id), {
          recipientId: user.id,
          calendarId: params.calendarId,
          ownerId: query.ownerId,
        });
        return readSharedCalendar(client, share, dateRange);
      });
    },
  );
}
