import type { BeaconMode } from '@roamwell/contracts/beacons';

export type BeaconTables = {
  beacons: {
    id: string;
    householdId: string;
    serial: string;
    name: string;
    mode: BeaconMode;
    radiusM: number;
    batteryPct: number | null;
    version: number;
    acknowledgedVersion: number;
    configVersion: number;
    isDeleted: boolean;
    createdAt: Date;
  };
};
