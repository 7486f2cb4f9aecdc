export const dogsMigration = `
  CREATE TABLE dogs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name text NOT NULL,
    breed text NOT NULL,
    birth_date date NOT NULL,
    sex text NOT NULL CHECK (sex IN ('male', 'female')),
    weight_kg double precision NOT NULL,
    fence_feedback jsonb NOT NULL,
    danger_mode_enabled boolean NOT NULL DEFAULT true,
    vet_phone text,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON dogs (household_id);

  CREATE TABLE dog_photos (
    dog_id uuid PRIMARY KEY REFERENCES dogs ON DELETE CASCADE,
    content_hash text NOT NULL,
    content bytea NOT NULL
  );

  CREATE TABLE collars (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    serial text NOT NULL UNIQUE,
    secret_hash bytea NOT NULL,
    dog_id uuid UNIQUE REFERENCES dogs ON DELETE SET NULL,
    firmware text,
    -- Set for a previously owned collar: data older than this belongs to the earlier owner.
    data_valid_from timestamptz,
    config_state jsonb NOT NULL,
    -- config_state.sendAtMs, as a column that the sweep can search.
    config_due_at timestamptz
  );
  CREATE INDEX ON collars (config_due_at) WHERE config_due_at IS NOT NULL;

  CREATE TABLE fences (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('safe', 'restricted')),
    parent_id uuid REFERENCES fences ON DELETE CASCADE,
    polygon json NOT NULL,
    area_acres double precision NOT NULL,
    enabled boolean NOT NULL,
    version integer NOT NULL,
    -- The config version that introduced this fence version. Unlike version, it never repeats.
    config_version bigint NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK ((type = 'restricted') = (parent_id IS NOT NULL))
  );
  CREATE UNIQUE INDEX ON fences (household_id, config_version);
  CREATE INDEX ON fences (parent_id);

  -- Tombstones: they name unacknowledged deletions and refuse a replayed create.
  CREATE TABLE deleted_fences (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name text NOT NULL,
    config_version bigint NOT NULL
  );
  CREATE INDEX ON deleted_fences (household_id, config_version);
`;
