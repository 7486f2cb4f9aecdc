import { latitudeSchema, longitudeSchema } from '@roamwell/contracts/common';
import { computeDistanceM } from '@roamwell/domain/geometry';
import { z } from 'zod';

import type { CollarSimulator, SimulatorState } from '../collar/simulator';

const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
const switchSchema = z.boolean();
const percentageSchema = z.int().min(1).max(100);

export type ConsoleAction = {
  group: string;
  label: string;
  control: 'map' | 'button' | 'switch' | 'percentage';
  /** The current value of a `switch` or `percentage` control. */
  getValue?: (state: SimulatorState) => boolean | number;
  /** Throws a ZodError for an invalid `value`. */
  run: (simulator: CollarSimulator, value: unknown) => void;
};

/** Each entry is a control on the page, and the route `POST /collars/:id/actions/:name`. */
export const CONSOLE_ACTIONS: Record<string, ConsoleAction> = {
  runToPosition: {
    group: 'Dog',
    label: 'Click the map to send the dog there',
    control: 'map',
    run: ({ dog }, value) => dog.runToPosition(positionSchema.parse(value)),
  },
  leaveFence: {
    group: 'Dog',
    label: 'Leave the fence',
    control: 'button',
    run: ({ dog }) => dog.leaveFence(),
  },
  approachBoundary: {
    group: 'Dog',
    label: 'Walk to the edge',
    control: 'button',
    run: ({ dog }) => dog.approachBoundary(),
  },
  returnHome: {
    group: 'Dog',
    label: 'Come home',
    control: 'button',
    run: ({ dog }) => dog.returnHome(),
  },
  fleeAndReturn: {
    group: 'Danger',
    label: 'Flee and return',
    control: 'button',
    run: ({ dog }) => dog.fleeThreat(),
  },
  fleeAndStayOut: {
    group: 'Danger',
    label: 'Flee and stay out',
    control: 'button',
    run: ({ dog }) => dog.fleeThreat(Infinity),
  },
  fleeWithNoSignal: {
    group: 'Danger',
    label: 'Flee with no signal',
    control: 'button',
    run(simulator) {
      simulator.setSilent(true);
      simulator.dog.fleeThreat();
    },
  },
  sprintInPlay: {
    group: 'Danger',
    label: 'Sprint in play',
    control: 'button',
    run: ({ dog }) => dog.startPlay(),
  },
  setSilent: {
    group: 'Signal',
    label: 'Go silent',
    control: 'switch',
    getValue: ({ isSilent }) => isSilent,
    run: (simulator, value) => simulator.setSilent(switchSchema.parse(value)),
  },
  setWeakGps: {
    group: 'Signal',
    label: 'Weak GPS',
    control: 'switch',
    getValue: ({ hasWeakGps }) => hasWeakGps,
    run: (simulator, value) => simulator.updateHardware({ hasWeakGps: switchSchema.parse(value) }),
  },
  setBattery: {
    group: 'Power',
    label: 'Battery',
    control: 'percentage',
    getValue: ({ batteryPct }) => batteryPct,
    run: (simulator, value) =>
      simulator.updateHardware({ batteryPct: percentageSchema.parse(value) }),
  },
  setCharging: {
    group: 'Power',
    label: 'Charging',
    control: 'switch',
    getValue: ({ isCharging }) => isCharging,
    run: (simulator, value) => simulator.updateHardware({ isCharging: switchSchema.parse(value) }),
  },
  runToBeacon: {
    group: 'Beacons',
    label: 'Run to the nearest beacon',
    control: 'button',
    run({ dog, getState }) {
      const { beacons, motion } = getState();
      const [nearestPosition] = beacons
        .map(({ position }) => position)
        .sort(
          (first, second) =>
            computeDistanceM(motion.position, first) - computeDistanceM(motion.position, second),
        );
      if (!nearestPosition)
        throw Object.assign(new Error("This collar's config has no beacon"), { statusCode: 409 });
      dog.runToPosition(nearestPosition);
    },
  },
  setBeaconsSilent: {
    group: 'Beacons',
    label: 'No beacon signal',
    control: 'switch',
    getValue: ({ beaconHardware }) => beaconHardware.isSilent,
    run({ beacons }, value) {
      beacons.hardware.isSilent = switchSchema.parse(value);
    },
  },
  setBeaconBattery: {
    group: 'Beacons',
    label: 'Beacon charge',
    control: 'percentage',
    getValue: ({ beaconHardware }) => beaconHardware.batteryPct,
    run({ beacons }, value) {
      beacons.hardware.batteryPct = percentageSchema.parse(value);
    },
  },
  setRejectsNextConfig: {
    group: 'Config',
    label: 'Reject the next config',
    control: 'switch',
    getValue: ({ rejectsNextConfig }) => rejectsNextConfig,
    run: (simulator, value) => simulator.setRejectsNextConfig(switchSchema.parse(value)),
  },
  eraseConfig: {
    group: 'Config',
    label: 'Lose its config',
    control: 'button',
    run: (simulator) => simulator.eraseConfig(),
  },
};
