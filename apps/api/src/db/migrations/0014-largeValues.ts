export const largeValuesMigration = `
  -- Derived from the incident's fixes and events. A change of the summary's rules must clear it.
  ALTER TABLE incidents ADD summary_cache jsonb;

  -- Compression of a large polygon is slow, and runs while the household's dogs are locked.
  ALTER TABLE fences ALTER polygon SET STORAGE EXTERNAL;
`;
