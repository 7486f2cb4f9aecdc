import type { ActivitySample } from '@roamwell/contracts/healthActivity';
import type { ActivityState } from '@roamwell/contracts/tracking';
import { createLocalDay, formatEpochMinute } from '@roamwell/domain/health';

/** Minutes of each state in one day. Each interruption takes one of the `walk` minutes. */
export type DayPlan = Partial<Record<ActivityState | 'interruptionCount', number>>;

const STEPS_PER_MINUTE = { rest: 0, walk: 60, run: 150, jump: 30 };
const INTERRUPTION_INTERVAL_MINUTES = 20;

export const USUAL_DAY: DayPlan = { rest: 720, walk: 160, run: 30, jump: 10 };
export const RESTFUL_DAY: DayPlan = { ...USUAL_DAY, rest: 1008 };

export function repeatPlan(dayCount: number, plan: DayPlan = USUAL_DAY): DayPlan[] {
  return Array(dayCount).fill(plan);
}

/** 14 days whose rest rises from 12 h to 16.8 h for the last two. */
export const RAISED_REST_PLANS = [...repeatPlan(12), ...repeatPlan(2, RESTFUL_DAY)];

/** Lays out rest, walk, run and jump from local midnight. The remainder of the day is a gap. */
export function createDaySamples(date: string, timeZone: string, plan: DayPlan): ActivitySample[] {
  const { rest = 0, walk = 0, run = 0, jump = 0, interruptionCount = 0 } = plan;
  const states = Object.entries({ rest, walk: walk - interruptionCount, run, jump }).flatMap(
    ([state, minuteCount]): ActivityState[] => Array(minuteCount).fill(state),
  );
  for (let index = 1; index <= interruptionCount; index++) {
    states.splice(index * INTERRUPTION_INTERVAL_MINUTES, 0, 'walk');
  }
  const { startMinute } = createLocalDay(date, timeZone);
  return states.map((state, index) => ({
    minuteTs: formatEpochMinute(startMinute + index),
    state,
    steps: STEPS_PER_MINUTE[state],
  }));
}
