import type { ErrorBody } from '@roamwell/contracts/common';
import { DATABASE_UNAVAILABLE_CODE } from '@roamwell/contracts/service';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { InvalidInputError, RequestError } from '../core/errors';
import { DatabaseUnavailableError } from '../db/failures';
import { UNAVAILABLE_MESSAGE } from '../services/readiness';

// A schema without its own user text gets zod's message, prefixed with the field that it is about.
z.config({
  customError: (issue) => {
    const defaultMessage = z.config().localeError?.(issue);
    return issue.path?.length && typeof defaultMessage === 'string'
      ? `${issue.path.join('.')}: ${defaultMessage}`
      : undefined;
  },
});

function formatByteCount(byteCount: number): string {
  const kilobyteCount = byteCount / 1024;
  return kilobyteCount < 1024 ? `${kilobyteCount} KB` : `${kilobyteCount / 1024} MB`;
}

function convertValidationError(
  { message, instancePath, params }: FastifySchemaValidationError,
  { body }: FastifyRequest,
): InvalidInputError {
  const path = instancePath.split('/').slice(1);
  const value = path.reduce((parent, key) => Object(parent)[key], body);
  // The schema's own message names a range, which "12.5" appears to be within.
  const isNumberAsText = params.expected === 'number' && typeof value === 'string';
  return new InvalidInputError(
    isNumberAsText ? `Send ${path.join('.')} as a number, not as text` : String(message),
    { field: path[0] || undefined },
  );
}

function convertError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return convertValidationError(error.validation[0], request);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    return new RequestError(413, 'tooLarge', `That is too large to send. The limit is ${limit}.`);
  }
  if (statusCode < 500) return new RequestError(statusCode, 'badRequest', error.message);

  request.log.error(error, 'Request failed');
  if (error instanceof DatabaseUnavailableError) {
    return new RequestError(503, DATABASE_UNAVAILABLE_CODE, UNAVAILABLE_MESSAGE);
  }
  return new RequestError(
    500,
    'internalError',
    'Something went wrong on our side. Please try again.',
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message, details } = convertError(error, request);
  return reply.status(statusCode).send({ code, message, ...details } satisfies ErrorBody);
}
