import pg from 'pg';

/**
 * - `invalidData`: PostgreSQL refuses a value, so a retry would fail again.
 * - `processing`: the input may be the cause, and a retry could succeed.
 * - `unavailable`: no transaction can commit now.
 */
type FailureKind = 'invalidData' | 'processing' | 'unavailable';

/** Keyed by SQLSTATE class. */
const FAILURE_KINDS: Record<string, FailureKind | undefined> = {
  21: 'processing', // cardinality violation
  22: 'invalidData', // data exception
  23: 'invalidData', // integrity constraint violation
  40: 'processing', // transaction rollback, such as a deadlock
  54: 'processing', // program limit exceeded
};

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof pg.DatabaseError) {
    return FAILURE_KINDS[String(error.code).slice(0, 2)] ?? 'unavailable';
  }
  // The driver reports a lost connection as a plain Error.
  return error instanceof TypeError || error instanceof RangeError ? 'processing' : 'unavailable';
}
