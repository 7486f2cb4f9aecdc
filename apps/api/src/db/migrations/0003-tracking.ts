export const trackingMigration = `
  -- Every uplink rewrites its dog's row. Free page space and unchanged indexed columns keep those
  -- updates heap-only (HOT).
  CREATE TABLE dog_states (
    dog_id uuid PRIMARY KEY REFERENCES dogs ON DELETE CASCADE,
    household_id uuid NOT NULL,
    state json NOT NULL,
    -- A lower bound of the state's next deadline. It moves later only once it has passed.
    next_deadline_at timestamptz
  ) WITH (fillfactor = 40);
  CREATE INDEX ON dog_states (household_id);
  CREATE INDEX ON dog_states (next_deadline_at);

  -- History references dog_states, whose row the writer has locked, so the check takes no new lock.
  CREATE TABLE fixes (
    dog_id uuid NOT NULL REFERENCES dog_states ON DELETE CASCADE,
    ts timestamptz NOT NULL,
    collar_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    speed_mps double precision NOT NULL,
    -- The zone that this fix set, and the fence that it crossed, by the fences of that time.
    zone_state text,
    crossed_fence_name text,
    PRIMARY KEY (dog_id, ts)
  );

  CREATE TABLE feedback_events (
    dog_id uuid NOT NULL REFERENCES dog_states ON DELETE CASCADE,
    event_id uuid NOT NULL,
    ts timestamptz NOT NULL,
    source text NOT NULL CHECK (source IN ('fence', 'beacon')),
    kind text NOT NULL CHECK (kind IN ('tone', 'vibrate', 'static')),
    intensity smallint,
    PRIMARY KEY (dog_id, event_id)
  );
  CREATE INDEX ON feedback_events (dog_id, ts, event_id);
`;
