// Acts as another user's device. An account is the result of `registerAccount`.
import { BUILT_IN_RECORDS } from '@daymoon/domain';

/** Uploads `records`, by collection, with the built-in calendars and types. */
export async function uploadRecords(account, { calendars = [], eventTypes = [], events = [] } = {}) {
  const { rejectedRecords } = await account.api.request('PUT', '/events/batch', {
    calendars: [...BUILT_IN_RECORDS.calendars, ...calendars],
    eventTypes: [...BUILT_IN_RECORDS.eventTypes, ...eventTypes],
    events,
  });
  if (rejectedRecords.length > 0) throw new Error(`Rejected records: ${JSON.stringify(rejectedRecords)}`);
}

/** Uploads `records` and invites `recipientEmail`. Resolves to the pending shares. */
export async function createInvite(owner, recipientEmail, options = {}) {
  const { calendarIds = ['work'], detailLevel, ...records } = options;
  await uploadRecords(owner, records);
  const { shares } = await owner.api.request('POST', '/shares', { recipientEmail, calendarIds, detailLevel });
  return shares;
}

export function respondToShare(account, share, action) {
  return account.api.request('POST', `/shares/${share.id}/respond`, { action });
}

/** Takes the options of `createInvite`, and accepts the invite. */
export async function createAcceptedShares(owner, recipient, options) {
  const shares = await createInvite(owner, recipient.user.email, options);
  for (const share of shares) await respondToShare(recipient, share, 'accept');
  return shares;
}
