export const healthMigration = `
  -- One row holds a UTC day of samples. Nothing stored depends on the time zone, and a month is
  -- about 30 rows however long the history is.
  CREATE TABLE activity_blocks (
    dog_id uuid NOT NULL REFERENCES dog_states ON DELETE CASCADE,
    -- Days since 1970-01-01.
    epoch_day integer NOT NULL,
    -- One byte a minute: 0 no sample, 1 rest, 2 walk, 3 run, 4 jump.
    states bytea NOT NULL CHECK (length(states) = 1440),
    -- One little-endian uint16 a minute.
    steps bytea NOT NULL CHECK (length(steps) = 2880),
    PRIMARY KEY (dog_id, epoch_day)
  ) WITH (fillfactor = 80);

  CREATE TABLE health_states (
    dog_id uuid PRIMARY KEY REFERENCES dogs ON DELETE CASCADE,
    goal_minutes integer NOT NULL,
    -- The job's next run starts at the local day that contains this time.
    evaluated_until timestamptz NOT NULL,
    -- Also holds the end of a lease.
    due_at timestamptz NOT NULL,
    -- Rises with every change to the job's input or result. The job commits by compare-and-set.
    revision bigint NOT NULL DEFAULT 0
  );
  CREATE INDEX ON health_states (due_at);

  CREATE TABLE health_reminders (
    id uuid PRIMARY KEY,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    metric text NOT NULL,
    date date NOT NULL,
    ts timestamptz NOT NULL,
    evidence jsonb NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'recovered', 'newNormal', 'corrected')),
    closed_date date CHECK ((closed_date IS NULL) = (status = 'open')),
    recovery_day_count integer NOT NULL
  );
  CREATE INDEX ON health_reminders (dog_id, date);
  CREATE UNIQUE INDEX ON health_reminders (dog_id, metric) WHERE status = 'open';

  CREATE TABLE health_notes (
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    id uuid NOT NULL,
    date date NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (dog_id, id)
  );
  CREATE INDEX ON health_notes (dog_id, date);

  -- A dog's newest entry equals dogs.weight_kg.
  CREATE TABLE weight_entries (
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    date date NOT NULL,
    weight_kg double precision NOT NULL,
    PRIMARY KEY (dog_id, date)
  );

  INSERT INTO health_states SELECT id, 120, created_at, created_at FROM dogs;
  INSERT INTO weight_entries SELECT id, created_at::date, weight_kg FROM dogs;
`;
