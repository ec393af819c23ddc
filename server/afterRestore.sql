-- Run this on a restored database before any server instance connects to it.
BEGIN;

-- Every device must sign in again, which resets its cursor and uploads all its records.
DELETE FROM sessions;

-- The backup can hold shares that were revoked after it was taken.
UPDATE shares SET status = 'revoked', responded_at = now(), invite_code = NULL
WHERE status IN ('pending', 'accepted');
DELETE FROM messages;

COMMIT;
