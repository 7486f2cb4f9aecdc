import type { ErrorBody } from '@roamwell/contracts/common';

import { i18n } from '@/src/i18n';

/** A failed API call. `message` is text for the user. */
export class ApiError extends Error {
  /** Null when the server was not reached, in which case it may still have acted. */
  readonly status: number | null;
  readonly body: ErrorBody | undefined;

  constructor(status: number | null, body?: ErrorBody) {
    super(body?.message ?? i18n.t(status === null ? 'errors.unreachable' : 'errors.unexpected'));
    this.status = status;
    this.body = body;
  }

  /** True when repeating the same call later can succeed. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}
