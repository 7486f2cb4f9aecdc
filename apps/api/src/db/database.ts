import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { StartupError } from '../core/startupError';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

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

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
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
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
