import { runTransaction } from '../database/pool.js';
import { ApiError } from '../errors.js';
import { saveMessages } from '../shares/messages.js';
import { claimShares, listShares } from '../shares/shareQueries.js';
import { insertUser, lockEmailAddress, lockUsers } from './users.js';

/** Creates a user and assigns the invites that were sent to the address. */
export function createAccount(pool, userFields) {
  return runTransaction(pool, async (client) => {
    await lockEmailAddress(client, userFields.email);
    const user = await insertUser(client, userFields);
    if (!user) throw new ApiError('email_taken', 'email already belongs to an account');
    const pendingShareIds = await claimShares(client, user);
    await saveMessages(client, 'share_invite', pendingShareIds);
    return user;
  });
}

/** Foreign keys cascade to the user's sessions, records, messages, and shares in both directions. */
export function deleteAccount(pool, user) {
  return runTransaction(pool, async (client) => {
    await lockEmailAddress(client, user.email);
    const shares = await listShares(client, user.id);
    const otherUserIds = shares.flatMap(({ ownerId, recipientId }) => [ownerId, recipientId]);
    await lockUsers(client, user.id, otherUserIds);
    await client.query('DELETE FROM users WHERE id = $1', [user.id]);
  });
}
