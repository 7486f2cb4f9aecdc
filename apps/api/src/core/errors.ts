import type { ErrorBody } from '@roamwell/contracts/common';

type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** A refused request. `message` is text for the app's user. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export class InvalidInputError extends RequestError {
  constructor(message: string, details?: ErrorDetails) {
    super(422, 'invalidInput', message, details);
  }
}

export class ForbiddenError extends RequestError {
  constructor(message = 'Only the household owner has permission to do this') {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends RequestError {
  constructor(recordName: string) {
    super(404, 'notFound', `We couldn't find that ${recordName}`);
  }
}
