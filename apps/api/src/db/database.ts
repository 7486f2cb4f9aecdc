import { Socket } from 'node:net';

import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';

import { StartupError } from '../core/startupError';
import { convertQueryError, DatabaseUnavailableError } from './failures';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
const DEFAULT_POOL_SIZE = 10;
const IDLE_TIMEOUT_MS = 10_000;
/** Lets the reply to a statement timeout arrive before the socket counts as stalled. */
const SOCKET_TIMEOUT_FACTOR = 1.2;

const typeParsers = new pg.TypeOverrides();
// Ids, versions and counts stay far below 2^53.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it must not become a Date.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

export function createConnectionError(error: unknown): StartupError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL (${message || code}): start it, or correct DATABASE_URL.`,
  );
}

function buildTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  const socketTimeoutMs = Math.ceil(timeoutMs * SOCKET_TIMEOUT_FACTOR);
  return {
    statement_timeout: timeoutMs,
    // PostgreSQL releases the locks of a transaction whose client it can no longer reach.
    idle_in_transaction_session_timeout: timeoutMs,
    // Below the socket timeout, which therefore applies only to a connection in use.
    idleTimeoutMillis: Math.min(timeoutMs, IDLE_TIMEOUT_MS),
    // The driver's `query_timeout` would return the stalled connection to the pool.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(socketTimeoutMs, () =>
        socket.destroy(new Error(`No reply in ${socketTimeoutMs} ms`)),
      );
    },
  };
}

/** Returns a pool that reports every outage as a `DatabaseUnavailableError`. */
function wrapPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      const runQuery = (text: string, values: unknown[]): Promise<unknown> =>
        client.query(text, values).catch((error: unknown) => {
          throw convertQueryError(error);
        });
      // Kysely's type has a second overload for cursors, which this server does not use.
      return { query: runQuery as PostgresPoolClient['query'], release: client.release };
    },
  };
}

/** Without `timeoutMs`, as for a migration, a statement may take any time. */
export async function connectDatabase(
  databaseUrl: string,
  { timeoutMs, poolSize = DEFAULT_POOL_SIZE }: { timeoutMs?: number; poolSize?: number } = {},
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    max: poolSize,
    types: typeParsers,
    ...(timeoutMs && buildTimeoutOptions(timeoutMs)),
  });
  // A broken connection fails its query and leaves the pool; an unhandled event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(error);
  }
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: wrapPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
