import { accountsMigration } from './0001-accounts';
import { dogsMigration } from './0002-dogs';
import { trackingMigration } from './0003-tracking';
import { alertsMigration } from './0004-alerts';
import { commandsMigration } from './0005-commands';
import { incidentsMigration } from './0006-incidents';
import { healthMigration } from './0007-health';
import { accessMigration } from './0008-access';
import { beaconsMigration } from './0009-beacons';
import { adviceMigration } from './0010-advice';
import { versionsMigration } from './0011-versions';
import { dangerSpeedMigration } from './0012-dangerSpeed';
import { revocationsMigration } from './0013-revocations';
import { largeValuesMigration } from './0014-largeValues';

/** Applied in name order. A released migration never changes. */
export const migrationScripts: Record<string, string> = {
  '0001-accounts': accountsMigration,
  '0002-dogs': dogsMigration,
  '0003-tracking': trackingMigration,
  '0004-alerts': alertsMigration,
  '0005-commands': commandsMigration,
  '0006-incidents': incidentsMigration,
  '0007-health': healthMigration,
  '0008-access': accessMigration,
  '0009-beacons': beaconsMigration,
  '0010-advice': adviceMigration,
  '0011-versions': versionsMigration,
  '0012-dangerSpeed': dangerSpeedMigration,
  '0013-revocations': revocationsMigration,
  '0014-largeValues': largeValuesMigration,
};
