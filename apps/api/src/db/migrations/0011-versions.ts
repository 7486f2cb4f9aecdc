/**
 * A restore rewinds the sequence but not the clock, so no version that a collar holds is issued
 * again. The unit is microseconds, so that the clock outruns the sequence and a `setval` that loses
 * a race has no effect. The sequence keeps versions rising when the clock is set back.
 */
export const versionsMigration = `
  CREATE FUNCTION allocate_config_version() RETURNS bigint LANGUAGE plpgsql AS $$
  DECLARE
    next_version bigint := nextval('config_versions');
    now_us bigint := extract(epoch FROM clock_timestamp()) * 1000000;
  BEGIN
    IF next_version >= now_us THEN RETURN next_version; END IF;
    RETURN setval('config_versions', now_us);
  END $$;
  ALTER TABLE households ALTER COLUMN config_version SET DEFAULT allocate_config_version();
`;
