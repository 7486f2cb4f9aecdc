import type { Command } from '@roamwell/contracts/commands';
import type { CommandProgress } from '@roamwell/domain/commands';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

export type StoredCommand = Pick<Command, 'id' | 'dogId' | 'senderId' | 'kind' | 'intensity'> & {
  /** The collar that the command is addressed to. */
  collarId: string;
  /** The dog's collar now. It differs from `collarId` after a release. */
  pairedCollarId: string | null;
  createdAt: Date;
  expiresAt: Date;
  progress: CommandProgress;
};

export type CommandTarget = {
  name: string;
  birthDate: string;
  weightKg: number;
  collarId: string | null;
};

type CommandRow = Selectable<Tables['commands']>;
type ProgressColumns = Omit<CommandRow, keyof StoredCommand>;

function buildProgressColumns({
  timeoutAtMs,
  acknowledgedAtMs,
  ...columns
}: CommandProgress): ProgressColumns {
  return {
    ...columns,
    timeoutAt: timeoutAtMs === null ? null : new Date(timeoutAtMs),
    acknowledgedAt: acknowledgedAtMs === null ? null : new Date(acknowledgedAtMs),
  };
}

async function readCommands(
  query: SelectQueryBuilder<Tables, 'commands', object>,
): Promise<StoredCommand[]> {
  const pairedCollarId = sql<string | null>`(
    SELECT collars.id FROM collars WHERE collars.dog_id = commands.dog_id
  )`;
  const rows = await query.selectAll().select(pairedCollarId.as('pairedCollarId')).execute();
  return rows.map(
    ({ status, failureReason, revision, isTimedOut, timeoutAt, acknowledgedAt, ...columns }) => ({
      ...columns,
      progress: {
        status,
        failureReason,
        revision,
        isTimedOut,
        timeoutAtMs: timeoutAt?.getTime() ?? null,
        acknowledgedAtMs: acknowledgedAt?.getTime() ?? null,
      },
    }),
  );
}

/**
 * Takes the dog's state lock, which serializes its commands with each other, with a collar release
 * and with a session start. The dog is read in a second statement, to be current after a lock wait.
 */
export async function lockCommandTarget(
  db: Database,
  dogId: string,
): Promise<CommandTarget | undefined> {
  await db.selectFrom('dogStates').select('dogId').where('dogId', '=', dogId).forUpdate().execute();
  return db
    .selectFrom('dogs')
    .leftJoin('collars', 'collars.dogId', 'dogs.id')
    .select(['dogs.name', 'dogs.birthDate', 'dogs.weightKg', 'collars.id as collarId'])
    .where('dogs.id', '=', dogId)
    .executeTakeFirst();
}

/** Returns false when the id is already in use. */
export async function insertCommand(
  db: Database,
  { pairedCollarId, progress, ...columns }: StoredCommand,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('commands')
    .values({ ...columns, ...buildProgressColumns(progress) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateCommandProgress(
  db: Database,
  commands: StoredCommand[],
): Promise<void> {
  const rows = commands.map(({ id, progress }) => ({ id, ...buildProgressColumns(progress) }));
  await sql`
    UPDATE commands SET
      status = input.status, failure_reason = input."failureReason", revision = input.revision,
      is_timed_out = input."isTimedOut", timeout_at = input."timeoutAt",
      acknowledged_at = input."acknowledgedAt"
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input (
      id uuid, status text, "failureReason" text, revision integer,
      "isTimedOut" boolean, "timeoutAt" timestamptz, "acknowledgedAt" timestamptz
    )
    WHERE commands.id = input.id
  `.execute(db);
}

export async function findCommand(db: Database, id: string): Promise<StoredCommand | undefined> {
  return (await readCommands(db.selectFrom('commands').where('id', '=', id))).at(0);
}

/** Lists a dog's commands, newest first. */
export function listDogCommands(
  db: Database,
  dogId: string,
  { kind, limit }: { kind?: Command['kind']; limit: number },
): Promise<StoredCommand[]> {
  let query = db.selectFrom('commands').where('dogId', '=', dogId);
  if (kind) query = query.where('kind', '=', kind);
  return readCommands(query.orderBy('createdAt', 'desc').limit(limit));
}

/** Lists undelivered commands that expire after `now`, oldest first. */
export function listQueuedCommands(
  db: Database,
  collarIds: string[],
  now: Date,
): Promise<StoredCommand[]> {
  return readCommands(
    db
      .selectFrom('commands')
      .where('collarId', '=', sql<string>`ANY(${collarIds})`)
      .where('status', '=', 'queued')
      .where('expiresAt', '>', now)
      .orderBy('createdAt'),
  );
}

export function lockCommands(db: Database, ids: string[]): Promise<StoredCommand[]> {
  return readCommands(
    db
      .selectFrom('commands')
      .where('id', '=', sql<string>`ANY(${ids})`)
      .orderBy('id')
      .forUpdate(),
  );
}

/** Skips rows that another transaction holds; the next sweep sees them again. */
export function lockTimedOutCommands(
  db: Database,
  now: Date,
  limit: number,
): Promise<StoredCommand[]> {
  return readCommands(
    db
      .selectFrom('commands')
      .where('timeoutAt', '<=', now)
      .orderBy('timeoutAt')
      .limit(limit)
      .forUpdate()
      .skipLocked(),
  );
}
