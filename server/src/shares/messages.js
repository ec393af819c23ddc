/**
 * Gives the recipient of each share a message with a new id and their next sync version. It replaces
 * the share's previous message of that `kind`. The caller must hold the recipients' row locks.
 */
export async function saveMessages(client, kind, shareIds) {
  if (shareIds.length === 0) return;
  await client.query(
    `WITH target_shares AS (
       SELECT id, recipient_id, row_number() OVER (PARTITION BY recipient_id) AS ordinal
       FROM shares WHERE id = ANY($2)
     ), recipients AS (
       UPDATE users SET sync_version = sync_version + message_count
       FROM (SELECT recipient_id, count(*) AS message_count FROM target_shares GROUP BY recipient_id) AS counts
       WHERE users.id = recipient_id
       RETURNING recipient_id, sync_version - message_count AS previous_version
     )
     INSERT INTO messages (share_id, kind, recipient_id, version)
     SELECT id, $1, recipient_id, previous_version + ordinal
     FROM target_shares JOIN recipients USING (recipient_id)
     ON CONFLICT (share_id, kind)
     DO UPDATE SET id = excluded.id, created_at = excluded.created_at, version = excluded.version`,
    [kind, shareIds],
  );
}

export async function listMessagesInVersionRange(database, recipientId, { afterVersion, lastVersion }) {
  const { rows } = await database.query(
    `SELECT id, kind, share_id AS "shareId", created_at AS "createdAt" FROM messages
     WHERE recipient_id = $1 AND version > $2 AND version <= $3 ORDER BY version`,
    [recipientId, afterVersion, lastVersion],
  );
  return rows;
}

export async function deleteMessages(client, shareIds) {
  await client.query('DELETE FROM messages WHERE share_id = ANY($1)', [shareIds]);
}
