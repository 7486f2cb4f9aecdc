export const dangerSpeedMigration = `
  -- NULL when the collar detected the sprint with no GPS position.
  ALTER TABLE danger_events ALTER speed_mps DROP NOT NULL;
`;
