export const alertsMigration = `
  CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    kind text NOT NULL,
    ts timestamptz NOT NULL,
    payload jsonb NOT NULL
  );
`;
