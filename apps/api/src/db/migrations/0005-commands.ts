export const commandsMigration = `
  CREATE TABLE commands (
    id uuid PRIMARY KEY,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    kind text NOT NULL,
    created_at timestamptz NOT NULL
  );
`;
