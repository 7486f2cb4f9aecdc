import type { Settings } from '@roamwell/api/core/settings';
import { HOUR_MS } from '@roamwell/domain/time';

import { backfillActivity } from '../activity/backfill';
import { createSimulatedCollarTable, listSimulatedCollars } from '../database/simulatedCollars';
import { seedDemoHealth } from './demoHealth';
import { DEMO_INCIDENTS, seedDemoIncident } from './demoIncidents';
import { seedDemoTracks } from './demoTracks';
import { seedDemoHousehold } from './seedDemoHousehold';
import { runSeedServer } from './seedServer';

/**
 * Seeds a new database, or brings the activity of a seeded one up to now. No other server may run
 * meanwhile: its sweep would end past incidents.
 */
export async function seedDatabase(settings: Settings): Promise<void> {
  const nowMs = Date.now();
  const isNewHousehold = await runSeedServer(settings, nowMs, async ({ context, apiUrl }) => {
    await createSimulatedCollarTable(context.db);
    // The collars are recorded last, so they mark a complete household.
    if ((await listSimulatedCollars(context.db)).length > 0) {
      await backfillActivity(context);
      return false;
    }
    await seedDemoHousehold(context, apiUrl);
    return true;
  });
  if (!isNewHousehold) return;
  // One server per incident, so that the days between them do not count as a collar outage.
  for (const incident of DEMO_INCIDENTS) {
    const startMs = nowMs - incident.ageHours * HOUR_MS;
    await runSeedServer(settings, startMs, (server) => seedDemoIncident(server, incident));
  }
  await runSeedServer(settings, Date.now(), async (server) => {
    await seedDemoHealth(server);
    await seedDemoTracks(server);
  });
}
