import type { ActivityState } from '@roamwell/contracts/tracking';
import type { LocalDay } from '@roamwell/domain/health';
import { DAY_MS } from '@roamwell/domain/time';

import { STEPS_PER_MINUTE } from '../collar/firmware/activityRecorder';
import { createRandom, type Random } from '../collar/random';

/** A dog's mean minutes a day. */
export type Rhythm = { walkMinutes: number; playMinutes: number };
type MinuteSample = { minute: number; state: ActivityState; steps: number };

const DAILY_VARIATION_FRACTION = 0.13;
const WEEKEND_FACTOR = 1.12;
const JUMP_FRACTION = 0.18;
const MAX_NIGHT_INTERRUPTION_COUNT = 2;
const CHARGE_INTERVAL_DAYS = 2;
const MAX_BOUT_MINUTES = 6;

/** Local start hours, each with its share of the day's walking and play. */
const OUTINGS = [
  { hour: 6.9, walkShare: 0.3, playShare: 0.3 },
  { hour: 12.3, walkShare: 0.14, playShare: 0.2 },
  { hour: 17.2, walkShare: 0.32, playShare: 0.5 },
  ...[9.6, 10.9, 14.2, 15.7, 19.9, 21.3].map((hour) => ({ hour, walkShare: 0.04, playShare: 0 })),
];

/** Alternates bouts of walking and play until both totals are used. */
function createOuting(
  walkMinutes: number,
  playMinutes: number,
  { sampleUniform }: Random,
): ActivityState[] {
  const remainingMinutes = { walk: Math.round(walkMinutes), play: Math.round(playMinutes) };
  const totalMinutes = remainingMinutes.walk + remainingMinutes.play;
  const states: ActivityState[] = [];
  while (states.length < totalMinutes) {
    const kind =
      sampleUniform(0, totalMinutes - states.length) < remainingMinutes.walk ? 'walk' : 'play';
    const boutMinutes = Math.min(
      remainingMinutes[kind],
      Math.ceil(sampleUniform(1, MAX_BOUT_MINUTES)),
    );
    remainingMinutes[kind] -= boutMinutes;
    for (let index = 0; index < boutMinutes; index++) {
      const playState = sampleUniform(0, 1) < JUMP_FRACTION ? 'jump' : 'run';
      states.push(kind === 'walk' ? 'walk' : playState);
    }
  }
  return states;
}

/** Returns the same samples for the same arguments. Minutes on the charger have none. */
export function generateDaySamples(day: LocalDay, rhythm: Rhythm, seed: number): MinuteSample[] {
  const date = new Date(day.date);
  const dayNumber = seed + date.getTime() / DAY_MS;
  const random = createRandom(dayNumber);
  const { sampleUniform } = random;
  const states: (ActivityState | null)[] = Array(day.endMinute - day.startMinute).fill('rest');
  // Counted back from the day's end, so that daytime hours follow the wall clock after a DST shift.
  const sampleIndex = (hour: number): number =>
    Math.round(states.length - (24 - hour + sampleUniform(-0.3, 0.3)) * 60);

  const interruptionCount = Math.round(sampleUniform(0, MAX_NIGHT_INTERRUPTION_COUNT));
  for (let index = 1; index <= interruptionCount; index++) {
    const startIndex = sampleIndex(2 * index);
    states.fill('walk', startIndex, startIndex + Math.ceil(sampleUniform(0, 2)));
  }
  const isWeekend = [0, 6].includes(date.getUTCDay());
  const sampleFactor = (): number =>
    (isWeekend ? WEEKEND_FACTOR : 1) + sampleUniform(-1, 1) * DAILY_VARIATION_FRACTION;
  const walkMinutes = rhythm.walkMinutes * sampleFactor();
  const playMinutes = rhythm.playMinutes * sampleFactor();
  for (const { hour, walkShare, playShare } of OUTINGS) {
    const outing = createOuting(walkMinutes * walkShare, playMinutes * playShare, random);
    states.splice(sampleIndex(hour), outing.length, ...outing);
  }
  if (dayNumber % CHARGE_INTERVAL_DAYS === 0)
    states.fill(null, sampleIndex(14.4), sampleIndex(15.8));

  return states.flatMap((state, index) => {
    if (!state) return [];
    const steps = Math.round(STEPS_PER_MINUTE[state] * sampleUniform(0.8, 1.2));
    return { minute: day.startMinute + index, state, steps };
  });
}

export function getDogSeed(dogId: string): number {
  return Number.parseInt(dogId.slice(0, 6), 16);
}
