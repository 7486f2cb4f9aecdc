import {
  type CollarDevice,
  createCollarDevice,
  type DeviceOptions,
  type DeviceState,
} from './device';
import { type CollarCredentials, createMqttLink } from './mqttLink';

const STORAGE_FAILURE_REASON = 'The collar’s storage is full';

type SimulatorOptions = DeviceOptions & { mqttUrl: string; credentials: CollarCredentials };
export type SimulatorState = DeviceState & { isSilent: boolean; isConnected: boolean };

export type CollarSimulator = Pick<
  CollarDevice,
  'dog' | 'beacons' | 'advanceStep' | 'updateHardware'
> & {
  /** Cuts or restores the link. A silent collar still enforces its fences and buffers messages. */
  setSilent: (isSilent: boolean) => void;
  setRejectsNextConfig: (rejectsNextConfig: boolean) => void;
  eraseConfig: () => void;
  getState: () => SimulatorState;
  close: () => void;
};

/** Connects a simulated collar to the broker. It moves only when the caller runs `advanceStep`. */
export function startCollarSimulator({
  mqttUrl,
  credentials,
  ...deviceOptions
}: SimulatorOptions): CollarSimulator {
  const device = createCollarDevice(deviceOptions);
  const { firmware } = device;
  const link = createMqttLink({
    mqttUrl,
    credentials,
    firmware,
    onDownlink(message) {
      device.handleDownlink(message);
      link.flushBuffer();
    },
  });
  let isSilent = false;
  link.open();

  return {
    dog: device.dog,
    beacons: device.beacons,
    advanceStep() {
      device.advanceStep();
      link.flushBuffer();
    },
    updateHardware(changes) {
      device.updateHardware(changes);
      link.flushBuffer();
    },
    setSilent(nextIsSilent) {
      isSilent = nextIsSilent;
      if (isSilent) link.close();
      else link.open();
    },
    setRejectsNextConfig(rejectsNextConfig) {
      firmware.setStorageFailure(rejectsNextConfig ? STORAGE_FAILURE_REASON : null);
    },
    eraseConfig() {
      firmware.eraseConfig();
      if (!isSilent) link.open();
    },
    getState: () => ({ ...device.getState(), isSilent, isConnected: link.isConnected() }),
    close: link.close,
  };
}
