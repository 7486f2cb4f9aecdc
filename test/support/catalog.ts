import { sql } from 'kysely';

import type { TestServer } from './testServer';

export async function listTables({ context }: TestServer) {
  const { rows } = await sql<{ name: string }>`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema() ORDER BY name
  `.execute(context.db);
  return rows.map(({ name }) => name);
}

/** Searches every column of every table in the catalog, and returns the tables with a match. */
export async function findTablesContaining(server: TestServer, values: string[]) {
  const tableNames: string[] = [];
  for (const name of await listTables(server)) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.id(name)} AS table_row, unnest(${values}::text[]) AS search_value
      WHERE strpos(table_row::text, search_value) > 0 LIMIT 1
    `.execute(server.context.db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
