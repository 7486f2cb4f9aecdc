export const alertsMigration = `
  CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    -- Orders alerts with equal ts.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    household_id uuid NOT NULL,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    kind text NOT NULL,
    ts timestamptz NOT NULL,
    title text NOT NULL,
    message text NOT NULL,
    payload jsonb NOT NULL
  );
  CREATE INDEX ON alerts (household_id, ts, sequence_number);
  CREATE INDEX ON alerts (dog_id);
  CREATE INDEX ON alerts (dog_id) WHERE payload -> 'returnedAt' = 'null';

  CREATE TABLE alert_reads (
    alert_id uuid REFERENCES alerts ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (alert_id, user_id)
  );
  CREATE INDEX ON alert_reads (user_id);

  -- The outbox. A row is one pending delivery, deleted once it is sent or no longer needed.
  CREATE TABLE notifications (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    user_id uuid NOT NULL,
    household_id uuid NOT NULL,
    channel text NOT NULL CHECK (channel IN ('push', 'email')),
    -- Also holds the end of a lease, and the time of a retry.
    due_at timestamptz NOT NULL,
    -- Replaces due_at when a device confirms the push. NULL means that a confirmation cancels the row.
    confirmed_due_at timestamptz,
    -- A repeat is sent only if nobody in the household has opened the alert.
    is_repeat boolean NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    FOREIGN KEY (user_id, household_id) REFERENCES memberships (user_id, household_id) ON DELETE CASCADE
  );
  CREATE INDEX ON notifications (channel, due_at);
  CREATE INDEX ON notifications (alert_id);
  CREATE INDEX ON notifications (user_id);
`;
