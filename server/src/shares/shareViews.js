import { isActiveShare } from './shareStatus.js';

/** Returns `share` as its owner or its recipient may see it. */
export function getShareView(share, userId) {
  const { inviteCode, ...fields } = share;
  return {
    ...fields,
    recipientName: share.status === 'accepted' ? share.recipientName : null,
    requiresInviteCode: inviteCode !== null,
    ...(share.ownerId === userId && { inviteCode }),
  };
}

/** Lists all outgoing and the active incoming ones of the user's `shares`. */
export function listShareViews(shares, userId) {
  return shares
    .filter((share) => share.ownerId === userId || isActiveShare(share))
    .map((share) => getShareView(share, userId));
}
