import { expect } from 'vitest';

import { getPosition } from '../support/coordinates';

/** Publishes without waiting for each PUBACK, so that a collar has many messages in flight. */
export function sendFixes(trackedDogs, fixCount, overrides = {}) {
  return Promise.all(
    trackedDogs.flatMap(({ collar }) =>
      Array.from({ length: fixCount }, () => collar.sendFix(getPosition(50, 50), overrides)),
    ),
  );
}

/** A fix that commits after a newer one sets no zone. */
export async function countLateFixes({ context: { db } }, { dog }) {
  const fixes = await db.selectFrom('fixes').selectAll().where('dogId', '=', dog.id).execute();
  return fixes.filter(({ zoneState }) => !zoneState).length;
}

export async function expectOrderedFixes(server, trackedDogs, expectedFixCount) {
  for (const trackedDog of trackedDogs) {
    await expect.poll(trackedDog.listFixes).toHaveLength(expectedFixCount);
    expect(await countLateFixes(server, trackedDog)).toBe(0);
  }
}
