export const accountsMigration = `
  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    units text NOT NULL CHECK (units IN ('metric', 'imperial')),
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  -- One sequence for all households, so that a collar's version rises when it changes owner.
  CREATE SEQUENCE config_versions;

  CREATE TABLE households (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    time_zone text NOT NULL,
    config_version bigint NOT NULL DEFAULT nextval('config_versions')
  );

  -- The owner has a row too; the role follows from households.owner_id.
  CREATE TABLE memberships (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    UNIQUE (user_id, household_id)
  );
  CREATE INDEX ON memberships (household_id);
`;
