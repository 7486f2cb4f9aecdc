export const trackingMigration = `
  CREATE TABLE dog_states (
    dog_id uuid PRIMARY KEY REFERENCES dogs ON DELETE CASCADE,
    household_id uuid NOT NULL,
    state json NOT NULL,
    next_deadline_at timestamptz
  );
  CREATE INDEX ON dog_states (household_id);
`;
