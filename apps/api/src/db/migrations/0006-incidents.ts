export const incidentsMigration = `
  CREATE TABLE incidents (
    id uuid PRIMARY KEY,
    dog_id uuid NOT NULL REFERENCES dog_states ON DELETE CASCADE,
    started_at timestamptz NOT NULL,
    reported_at timestamptz NOT NULL,
    -- The latest event, and the end of its timer.
    event_id uuid NOT NULL,
    ends_at timestamptz NOT NULL,
    ended_at timestamptz,
    end_reason text CHECK (end_reason IN ('timer', 'resume', 'collarRemoved')),
    cause text,
    note text NOT NULL DEFAULT '',
    -- NULL until the dog has been checked.
    injury_signs text[],
    CHECK ((ended_at IS NULL) = (end_reason IS NULL))
  );
  CREATE INDEX ON incidents (dog_id, started_at, id);

  CREATE TABLE danger_events (
    dog_id uuid NOT NULL REFERENCES dog_states ON DELETE CASCADE,
    event_id uuid NOT NULL,
    -- NULL when the collar did not lower its feedback.
    incident_id uuid REFERENCES incidents ON DELETE CASCADE,
    ts timestamptz NOT NULL,
    speed_mps double precision NOT NULL,
    heart_rate_bpm double precision,
    motion_stress boolean NOT NULL,
    position jsonb,
    PRIMARY KEY (dog_id, event_id)
  );
  CREATE INDEX ON danger_events (incident_id, ts);

  -- Append-only: a user is responding when their last responded or withdrew row is responded.
  CREATE TABLE incident_actions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
    -- No foreign key: the timeline outlives the user's account.
    user_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('responded', 'withdrew', 'resumed')),
    ts timestamptz NOT NULL
  );
  CREATE INDEX ON incident_actions (incident_id);
`;
