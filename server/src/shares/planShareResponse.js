import { ApiError } from '../errors.js';
import { hashCode } from '../secrets.js';
import { changeShareStatus, isActiveShare } from './shareStatus.js';

const MAX_FAILED_CODE_COUNT = 5;
const STATUS_BY_ACTION = { accept: 'accepted', decline: 'declined', revoke: 'revoked' };

/** The failure counts for every share with this code, so more calendars do not allow more attempts. */
function planCodeFailure(share, shares, nowMs) {
  const failedCodeCount = share.failedCodeCount + 1;
  const changedShares = shares
    .filter(({ ownerId, inviteCode }) => ownerId === share.ownerId && inviteCode === share.inviteCode)
    .map((invitedShare) => ({ ...invitedShare, failedCodeCount }));
  if (failedCodeCount < MAX_FAILED_CODE_COUNT) {
    return { changedShares, error: new ApiError('invalid_invite_code', 'inviteCode is incorrect') };
  }
  return {
    changedShares: changedShares.map((invitedShare) => changeShareStatus(invitedShare, 'revoked', nowMs)),
    error: new ApiError(
      'invite_code_attempts_exceeded',
      `inviteCode was incorrect ${MAX_FAILED_CODE_COUNT} times; the invite is revoked`,
    ),
  };
}

/**
 * Applies `action` to one of the user's `shares`. Returns the `changedShares` to store. For an
 * incorrect invite code it also returns an `error`, to be thrown after they are committed.
 */
export function planShareResponse({ shareId, userId, action, inviteCode }, shares, nowMs) {
  const share = shares.find(({ id }) => id === shareId);
  if (!share) throw new ApiError('not_found', 'id matches no share of this account');

  const isOwner = share.ownerId === userId;
  if (isOwner !== (action === 'revoke')) {
    const role = isOwner ? 'owner' : 'recipient';
    throw new ApiError('action_not_allowed', `action "${action}" is not allowed for the ${role}`);
  }
  if (!isOwner && !isActiveShare(share)) {
    throw new ApiError('share_ended', `action "${action}" is not allowed on a ${share.status} share`);
  }
  if (action === 'accept' && share.inviteCode) {
    if (!inviteCode) throw new ApiError('invite_code_required', 'inviteCode is required for this share');
    if (hashCode(inviteCode) !== hashCode(share.inviteCode)) return planCodeFailure(share, shares, nowMs);
  }
  return { changedShares: [changeShareStatus(share, STATUS_BY_ACTION[action], nowMs)] };
}
