-- Up Migration

-- The version of every row that a sync cursor pages through.
CREATE VIEW sync_versions (user_id, version) AS
  SELECT owner_id, version FROM calendars
  UNION ALL SELECT owner_id, version FROM event_types
  UNION ALL SELECT owner_id, version FROM shift_templates
  UNION ALL SELECT owner_id, version FROM rotations
  UNION ALL SELECT owner_id, version FROM events
  UNION ALL SELECT owner_id, version FROM settings
  UNION ALL SELECT recipient_id, version FROM messages;

-- Down Migration

DROP VIEW sync_versions;
