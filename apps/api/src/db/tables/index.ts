import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { CommandTables } from './commands';
import type { DogTables } from './dogs';
import type { IncidentTables } from './incidents';
import type { TrackingTables } from './tracking';

export type Tables = AccountTables &
  DogTables &
  TrackingTables &
  AlertTables &
  IncidentTables &
  CommandTables;
