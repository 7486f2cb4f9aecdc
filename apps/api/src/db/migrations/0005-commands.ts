export const commandsMigration = `
  CREATE TABLE commands (
    id uuid PRIMARY KEY,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    -- The dog's collar at creation. No other collar receives or acknowledges the command.
    collar_id uuid NOT NULL,
    -- No foreign key: the dog's command history outlives the sender's account.
    sender_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('recall', 'stay', 'tone', 'vibrate', 'static')),
    intensity integer CHECK (intensity BETWEEN 1 AND 10),
    status text NOT NULL CHECK (status IN ('queued', 'delivered', 'executed', 'failed')),
    failure_reason text,
    is_timed_out boolean NOT NULL,
    revision integer NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    acknowledged_at timestamptz,
    timeout_at timestamptz,
    CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
    CHECK ((status IN ('queued', 'delivered')) = (timeout_at IS NOT NULL))
  );
  CREATE INDEX ON commands (dog_id, created_at);
  CREATE INDEX ON commands (timeout_at) WHERE timeout_at IS NOT NULL;
  CREATE INDEX ON commands (collar_id) WHERE status = 'queued';
`;
