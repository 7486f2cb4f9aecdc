import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import {
  buildDogStatus,
  createDogState,
  type DogEffect,
  type DogEvent,
  getNextDeadlineMs,
  reduceDogState,
} from '@roamwell/domain/tracking';
import type { ZoneFence } from '@roamwell/domain/zones';

import { getPosition } from './coordinates';
import { POND, YARD } from './zoneFences';

const START_MS = Date.parse('2027-01-01T00:00:00Z');

export function getTimeMs(timeS: number): number {
  return START_MS + timeS * 1000;
}

export function getTimestamp(timeS: number): string {
  return new Date(getTimeMs(timeS)).toISOString();
}

function getTimeS(time: string | number): number {
  return (new Date(time).getTime() - START_MS) / 1000;
}

/** A fix on the line y = 50, where the pond spans x = 10 to 40 and the yard ends at x = 100. */
export function createFixEvent(
  timeS: number,
  x: number,
  overrides: Partial<ReportedFix> = {},
): DogEvent {
  const fix = { id: timeS, collarId: 'collar', ts: getTimestamp(timeS), accuracyM: 5, speedMps: 1 };
  return { type: 'fix', fix: { ...fix, ...getPosition(x, 50), ...overrides } };
}

export function createStatusEvent(timeS: number, batteryPct: number, charging = false): DogEvent {
  return { type: 'collarStatus', status: { ts: getTimestamp(timeS), batteryPct, charging } };
}

/**
 * Drives the reducer as the server does, with times in seconds. The state is frozen and passes
 * through JSON after every event, so each test also covers purity and a restart at any point.
 */
export class DogTracker {
  state = createDogState();
  effects: DogEffect[] = [];
  nowS = 0;
  listeningSinceS = 0;

  constructor(public fences: ZoneFence[] = [YARD, POND]) {}

  get status() {
    return buildDogStatus(this.state);
  }

  get alerts() {
    return this.effects
      .filter((effect) => effect.type === 'alert')
      .map(({ content }) => ({
        kind: content.kind,
        timeS: getTimeS(content.ts),
        ...content.payload,
      }));
  }

  get alertTimesS() {
    return this.alerts.map(({ timeS }) => timeS);
  }

  get returnTimesS() {
    return this.effects
      .filter((effect) => effect.type === 'returned')
      .map(({ returnedAt }) => getTimeS(returnedAt));
  }

  get deadlineS() {
    const deadlineMs = getNextDeadlineMs(this.state);
    return deadlineMs === null ? Infinity : getTimeS(deadlineMs);
  }

  applyEvent(event: DogEvent) {
    const { state, effects } = reduceDogState(this.state, event, {
      nowMs: getTimeMs(this.nowS),
      fences: this.fences,
    });
    this.state = JSON.parse(JSON.stringify(state), (_, value) => Object.freeze(value));
    this.effects.push(...effects);
    return this;
  }

  /** Ticks at each deadline on the way, as the sweep does. */
  advanceClock(timeS: number) {
    while (this.deadlineS <= timeS) {
      this.nowS = Math.max(this.nowS, this.deadlineS);
      this.applyEvent({ type: 'tick', listeningSinceMs: getTimeMs(this.listeningSinceS) });
      if (this.deadlineS <= this.nowS)
        throw new Error(
          `deadlineS=${this.deadlineS} is still due after a tick at nowS=${this.nowS}`,
        );
    }
    this.nowS = Math.max(this.nowS, timeS);
    return this;
  }

  /** The server is down from now until `timeS`. */
  restartServer(timeS: number) {
    this.nowS = timeS;
    this.listeningSinceS = timeS;
    return this.advanceClock(timeS);
  }

  /** A `timeS` before `nowS` is a buffered fix. */
  sendFix(...parameters: Parameters<typeof createFixEvent>) {
    return this.advanceClock(parameters[0]).applyEvent(createFixEvent(...parameters));
  }

  sendStatus(...parameters: Parameters<typeof createStatusEvent>) {
    return this.advanceClock(parameters[0]).applyEvent(createStatusEvent(...parameters));
  }

  setFences(timeS: number, fences: ZoneFence[]) {
    this.advanceClock(timeS).fences = fences;
    return this.applyEvent({ type: 'fencesChanged' });
  }

  startPause(timeS: number, untilS: number) {
    return this.advanceClock(timeS).applyEvent({
      type: 'pauseStarted',
      until: getTimestamp(untilS),
      userId: 'user',
    });
  }

  endPause(timeS: number) {
    return this.advanceClock(timeS).applyEvent({ type: 'pauseEnded' });
  }
}

export function createInsideDog(): DogTracker {
  return new DogTracker().sendFix(0, 70);
}
