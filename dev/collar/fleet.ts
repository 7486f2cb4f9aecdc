import { setTimeout as sleep } from 'node:timers/promises';

import type { ServiceContext } from '@roamwell/api/core/context';
import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { getDogStatuses } from '@roamwell/api/services/tracking/dogStates';

import {
  insertSimulatedCollars,
  listSimulatedCollars,
  type SimulatedCollarRow,
} from '../database/simulatedCollars';
import { FARM_ORIGIN } from '../demo-farm/layout';
import { STEP_DURATION_MS } from './device';
import { createSimulatedBeacons } from './simulatedBeacons';
import { type CollarSimulator, startCollarSimulator } from './simulator';

const MIN_UNCLAIMED_COUNT = 3;

export type FleetCollar = SimulatedCollarRow & { simulator: CollarSimulator };
export type CollarFleet = { listCollars: () => FleetCollar[]; close: () => Promise<void> };

/** Runs a simulator in real time for every dev collar, and replaces the ones that get claimed. */
export async function startCollarFleet(
  context: ServiceContext,
  mqttUrl: string,
): Promise<CollarFleet> {
  const { db, clock, logger } = context;
  const simulators = new Map<string, CollarSimulator>();
  const beacons = createSimulatedBeacons();
  let collars: FleetCollar[] = [];
  let isClosed = false;

  /** Resumes from the position and battery level that the collar last reported. */
  async function startSimulator(row: SimulatedCollarRow): Promise<CollarSimulator> {
    const { id, dogId } = row;
    const status = dogId ? (await getDogStatuses(context, [dogId])).get(dogId) : undefined;
    const simulator = startCollarSimulator({
      mqttUrl,
      credentials: row,
      clock,
      seed: Number.parseInt(id.slice(0, 8), 16),
      home: FARM_ORIGIN,
      beacons,
      start: status?.lastFix ?? undefined,
      batteryPct: status?.batteryPct ?? undefined,
    });
    simulators.set(id, simulator);
    return simulator;
  }

  async function refreshCollars(): Promise<void> {
    const rows = await listSimulatedCollars(db);
    const missingCount = MIN_UNCLAIMED_COUNT - rows.filter(({ dogId }) => !dogId).length;
    if (missingCount > 0) {
      await insertSimulatedCollars(db, await provisionCollars(context, missingCount));
      return refreshCollars();
    }
    collars = await Promise.all(
      rows.map(async (row) => ({
        ...row,
        simulator: simulators.get(row.id) ?? (await startSimulator(row)),
      })),
    );
    // The console has no controls for a released collar, so it must not stay silent.
    for (const { dogId, simulator } of collars) {
      if (!dogId && simulator.getState().isSilent) simulator.setSilent(false);
    }
  }

  async function runRefreshLoop(): Promise<void> {
    while (!isClosed) {
      await refreshCollars().catch((error: unknown) =>
        logger.warn({ err: error }, 'Cannot refresh the simulated collars'),
      );
      await sleep(STEP_DURATION_MS);
    }
  }

  await refreshCollars();
  const refreshLoop = runRefreshLoop();
  const stepTimer = setInterval(() => {
    for (const simulator of simulators.values()) simulator.advanceStep();
  }, STEP_DURATION_MS);

  return {
    listCollars: () => collars,
    async close() {
      isClosed = true;
      clearInterval(stepTimer);
      await refreshLoop;
      for (const simulator of simulators.values()) simulator.close();
    },
  };
}
