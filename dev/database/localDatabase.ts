import { StartupError } from '@roamwell/api/core/startupError';
import { createConnectionError } from '@roamwell/api/db/database';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/roamwell_dev';
const UNDEFINED_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function administerDatabase(
  databaseUrl: string,
  buildStatement: (identifier: string) => string,
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const statement = buildStatement(pg.escapeIdentifier(databaseName));
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw createConnectionError(error);
    throw new StartupError(
      `Cannot run ${statement} (${error.message}): set DATABASE_URL to a user with CREATEDB.`,
    );
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    (identifier) => `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(
    databaseUrl,
    (identifier) => `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}

export async function createMissingDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNDEFINED_DATABASE_CODE)
      throw createConnectionError(error);
    await createDatabase(databaseUrl);
  }
}
