import { ApiError } from '../errors.js';
import { createInviteCode } from '../secrets.js';
import { isActiveShare } from './shareStatus.js';

export const MAX_ACTIVE_SHARES = 200;

// Every sync response lists the owner's ended shares, so only the latest ones are kept.
const MAX_ENDED_SHARES = 200;

/**
 * Validates `invite`, the body of `POST /shares`. `shares` are the owner's, in both directions and
 * oldest first. `recipient` is the user with the invited address, if one exists.
 *
 * Returns the `calendarIds` that need a new share, the `inviteCode` for all of them, and the
 * `obsoleteShareIds` to delete first.
 */
export function planInvite(invite, { owner, recipient, shares, calendarsById }) {
  if (invite.recipientEmail === owner.email) {
    throw new ApiError('self_invite', "recipientEmail must not be the owner's address");
  }
  const missingId = invite.calendarIds.find((id) => !calendarsById.has(id) || calendarsById.get(id).deleted);
  if (missingId)
    throw new ApiError('calendar_not_found', `calendarIds: no calendar has the id "${missingId}"`);

  const outgoingShares = shares.filter(({ ownerId }) => ownerId === owner.id);
  const activeShares = outgoingShares.filter(isActiveShare);
  const hasSameRecipient = ({ recipientEmail }) => recipientEmail === invite.recipientEmail;
  const existingShares = activeShares.filter(hasSameRecipient);
  const calendarIds = [...new Set(invite.calendarIds)].filter(
    (id) => !existingShares.some(({ calendarId }) => calendarId === id),
  );
  if (calendarIds.length === 0) {
    throw new ApiError('already_shared', 'recipientEmail already has an active share of all calendarIds');
  }
  if (activeShares.length + calendarIds.length > MAX_ACTIVE_SHARES) {
    throw new ApiError('share_limit_exceeded', `An account has at most ${MAX_ACTIVE_SHARES} active shares`);
  }

  const endedShares = outgoingShares.filter((share) => !isActiveShare(share));
  const replacedShares = endedShares.filter(
    (share) => hasSameRecipient(share) && calendarIds.includes(share.calendarId),
  );
  return {
    calendarIds,
    inviteCode: recipient ? null : (existingShares[0]?.inviteCode ?? createInviteCode()),
    obsoleteShareIds: [...replacedShares, ...endedShares.slice(0, -MAX_ENDED_SHARES)].map(({ id }) => id),
  };
}
