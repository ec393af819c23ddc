import { toIsoString } from '@daymoon/domain';

export function isActiveShare({ status }) {
  return status === 'pending' || status === 'accepted';
}

/** Returns a copy of `share` with the new status. Only a pending share has an invite code. */
export function changeShareStatus(share, status, nowMs) {
  if (share.status === status) return share;
  return { ...share, status, respondedAt: toIsoString(nowMs), inviteCode: null };
}
