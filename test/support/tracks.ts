import { insertFixes } from '@roamwell/api/repositories/fixes';
import type { Dog } from '@roamwell/contracts/dogs';
import type { Position } from '@roamwell/domain/geometry';

import type { TestServer } from './testServer';

export type TrackSample = Position & { timeS: number; accuracyM?: number };

/** Writes fixes directly, since a collar may not report any from before it was claimed. */
export async function storeTrack(
  server: TestServer,
  dog: Dog,
  startTime: string,
  samples: TrackSample[],
) {
  const defaults = {
    dogId: dog.id,
    collarId: dog.collarId!,
    accuracyM: 5,
    speedMps: 1,
    isLatest: false,
  };
  const fixes = samples.map(({ timeS, ...sample }) => {
    const timeMs = Date.parse(startTime) + timeS * 1000;
    return { ...defaults, ...sample, id: timeMs, ts: new Date(timeMs).toISOString() };
  });
  await insertFixes(server.context.db, fixes);
}
