import type { DownlinkMessage } from '@roamwell/contracts/collarMessages';
import { isDangerActive } from '@roamwell/domain/danger';
import { clampValue } from '@roamwell/domain/math';
import fc from 'fast-check';

import { DogTracker, getTimeMs } from './dogTracker';
import { createConfigMessage, createFirmwareHarness, NO_STRESS } from './firmwareHarness';
import { createInputArbitrary } from './firmwareScenarios';
import { YARD } from './zoneFences';

const inputArbitrary = fc.oneof(
  createInputArbitrary('move', 10, {
    stepM: fc.integer({ min: -9, max: 9 }),
    stepCount: fc.integer({ min: 1, max: 8 }),
    accuracyM: fc.constantFrom(3, 3, 3, 40),
    isFleeing: fc.constantFrom(false, false, false, true),
  }),
  createInputArbitrary('wait', 3, { durationS: fc.constantFrom(1, 9, 31, 120, 595, 600) }),
  createInputArbitrary('resume', 3, { eventAge: fc.constantFrom(0, 0, 1) }),
  createInputArbitrary('static', 3, {}),
  createInputArbitrary('toggle', 1, { isEnabled: fc.constantFrom(true, true, false) }),
  createInputArbitrary('uplink', 4, { isPubackLost: fc.constantFrom(false, false, true) }),
  createInputArbitrary('downlink', 5, {}),
  createInputArbitrary('reconnect', 1, { hasLostConfig: fc.constantFrom(false, false, true) }),
);

export const dangerScenarioArbitrary = fc.array(inputArbitrary, { maxLength: 120, size: 'max' });
type Scenario = typeof dangerScenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Runs the firmware against the server's reducer, over a link that delays, drops and repeats
 * messages. Each entry of `stimuli` has the state of a reference model that shares no code with them.
 */
export function runDangerScenario(scenario: Scenario) {
  const collar = createFirmwareHarness();
  const server = new DogTracker([YARD]);
  const model = { eventIds: [] as string[], endsAtMs: 0, isAwaitingReturn: false };
  const stimuli = [];
  const commands: DownlinkMessage[] = [];
  let config = createConfigMessage({
    beacons: [{ serial: 'BINS', version: 1, mode: 'keepAway', radiusM: 4 }],
    fenceFeedback: { kind: 'static', intensity: 3 },
  });
  let downlinks: DownlinkMessage[] = [config];
  let eastM = 90.5;
  let lastSprintMs = -Infinity;

  const isInDanger = () => collar.getNowMs() < model.endsAtMs;

  function recordEvents() {
    for (const event of collar.events.splice(0)) {
      if (event.type === 'dangerDetected' && event.feedbackLowered) {
        model.eventIds.push(event.eventId);
        model.endsAtMs = collar.getNowMs() + 600_000;
        model.isAwaitingReturn = true;
      }
      const { isAwaitingReturn } = model;
      if ('kind' in event) stimuli.push({ ...event, isInDanger: isInDanger(), isAwaitingReturn });
    }
    server.advanceClock((collar.getNowMs() - getTimeMs(0)) / 1000);
  }

  function takeFix(fields, stress) {
    collar.takeFix(eastM, 50, fields, stress);
    if (stress.motionStress) lastSprintMs = collar.getNowMs();
    const isEventOver = !isInDanger() && collar.getNowMs() - lastSprintMs >= 30_000;
    if (isEventOver && eastM < 100 && fields.accuracyM <= 25) model.isAwaitingReturn = false;
    recordEvents();
  }

  function changeConfig(changes) {
    config = { ...config, ...changes, configVersion: config.configVersion + 1 };
    downlinks.push(config);
  }

  function deliverDownlinks() {
    for (const message of downlinks.splice(0)) {
      if (message.type === 'config' && message.resumedDangerEventId === model.eventIds.at(-1))
        model.endsAtMs = 0;
      collar.sendDownlink(message);
      recordEvents();
    }
  }

  function deliverUplinks(isPubackLost: boolean) {
    const messages = isPubackLost
      ? [collar.firmware.getNextUplink()?.message]
      : collar.drainUplinks();
    for (const report of messages) {
      if (report?.type === 'danger')
        server.applyEvent({ type: 'danger', report, newIncidentId: report.eventId });
    }
  }

  deliverDownlinks();
  for (const input of scenario) {
    if (input.type === 'move') {
      const { accuracyM, isFleeing } = input;
      for (let index = 0; index < input.stepCount; index++) {
        eastM = clampValue(eastM + input.stepM, 70.5, 130.5);
        const stress = { ...NO_STRESS, motionStress: isFleeing };
        takeFix({ accuracyM, speedMps: 9 }, stress);
      }
    } else if (input.type === 'wait') {
      // A gap of more than 10 s between fixes would disarm the fences.
      for (let remainingS = input.durationS; remainingS > 0; remainingS -= 10) {
        collar.advanceTime((Math.min(remainingS, 10) - 1) * 1000);
        takeFix({ accuracyM: 3, speedMps: 0, activityState: 'rest' }, NO_STRESS);
      }
    } else if (input.type === 'resume' && server.status.danger) {
      const eventId = server.alerts
        .filter(({ kind }) => kind === 'danger')
        .at(-1 - input.eventAge)?.eventId;
      server.applyEvent({ type: 'dangerResumed', eventId });
      if (!server.status.danger) changeConfig({ resumedDangerEventId: eventId });
    } else if (input.type === 'static' && !isDangerActive(server.status, collar.getNowMs())) {
      commands.push(collar.createCommand('static', 10_000));
      downlinks.push(commands.at(-1));
    } else if (input.type === 'toggle') {
      changeConfig({ dangerModeEnabled: input.isEnabled });
    } else if (input.type === 'uplink') {
      deliverUplinks(input.isPubackLost);
    } else if (input.type === 'downlink') {
      deliverDownlinks();
    } else if (input.type === 'reconnect') {
      if (input.hasLostConfig) collar.firmware.eraseConfig();
      collar.firmware.startSession();
      downlinks = [config, ...commands];
    }
    recordEvents();
  }
  deliverUplinks(false);
  deliverDownlinks();
  return { stimuli, server, collar, eventIds: model.eventIds, isInDanger: isInDanger() };
}
