import type { AccountTables } from './accounts';
import type { AdviceTables } from './advice';
import type { AlertTables } from './alerts';
import type { BeaconTables } from './beacons';
import type { CommandTables } from './commands';
import type { DogTables } from './dogs';
import type { HealthTables } from './health';
import type { IncidentTables } from './incidents';
import type { TrackingTables } from './tracking';

export type Tables = AccountTables &
  DogTables &
  TrackingTables &
  AlertTables &
  IncidentTables &
  HealthTables &
  AdviceTables &
  BeaconTables &
  CommandTables;
