import { RequestError } from './errors';

// The refusals that several services, or the server and its stand-in, must word alike.

export function createUnauthorizedError(): RequestError {
  return new RequestError(401, 'unauthorized', 'Please sign in again');
}

export function createCredentialsError(): RequestError {
  return new RequestError(401, 'wrongCredentials', "That e-mail address and password don't match");
}

export function createEmailTakenError(): RequestError {
  return new RequestError(
    409,
    'emailTaken',
    'That e-mail address already has an account. Sign in instead.',
    { field: 'email' },
  );
}

export function createExpiredLinkError(): RequestError {
  return new RequestError(
    410,
    'linkExpired',
    'This link has expired or was already used. Ask for a new one.',
  );
}

export function createCollarClaimedError(): RequestError {
  return new RequestError(409, 'collarClaimed', 'Collar is registered to another account');
}
