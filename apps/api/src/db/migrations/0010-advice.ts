export const adviceMigration = `
  ALTER TABLE dogs ADD COLUMN neutered boolean;

  CREATE TABLE ai_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders a question and its answer, which share a timestamp.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL,
    ts timestamptz NOT NULL,
    plan_kind text CHECK (plan_kind IN ('training', 'nutrition', 'condition')),
    source text CHECK (source IN ('calculated', 'languageModel'))
  );
  CREATE INDEX ON ai_messages (dog_id, sequence_number);
  CREATE INDEX ON ai_messages (user_id);

  CREATE TABLE plans (
    id uuid PRIMARY KEY,
    dog_id uuid NOT NULL REFERENCES dogs ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('training', 'nutrition', 'condition')),
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON plans (dog_id, created_at);
`;
