import pg from 'pg';

/**
 * - `invalidData`: PostgreSQL refuses a value, so a retry would fail again.
 * - `processing`: the input may be the cause, and a retry could succeed.
 * - `unavailable`: no transaction can commit now.
 */
type FailureKind = 'invalidData' | 'processing' | 'unavailable';

/** Keyed by SQLSTATE, or by its class. */
const FAILURE_KINDS: Record<string, FailureKind | undefined> = {
  21: 'processing', // cardinality violation
  22: 'invalidData', // data exception
  23: 'invalidData', // integrity constraint violation
  // No valid message causes these two. A race or a newer schema does, so the message must be kept.
  23502: 'processing', // not-null violation
  23503: 'processing', // foreign key violation
  40: 'processing', // transaction rollback, such as a deadlock
  54: 'processing', // program limit exceeded
};

/** Connection, resource, operator and system errors, a read-only standby, and an idle timeout. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|58|25006|25P03)/;

/** The input is not the cause, so it must be kept and tried again later. */
export class UnavailableError extends Error {}

/** A transaction that fails with this error may still have committed. */
export class DatabaseUnavailableError extends UnavailableError {
  readonly code: string | undefined;

  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`PostgreSQL is unavailable (${message || code})`, { cause });
    this.code = code;
  }
}

/** Tells an outage from a failure of the statement itself. */
export function convertQueryError(error: unknown): unknown {
  const isOutage =
    error instanceof pg.DatabaseError
      ? OUTAGE_SQLSTATE_PATTERN.test(String(error.code))
      : // The driver reports a lost connection as a plain Error.
        !(error instanceof TypeError || error instanceof RangeError);
  return isOutage ? new DatabaseUnavailableError(error) : error;
}

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof pg.DatabaseError) {
    const sqlState = String(error.code);
    return FAILURE_KINDS[sqlState] ?? FAILURE_KINDS[sqlState.slice(0, 2)] ?? 'unavailable';
  }
  return error instanceof UnavailableError ? 'unavailable' : 'processing';
}
