export const revocationsMigration = `
  CREATE TABLE connection_revocations (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- A user or collar id. It has no foreign key, because it must outlive a deleted account.
    username uuid NOT NULL,
    retry_at timestamptz NOT NULL
  );
  CREATE INDEX ON connection_revocations (retry_at);

  ALTER TABLE collars ADD COLUMN suspended_until timestamptz;
`;
