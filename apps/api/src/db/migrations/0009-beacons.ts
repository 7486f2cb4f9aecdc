export const beaconsMigration = `
  -- A deleted beacon stays as a tombstone: it records which collars still have to confirm the
  -- deletion, and lets version continue when the serial is added again.
  CREATE TABLE beacons (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    serial text NOT NULL,
    name text NOT NULL,
    mode text NOT NULL CHECK (mode IN ('keepAway', 'keepClose')),
    radius_m smallint NOT NULL CHECK (radius_m BETWEEN 1 AND 30),
    battery_pct smallint,
    version integer NOT NULL,
    acknowledged_version integer NOT NULL,
    config_version bigint NOT NULL,
    is_deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (household_id, serial)
  );
`;
