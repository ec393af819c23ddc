import { randomUUID } from 'node:crypto';

import { ApiError } from '../../server/src/errors.js';
import { createToken } from '../../server/src/secrets.js';
import { isActiveShare } from '../../server/src/shares/shareStatus.js';
import { mapCollections } from '../../server/src/sync/collections.js';

/** The state of the fake API. A user object holds that user's records and messages. */
export function createFakeDatabase() {
  const usersById = new Map();
  const sessionsByToken = new Map();
  const sharesById = new Map();
  const versionsByRecord = new WeakMap();

  function findUser(predicate) {
    return [...usersById.values()].find(predicate);
  }

  function findUserByEmail(email) {
    return findUser((user) => user.email === email);
  }

  function assignVersion(user, record) {
    user.syncVersion += 1;
    versionsByRecord.set(record, user.syncVersion);
  }

  function saveMessage(kind, share) {
    const recipient = usersById.get(share.recipientId);
    const message = { id: randomUUID(), kind, shareId: share.id, createdAt: new Date().toISOString() };
    recipient.messagesByKey.set(`${share.id}:${kind}`, message);
    assignVersion(recipient, message);
  }

  function createUser(fields) {
    if (findUserByEmail(fields.email))
      throw new ApiError('email_taken', 'email already belongs to an account');
    const user = {
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      hasPassword: 'password' in fields,
      socialIdentity: null,
      syncVersion: 0,
      eventCount: 0,
      records: mapCollections(() => new Map()),
      messagesByKey: new Map(),
      ...fields,
    };
    usersById.set(user.id, user);
    for (const share of sharesById.values()) {
      if (share.recipientEmail !== user.email) continue;
      share.recipientId = user.id;
      saveMessage('share_invite', share);
    }
    return user;
  }

  function createSession(user) {
    const token = createToken();
    const createdAt = new Date().toISOString();
    sessionsByToken.set(token, { user, createdAt, lastUsedAt: createdAt });
    return { token, user };
  }

  function deleteSessions(user, { exceptToken } = {}) {
    for (const [token, session] of sessionsByToken) {
      if (session.user === user && token !== exceptToken) sessionsByToken.delete(token);
    }
  }

  function joinShare(share) {
    const owner = usersById.get(share.ownerId);
    const calendar = owner.records.calendars.get(share.calendarId);
    return {
      ...share,
      ownerName: owner.displayName,
      ownerEmail: owner.email,
      calendarName: calendar.name,
      calendarColor: calendar.color,
      recipientName: usersById.get(share.recipientId)?.displayName ?? null,
    };
  }

  function listShares(user) {
    return [...sharesById.values()]
      .filter(({ ownerId, recipientId }) => ownerId === user.id || recipientId === user.id)
      .map(joinShare);
  }

  function saveShares(shares) {
    for (const share of shares) sharesById.set(share.id, share);
  }

  function deleteUser(user) {
    for (const { id } of listShares(user)) sharesById.delete(id);
    deleteSessions(user);
    usersById.delete(user.id);
  }

  /** Lists `{ collection, record, version }` for the user's records and messages, by version. */
  function listVersionedEntries(user) {
    const messages = [...user.messagesByKey.values()].filter(
      ({ shareId }) => sharesById.has(shareId) && isActiveShare(sharesById.get(shareId)),
    );
    return Object.entries({ ...user.records, messages })
      .flatMap(([collection, records]) =>
        [...records.values()].map((record) => ({
          collection,
          record,
          version: versionsByRecord.get(record),
        })),
      )
      .sort((first, second) => first.version - second.version);
  }

  return {
    providers: [],
    claimsByIdToken: new Map(),
    sessionsByToken,
    sharesById,
    assignVersion,
    createSession,
    createUser,
    deleteSessions,
    deleteUser,
    findUser,
    findUserByEmail,
    joinShare,
    listShares,
    listVersionedEntries,
    saveMessage,
    saveShares,
  };
}
