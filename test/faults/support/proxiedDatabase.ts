import { createTestDatabase } from '../../support/testDatabase';
import { startTcpProxy } from './tcpProxy';

const POSTGRESQL_PORT = 5432;

// Points in the transaction that creates an alert, as patterns for `setModeAfter`.
export const ALERT_WRITTEN = /INSERT INTO notifications/;
export const ALERT_COMMITTED = /INSERT INTO notifications.*commit/s;

/** An empty database behind a proxy, so that a fault affects no other client of PostgreSQL. */
export async function createProxiedDatabase() {
  const database = await createTestDatabase();
  const proxy = await startTcpProxy(database.url, POSTGRESQL_PORT);
  return { ...proxy, close: () => proxy.close().then(database.drop) };
}
