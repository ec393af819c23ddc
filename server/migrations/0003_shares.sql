-- Up Migration

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  calendar_id text NOT NULL,
  recipient_email text NOT NULL,
  -- NULL until an account with recipient_email exists.
  recipient_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
  detail_level text NOT NULL CHECK (detail_level IN ('full', 'busy')),
  invite_code text,
  failed_code_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  responded_at timestamptz,
  FOREIGN KEY (owner_id, calendar_id) REFERENCES calendars ON DELETE CASCADE,
  UNIQUE (owner_id, calendar_id, recipient_email)
);
CREATE INDEX ON shares (recipient_id);
CREATE INDEX ON shares (recipient_email) WHERE recipient_id IS NULL;

-- A share keeps only its latest message of each kind, which bounds the table.
CREATE TABLE messages (
  share_id uuid REFERENCES shares ON DELETE CASCADE,
  kind text CHECK (kind IN ('share_invite', 'share_update')),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  version bigint NOT NULL,
  PRIMARY KEY (share_id, kind)
);
CREATE INDEX ON messages (recipient_id, version);

-- Down Migration

DROP TABLE messages, shares;
