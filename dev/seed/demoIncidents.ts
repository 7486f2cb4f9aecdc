import { setTimeout as sleep } from 'node:timers/promises';

import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { incidentEndpoints, type IncidentReview } from '@roamwell/contracts/incidents';
import { DANGER_DURATION_MS } from '@roamwell/domain/danger';
import { offsetPosition } from '@roamwell/domain/geometry';

import { STEP_DURATION_MS } from '../collar/device';
import {
  type CollarSimulator,
  type SimulatorState,
  startCollarSimulator,
} from '../collar/simulator';
import { listSimulatedCollars } from '../database/simulatedCollars';
import { FARM_ORIGIN, type FarmPoint } from '../demo-farm/layout';
import { DEMO_MEMBER, DEMO_OWNER } from './demoData';
import { type SeedServer, signInUser } from './seedServer';

const POLL_INTERVAL_MS = 2;
const COLLAR_TIMEOUT_MS = 30_000;
/** A longer backlog would be worded as a late report. */
const MAX_BUFFERED_STEP_COUNT = 100;

type DemoIncident = {
  ageHours: number;
  start: FarmPoint;
  /** Without a Recall and a Resume, the dog returns by itself and the timer runs out. */
  isRecalled: boolean;
  review: IncidentReview;
};

/** Oldest first. The first and the last start beside the woods. */
export const DEMO_INCIDENTS: DemoIncident[] = [
  {
    ageHours: 290,
    start: [52, 14],
    isRecalled: false,
    review: { cause: 'animal', injurySigns: [] },
  },
  {
    ageHours: 165,
    start: [-30, 44],
    isRecalled: true,
    review: { cause: 'loudNoise', note: 'Thunder, right overhead.', injurySigns: ['limping'] },
  },
  { ageHours: 49, start: [54, 4], isRecalled: true, review: { cause: 'animal' } },
];

async function waitForCollar(
  simulator: CollarSimulator,
  isExpectedState: (state: SimulatorState) => boolean,
): Promise<void> {
  const signal = AbortSignal.timeout(COLLAR_TIMEOUT_MS);
  while (!isExpectedState(simulator.getState()))
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
}

async function runIncident(
  { apiUrl, clock }: SeedServer,
  simulator: CollarSimulator,
  { isRecalled, review }: DemoIncident,
): Promise<void> {
  async function runSteps(stepCount: number): Promise<void> {
    for (let index = 1; index <= stepCount; index++) {
      clock.advanceTime(STEP_DURATION_MS);
      simulator.advanceStep();
      if (index === stepCount || index % MAX_BUFFERED_STEP_COUNT === 0)
        await waitForCollar(simulator, ({ bufferedMessageCount }) => bufferedMessageCount === 0);
    }
  }

  const owner = await signInUser(apiUrl, DEMO_OWNER);
  const member = await signInUser(apiUrl, DEMO_MEMBER);
  await waitForCollar(simulator, ({ isClaimed }) => isClaimed);
  await runSteps(3);
  simulator.dog.fleeThreat(isRecalled ? Infinity : undefined);
  await runSteps(25);

  const { items } = await owner.call(incidentEndpoints.listOpenIncidents);
  const [{ id, dogId, eventId }] = items;
  await member.call(incidentEndpoints.addResponder, { params: { id } });
  if (isRecalled) {
    await runSteps(50);
    await owner.call(commandEndpoints.createCommand, { body: { dogId, kind: 'recall' } });
    await waitForCollar(simulator, ({ log }) => log.some(({ type }) => type === 'commandExecuted'));
    await runSteps(70);
    await owner.call(incidentEndpoints.resumeFeedback, {
      params: { id: dogId },
      body: { eventId },
    });
    await waitForCollar(simulator, ({ isInDanger }) => !isInDanger);
  }
  await runSteps(isRecalled ? 5 : DANGER_DURATION_MS / STEP_DURATION_MS);
  await owner.call(incidentEndpoints.reviewIncident, { params: { id }, body: review });

  const now = clock.getNow().toISOString();
  const { items: alerts } = await owner.call(alertEndpoints.listAlerts);
  for (const account of [owner, member]) {
    for (const alert of alerts.filter(({ ts }) => ts <= now))
      await account.call(alertEndpoints.markAlertRead, { params: { id: alert.id } });
    await account.call(accountEndpoints.signOut);
  }
}

/** Plays `incident` for the first demo dog, with a simulated collar and the real API. */
export async function seedDemoIncident(server: SeedServer, incident: DemoIncident): Promise<void> {
  const [credentials] = await listSimulatedCollars(server.context.db);
  const simulator = startCollarSimulator({
    mqttUrl: server.mqttUrl,
    credentials,
    clock: server.clock,
    seed: incident.ageHours,
    home: FARM_ORIGIN,
    start: offsetPosition(FARM_ORIGIN, ...incident.start),
  });
  await runIncident(server, simulator, incident).finally(simulator.close);
}
