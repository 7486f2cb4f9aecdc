export const accessMigration = `
  ALTER TABLE users
    ALTER password_hash DROP NOT NULL,
    ADD is_email_verified boolean NOT NULL DEFAULT false,
    ADD muted_alert_kinds text[] NOT NULL DEFAULT '{}';

  ALTER TABLE sessions ADD is_from_magic_link boolean NOT NULL DEFAULT false;

  -- Also the outbox of these e-mails. The address may have no account.
  CREATE TABLE magic_links (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    -- Each send attempt generates the token, so that it is never stored.
    token_hash bytea UNIQUE,
    -- The time of the next send attempt, or the end of a lease. NULL once sent.
    send_at timestamptz,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON magic_links (email);
  CREATE INDEX ON magic_links (send_at) WHERE send_at IS NOT NULL;
  CREATE INDEX ON magic_links (expires_at);

  CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    email text NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    UNIQUE (household_id, email)
  );
  CREATE INDEX ON invites (email);
  CREATE INDEX ON invites (expires_at);

  -- A test alert belongs to one user instead of a dog.
  ALTER TABLE alerts
    ALTER dog_id DROP NOT NULL,
    ADD recipient_id uuid,
    ADD CHECK ((dog_id IS NULL) <> (recipient_id IS NULL)),
    ADD FOREIGN KEY (recipient_id, household_id)
      REFERENCES memberships (user_id, household_id) ON DELETE CASCADE;
  CREATE INDEX ON alerts (recipient_id) WHERE recipient_id IS NOT NULL;

  -- Deleting an account anonymizes these rows.
  CREATE INDEX ON commands (sender_id);
  CREATE INDEX ON incident_actions (user_id);
`;
