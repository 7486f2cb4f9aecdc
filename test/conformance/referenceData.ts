import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { StartupError } from '@roamwell/api/core/startupError';

export type Report = { lines: string[]; failures: string[] };

function readText(directory: string, fileName: string): string {
  const path = join(directory, fileName);
  if (!existsSync(path))
    throw new StartupError(`${path} does not exist: pass the directory of the reference data.`);
  return readFileSync(path, 'utf8');
}

export function readCases<Case>(directory: string, fileName: string): Case[] {
  const cases: unknown = JSON.parse(readText(directory, fileName));
  if (!Array.isArray(cases) || cases.length === 0)
    throw new StartupError(`${join(directory, fileName)} must be a non-empty JSON array.`);
  return cases;
}

/** Reads a CSV file without quoted fields. */
export function readRows(directory: string, fileName: string): Record<string, string>[] {
  const [header, ...rows] = readText(directory, fileName)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}
