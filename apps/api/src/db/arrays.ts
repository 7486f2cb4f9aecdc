import { type RawBuilder, sql } from 'kysely';

type ElementTypes = { uuid: string; timestamptz: string; float8: number; json: string };

/**
 * One column of a multi-column `unnest`, which pads the empty array that a lone null yields. It
 * skips the driver's escaping, since no element of these types is empty or holds a line break.
 * `json` takes `JSON.stringify` output.
 */
export function buildArray<Type extends keyof ElementTypes>(
  type: Type,
  elements: (ElementTypes[Type] | null)[],
): RawBuilder<unknown> {
  return sql`string_to_array(${elements.join('\n')}, E'\\n', '')::${sql.raw(type)}[]`;
}
