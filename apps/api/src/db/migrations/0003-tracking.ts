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

  CREATE TABLE fixes (
    -- No foreign key: a cascade through millions of fixes would exceed the statement timeout. The
    -- writer has locked the dog_states row, whose deletion starts a purge.
    dog_id uuid NOT NULL,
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

  -- Deleted dogs that still have fixes.
  CREATE TABLE fix_purges (dog_id uuid PRIMARY KEY);

  -- Deletes one batch of fixes, and keeps the dog in fix_purges while any remain.
  CREATE FUNCTION purge_fixes(deleted_dog_id uuid) RETURNS void LANGUAGE plpgsql AS $$
  DECLARE
    next_ts timestamptz := (
      SELECT ts FROM fixes WHERE dog_id = deleted_dog_id ORDER BY ts OFFSET 1000 LIMIT 1
    );
  BEGIN
    DELETE FROM fixes WHERE dog_id = deleted_dog_id AND ts < coalesce(next_ts, 'infinity');
    IF next_ts IS NULL THEN
      DELETE FROM fix_purges WHERE dog_id = deleted_dog_id;
    ELSE
      INSERT INTO fix_purges VALUES (deleted_dog_id) ON CONFLICT DO NOTHING;
    END IF;
  END $$;

  CREATE FUNCTION start_fix_purge() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM purge_fixes(OLD.dog_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER start_fix_purge AFTER DELETE ON dog_states
    FOR EACH ROW EXECUTE FUNCTION start_fix_purge();

  -- History references dog_states, whose row the writer has locked, so the check takes no new lock.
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
