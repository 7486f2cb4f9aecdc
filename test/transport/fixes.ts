import { expect } from 'vitest';

import { getPosition } from '../support/coordinates';
import { getTimestamp } from '../support/trackedDog';

export function buildFixPayload(server) {
  const fix = { ts: getTimestamp(server), ...getPosition(50, 50), accuracyM: 5, speedMps: 0 };
  return JSON.stringify({ type: 'fix', ...fix });
}

/** Crosses the east edge of the Safe square, far enough to confirm an exit. */
export async function sendExitFixes(server, { sendFix }) {
  for (const [index, eastM] of [90, 90, 90, 115, 120, 125, 130].entries()) {
    await sendFix(getPosition(eastM, 50), { ts: getTimestamp(server, index * 2) });
  }
}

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
