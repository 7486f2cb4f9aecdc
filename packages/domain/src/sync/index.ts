export * from './beaconSync';
export type { CollarSettings } from './collarSettings';
export * from './configState';
export * from './syncStatus';
