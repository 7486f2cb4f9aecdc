import { getLocalDate, listLocalDays } from '@roamwell/api/core/localDays';
import { insertFixes } from '@roamwell/api/repositories/fixes';
import type { ActivityState, PositionFix } from '@roamwell/contracts/tracking';
import { offsetPosition } from '@roamwell/domain/geometry';
import { addDays, getEpochMinute } from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';

import { generateDaySamples, getDogSeed } from '../activity/dailyRhythm';
import { getSeedRhythm } from '../activity/demoRhythms';
import { createRandom, type Random } from '../collar/random';
import { FARM_ORIGIN, FARM_PLACES, type FarmPoint } from '../demo-farm/layout';
import type { SeedServer } from './seedServer';

const PAST_DAY_COUNT = 3;
/** A track keeps this far from a seeded incident and from the live simulator, which have their own. */
const MARGIN_MINUTES = 20;
const MOVING_FIX_INTERVAL_S = 10;
const RESTING_FIX_INTERVAL_S = 60;
const POSITION_DEVIATION_M = 0.9;
const TARGET_DEVIATION_M = 2.5;
const SHADE: FarmPoint = [-12, -6];
/** Inside the Home fence, in order. No path between neighbors, or to the lawn, crosses the pond. */
const PATROL_ROUTE: FarmPoint[] = [
  [-22, -60],
  [-44, -42],
  [-52, -4],
  [-48, 46],
  [-24, 54],
  [10, 54],
  [46, 56],
  [58, 26],
  [52, 4],
];
/** Means over a minute, pauses included. A resting dog moves only until it reaches its bed. */
const SPEEDS_MPS: Record<ActivityState, number> = { rest: 1.2, walk: 0.5, run: 2, jump: 0.3 };

type Fix = Omit<PositionFix, 'collarId'>;
type TrackMinute = { minute: number; state: ActivityState; isNight: boolean };

/** The dog patrols while it walks, plays on the lawn, and rests in the house or in the shade. */
function generateFixes(minutes: TrackMinute[], { sampleUniform, sampleNormal }: Random): Fix[] {
  const fixes: Fix[] = [];
  let [eastM, northM] = FARM_PLACES.house;
  let target: FarmPoint | undefined;
  let patrolStepCount = 0;

  function chooseTarget({ state, isNight }: TrackMinute): FarmPoint {
    if (state === 'rest') return isNight || sampleUniform(0, 1) < 0.5 ? FARM_PLACES.house : SHADE;
    if (state !== 'walk') return [sampleUniform(-10, 12), sampleUniform(-2, 36)];
    const lastIndex = PATROL_ROUTE.length - 1;
    const [x, y] = PATROL_ROUTE[Math.abs((++patrolStepCount % (2 * lastIndex)) - lastIndex)];
    return [x + sampleNormal(TARGET_DEVIATION_M), y + sampleNormal(TARGET_DEVIATION_M)];
  }

  for (const [index, trackMinute] of minutes.entries()) {
    const { minute, state } = trackMinute;
    if (state !== minutes[index - 1]?.state) target = undefined;
    for (let offsetS = 0; offsetS < 60; offsetS += MOVING_FIX_INTERVAL_S) {
      target ??= chooseTarget(trackMinute);
      const distanceM = Math.hypot(target[0] - eastM, target[1] - northM);
      const stepM = Math.min(distanceM, SPEEDS_MPS[state] * MOVING_FIX_INTERVAL_S);
      if (stepM === distanceM) {
        [eastM, northM] = target;
        if (state !== 'rest') target = undefined;
      } else {
        eastM += ((target[0] - eastM) * stepM) / distanceM;
        northM += ((target[1] - northM) * stepM) / distanceM;
      }
      if (stepM === 0 && offsetS % RESTING_FIX_INTERVAL_S !== 0) continue;
      const timeMs = minute * MINUTE_MS + offsetS * 1000;
      fixes.push({
        ...offsetPosition(
          FARM_ORIGIN,
          eastM + sampleNormal(POSITION_DEVIATION_M),
          northM + sampleNormal(POSITION_DEVIATION_M),
        ),
        id: timeMs,
        ts: new Date(timeMs).toISOString(),
        accuracyM: Math.round(sampleUniform(3, 6)),
        speedMps: stepM / MOVING_FIX_INTERVAL_S,
      });
    }
  }
  return fixes;
}

/** Stores each dog's recent track, moving in the minutes in which its activity samples do. */
export async function seedDemoTracks({ context: { db }, clock }: SeedServer): Promise<void> {
  const dogs = await db
    .selectFrom('dogs')
    .innerJoin('households', 'households.id', 'dogs.householdId')
    .innerJoin('collars', 'collars.dogId', 'dogs.id')
    .select(['dogs.id as dogId', 'collars.id as collarId', 'dogs.name', 'timeZone'])
    .execute();
  const incidents = await db.selectFrom('incidents').select(['dogId', 'startedAt']).execute();
  const endMinute = getEpochMinute(clock.getNow().getTime()) - MARGIN_MINUTES;

  for (const { dogId, collarId, name, timeZone } of dogs) {
    const seed = getDogSeed(dogId);
    const today = getLocalDate(clock.getNow(), timeZone);
    const incidentMinutes = incidents
      .filter((incident) => incident.dogId === dogId)
      .map(({ startedAt }) => getEpochMinute(new Date(startedAt).getTime()));
    const minutes = listLocalDays(addDays(today, -PAST_DAY_COUNT), today, timeZone)
      .flatMap((day, index) =>
        generateDaySamples(day, getSeedRhythm(name, PAST_DAY_COUNT - index), seed).map(
          ({ minute, state }) => ({
            minute,
            state,
            isNight: minute < day.nightEndMinute || minute >= day.nightStartMinute,
          }),
        ),
      )
      .filter(
        ({ minute }) =>
          minute < endMinute &&
          incidentMinutes.every((startMinute) => Math.abs(minute - startMinute) > MARGIN_MINUTES),
      );
    const fixes = generateFixes(minutes, createRandom(seed));
    await insertFixes(
      db,
      fixes.map((fix) => ({ ...fix, dogId, collarId, zoneState: 'inside', isLatest: false })),
    );
  }
}
