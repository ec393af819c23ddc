// Changes to shares need the server and are never queued. `services` is the result of `getServices`.
import { listQueuedEntries } from '../sync/syncState.js';

const ENDED_SHARE_CODES = ['not_found', 'share_ended'];

function mergeShares(shares, changedShares) {
  return [...new Map([...shares, ...changedShares].map((share) => [share.id, share])).values()];
}

/** Takes `{ recipientEmail, calendarIds, detailLevel }` and resolves to the new shares. */
export async function sendInvite({ session, sync, sharingCache }, invite) {
  const { user, api, store } = session.getState();
  // The server can share only a calendar that has been uploaded.
  if (listQueuedEntries(store).length > 0) await sync.requestSync();

  const { shares: newShares } = await api.request('POST', '/shares', invite);
  sharingCache.updateShares(user.id, (shares) => mergeShares(shares, newShares));
  sync.requestSync();
  return newShares;
}

async function respondToShare({ user, api }, sharingCache, { shareId, ...body }) {
  try {
    const { share } = await api.request('POST', `/shares/${shareId}/respond`, body);
    sharingCache.updateShares(user.id, (shares) => mergeShares(shares, [share]));
    return true;
  } catch (error) {
    if (!ENDED_SHARE_CODES.includes(error.code)) throw error;
    sharingCache.updateShares(user.id, (shares) => shares.filter(({ id }) => id !== shareId));
    return false;
  }
}

/**
 * Sends `{ action, inviteCode? }` for each of `shares`, and resolves to the number that had not ended
 * already. The requests are sequential, so that an incorrect code counts as one attempt.
 */
export async function respondToShares({ session, sync, sharingCache }, shares, response) {
  const account = session.getState();
  let changedCount = 0;
  try {
    for (const { id } of shares) {
      const isChanged = await respondToShare(account, sharingCache, { shareId: id, ...response });
      if (isChanged) changedCount += 1;
    }
    return changedCount;
  } finally {
    // A pull that started earlier may still deliver the previous share list.
    sync.requestSync();
  }
}
