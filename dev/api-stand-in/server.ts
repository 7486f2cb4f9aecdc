import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Clock, systemClock } from '@roamwell/api/core/clock';
import type { Collar } from '@roamwell/contracts/collars';
import { formatSerial, SERIAL_SYMBOL_COUNT } from '@roamwell/contracts/collarSerials';

import { addAccountHandlers } from './accounts';
import { addActivityHandlers } from './activity';
import { addAdviceHandlers } from './advice';
import { addAlertHandlers } from './alerts';
import { addCommandHandlers } from './commands';
import { addDogHandlers } from './dogs';
import { addFenceHandlers } from './fences';
import { createRouter, type Router } from './router';
import { Tables } from './tables';

export type ApiStandIn = Pick<Router, 'setHandler'> & {
  baseUrl: string;
  tables: Tables;
  provisionCollar: () => Collar;
  addMember: (householdId: string, userId: string) => void;
  close: () => void;
};

/** The HTTP API on in-memory tables, with no database, broker or timers, for the app's tests. */
export async function startApiStandIn(clock: Clock = systemClock): Promise<ApiStandIn> {
  const tables = new Tables(clock);
  const router = createRouter(tables);
  addAccountHandlers(router, tables);
  addDogHandlers(router, tables);
  addFenceHandlers(router, tables);
  addCommandHandlers(router, tables);
  addAlertHandlers(router, tables);
  addActivityHandlers(router, tables);
  addAdviceHandlers(router, tables);

  const server = createServer(router.handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    tables,
    setHandler: router.setHandler,
    provisionCollar() {
      const serial = formatSerial(
        String(tables.collars.length + 1).padStart(SERIAL_SYMBOL_COUNT, 'A'),
      );
      const collar = {
        id: randomUUID(),
        serial,
        dogId: null,
        firmware: null,
        batteryPct: null,
        lastSeenAt: null,
        online: false,
      };
      tables.collars.push(collar);
      return collar;
    },
    addMember: (householdId, userId) =>
      tables.households.find(({ id }) => id === householdId)?.memberIds.push(userId),
    close: () => server.close().closeAllConnections(),
  };
}
