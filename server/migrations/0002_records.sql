-- Up Migration

CREATE TABLE calendars (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text,
  name text NOT NULL,
  color text NOT NULL,
  is_default boolean NOT NULL,
  pay_rules jsonb,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON calendars (owner_id, version);

CREATE TABLE event_types (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text,
  kind text NOT NULL,
  name text NOT NULL,
  color text NOT NULL,
  icon text NOT NULL,
  enabled boolean NOT NULL,
  is_habit boolean NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON event_types (owner_id, version);

CREATE TABLE shift_templates (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text,
  label text NOT NULL,
  start_time text NOT NULL,
  end_time text NOT NULL,
  break_minutes integer NOT NULL,
  color text,
  calendar_id text NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON shift_templates (owner_id, version);

CREATE TABLE rotations (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text,
  name text NOT NULL,
  calendar_id text NOT NULL,
  shift_template_ids text[] NOT NULL,
  first_date date NOT NULL,
  last_date date,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON rotations (owner_id, version);

CREATE TABLE events (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text,
  calendar_id text NOT NULL,
  type_id text NOT NULL,
  title text NOT NULL,
  all_day boolean NOT NULL,
  start_at timestamptz CHECK ((start_at IS NULL) = all_day),
  end_at timestamptz CHECK ((end_at IS NULL) = all_day),
  start_date date CHECK ((start_date IS NOT NULL) = all_day),
  end_date date CHECK ((end_date IS NOT NULL) = all_day),
  tz text NOT NULL,
  recurrence text,
  recurrence_parent_id text,
  exception_dates date[] NOT NULL,
  shift_label text,
  break_minutes integer,
  shift_template_id text,
  is_busy boolean NOT NULL,
  rotation_id text,
  pay_multiplier double precision,
  time_off_kind text,
  time_off_details jsonb,
  import_key text,
  -- These three are derived by getEventDateBounds, for the queries on shared calendars.
  min_date date,
  max_date date,
  last_occurrence_date date,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON events (owner_id, version);
CREATE INDEX ON events (owner_id, calendar_id, max_date, min_date) WHERE NOT deleted;
CREATE INDEX ON events (owner_id, calendar_id, last_occurrence_date) WHERE NOT deleted;

-- Each user has one row, whose id is 'settings'.
CREATE TABLE settings (
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  id text CHECK (id = 'settings'),
  theme text NOT NULL,
  quote_enabled boolean NOT NULL,
  quote_time text NOT NULL,
  cycle_insight_enabled boolean NOT NULL,
  share_notifications boolean NOT NULL,
  free_window_start text NOT NULL,
  free_window_end text NOT NULL,
  push_token text,
  week_start integer,
  shift_reminder_minutes integer,
  sleep_after_nights_enabled boolean NOT NULL,
  time_off_allowance_days integer,
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON settings (owner_id, version);

-- Down Migration

DROP TABLE settings, events, rotations, shift_templates, event_types, calendars;
