import { findUserByEmail, lockEmailAddress, lockUsers } from '../account/users.js';
import { runTransaction } from '../database/pool.js';
import { findRecordsById } from '../sync/recordQueries.js';
import { saveMessages } from './messages.js';
import { planInvite } from './planInvite.js';
import { planShareResponse } from './planShareResponse.js';
import { deleteShares, insertShares, listShares, updateShares } from './shareQueries.js';

/** Returns the new shares, in the order of `invite.calendarIds`. */
export function createShares(pool, ownerId, invite) {
  return runTransaction(pool, async (client) => {
    await lockEmailAddress(client, invite.recipientEmail);
    const recipient = await findUserByEmail(client, invite.recipientEmail);
    const owner = await lockUsers(client, ownerId, recipient ? [recipient.id] : []);
    const { calendarIds, inviteCode, obsoleteShareIds } = planInvite(invite, {
      owner,
      recipient,
      shares: await listShares(client, ownerId),
      calendarsById: await findRecordsById(client, ownerId, 'calendars', invite.calendarIds),
    });

    await deleteShares(client, obsoleteShareIds);
    const fields = { ...invite, ownerId, recipientId: recipient?.id, calendarIds, inviteCode };
    const shareIds = await insertShares(client, fields);
    if (recipient) await saveMessages(client, 'share_invite', shareIds);
    const shares = await listShares(client, ownerId);
    return shareIds.map((shareId) => shares.find(({ id }) => id === shareId));
  });
}

/** Applies `{ shareId, userId, action, inviteCode }` and returns the share. */
export async function respondToShare(pool, response) {
  const { shareId, userId } = response;
  const { changedShares, error } = await runTransaction(pool, async (client) => {
    const share = (await listShares(client, userId)).find(({ id }) => id === shareId);
    // The owner's lock serializes all changes to a share, so the shares are read again under it.
    await lockUsers(client, userId, share ? [share.ownerId] : []);
    const plan = planShareResponse(response, await listShares(client, userId), Date.now());
    await updateShares(client, plan.changedShares);
    return plan;
  });
  if (error) throw error;
  return changedShares[0];
}
