import { deleteMessages } from './messages.js';
import { isActiveShare } from './shareStatus.js';

/** Lists every share that the user owns or receives, oldest first. Clients get them through `shareViews`. */
export async function listShares(database, userId) {
  const { rows } = await database.query({
    name: 'list-shares',
    text: `SELECT shares.id, status, detail_level AS "detailLevel",
             shares.created_at AS "createdAt", responded_at AS "respondedAt",
             invite_code AS "inviteCode", failed_code_count AS "failedCodeCount",
             calendar_id AS "calendarId", calendars.name AS "calendarName", calendars.color AS "calendarColor",
             owners.id AS "ownerId", owners.display_name AS "ownerName", owners.email AS "ownerEmail",
             recipient_id AS "recipientId", recipients.display_name AS "recipientName",
             recipient_email AS "recipientEmail"
           FROM shares
           JOIN calendars ON (calendars.owner_id, calendars.id) = (shares.owner_id, calendar_id)
           JOIN users AS owners ON owners.id = shares.owner_id
           LEFT JOIN users AS recipients ON recipients.id = recipient_id
           WHERE shares.owner_id = $1 OR recipient_id = $1
           ORDER BY shares.created_at, calendar_id`,
    values: [userId],
  });
  return rows;
}

export async function listAcceptedRecipientIds(database, ownerId) {
  const { rows } = await database.query(
    "SELECT recipient_id AS id FROM shares WHERE owner_id = $1 AND status = 'accepted'",
    [ownerId],
  );
  return rows.map(({ id }) => id);
}

/** Inserts one pending share for each of `calendarIds` and returns their ids. */
export async function insertShares(client, fields) {
  const { ownerId, calendarIds, recipientEmail, recipientId, detailLevel, inviteCode } = fields;
  const { rows } = await client.query(
    `INSERT INTO shares (owner_id, calendar_id, recipient_email, recipient_id, detail_level, invite_code)
     VALUES ($1, unnest($2::text[]), $3, $4, $5, $6) RETURNING id`,
    [ownerId, calendarIds, recipientEmail, recipientId, detailLevel, inviteCode],
  );
  return rows.map(({ id }) => id);
}

/** Stores the mutable fields of `shares`, and deletes the messages of those that have ended. */
export async function updateShares(client, shares) {
  if (shares.length === 0) return;
  await client.query(
    `UPDATE shares SET status = changes.status, responded_at = "respondedAt",
       invite_code = "inviteCode", failed_code_count = "failedCodeCount"
     FROM json_to_recordset($1) AS changes (
       id uuid, status text, "respondedAt" timestamptz, "inviteCode" text, "failedCodeCount" integer
     )
     WHERE shares.id = changes.id`,
    [JSON.stringify(shares)],
  );
  const endedShareIds = shares.filter((share) => !isActiveShare(share)).map(({ id }) => id);
  await deleteMessages(client, endedShareIds);
}

export async function deleteShares(client, shareIds) {
  await client.query('DELETE FROM shares WHERE id = ANY($1)', [shareIds]);
}

/** Makes a new user the recipient of the shares for their address. Returns the ids of the pending ones. */
export async function claimShares(client, user) {
  const { rows } = await client.query(
    `UPDATE shares SET recipient_id = $1 WHERE recipient_email = $2 AND recipient_id IS NULL
     RETURNING id, status`,
    [user.id, user.email],
  );
  return rows.filter(isActiveShare).map(({ id }) => id);
}
