import { alertEndpoints } from '@roamwell/contracts/alerts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { trackingEndpoints } from '@roamwell/contracts/tracking';

import { createOwner } from './accounts';
import { connectCollar } from './mqttClients';
import { createFence, createPairedDog } from './records';
import type { TestServer } from './testServer';

/** A new household with the Safe square (0,0)–(100,100) and one dog whose collar is connected. */
export async function createTrackedDog(server: TestServer, timeZone = 'UTC') {
  const owner = await createOwner(server, { timeZone });
  const fence = await createFence(owner);
  const { dog, collar: credentials } = await createPairedDog(server, owner);
  const params = { id: dog.id };
  const listAlerts = async () => (await owner.call(alertEndpoints.listAlerts)).items;
  return {
    owner,
    fence,
    dog,
    credentials,
    collar: await connectCollar(server, credentials),
    getStatus: async () => (await owner.call(dogEndpoints.getDog, { params })).status,
    listAlerts,
    listAlertKinds: async () => (await listAlerts()).map(({ kind }) => kind).sort(),
    listFixes: async (
      query: { date?: string; since?: string } = { since: '2000-01-01T00:00:00Z' },
    ) => (await owner.call(trackingEndpoints.listFixes, { params, query })).items,
  };
}

/** Returns the server's time plus `offsetS` seconds. */
export function getTimestamp({ clock }: TestServer, offsetS = 0) {
  return new Date(clock.getNow().getTime() + offsetS * 1000).toISOString();
}
