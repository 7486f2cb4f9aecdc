import { type ChildProcess, fork } from 'node:child_process';
import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { type FenceValidation, validateFence } from '@roamwell/domain/fences';

import { RequestError } from '../../../core/errors';
import { type IdentifiedFence, packFence } from './messages';

/** Validating this many vertices takes a few tens of milliseconds for the worst shape. */
const MAX_INLINE_VERTEX_COUNT = 20_000;

// The entry point is beside this module, both in the source and in the bundle.
const modulePath = fileURLToPath(import.meta.url);
const ENTRY_PATH = join(dirname(modulePath), `validatorProcess${extname(modulePath)}`);

let validator: ChildProcess | undefined;
let previousValidation: Promise<unknown> = Promise.resolve();

function getValidator(): ChildProcess {
  if (validator?.connected && !validator.killed) return validator;
  validator = fork(ENTRY_PATH, {
    cwd: dirname(ENTRY_PATH),
    execArgv: ENTRY_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
  validator.unref();
  validator.channel?.unref();
  return validator;
}

function requestValidation(fences: IdentifiedFence[], timeoutMs: number): Promise<FenceValidation> {
  const child = getValidator();
  let timer: NodeJS.Timeout;
  return new Promise<FenceValidation>((resolve, reject) => {
    timer = setTimeout(() => {
      child.kill('SIGKILL');
      const message = 'This fence has too much detail to check. Remove some corners and try again.';
      reject(new RequestError(422, 'tooComplex', message));
    }, timeoutMs);
    child.on('message', resolve).on('error', reject);
    child.on('exit', (code, signal) =>
      reject(new Error(`The fence validator exited with ${signal ?? code}`)),
    );
    child.send(fences.map(packFence), (error) => error && reject(error));
  }).finally(() => {
    clearTimeout(timer);
    for (const eventName of ['message', 'error', 'exit']) child.removeAllListeners(eventName);
  });
}

/** Runs `validateFence`. Large fences go to a child process, one at a time. */
export async function runFenceValidation(
  fence: IdentifiedFence,
  otherFences: IdentifiedFence[],
  timeoutMs: number,
): Promise<FenceValidation> {
  // The fence is swept once alone, and once with each of the others.
  const vertexCount = otherFences.reduce(
    (sum, { polygon }) => sum + polygon.length + fence.polygon.length,
    fence.polygon.length,
  );
  if (vertexCount <= MAX_INLINE_VERTEX_COUNT) return validateFence(fence, otherFences);
  const validation = previousValidation.then(() =>
    requestValidation([fence, ...otherFences], timeoutMs),
  );
  previousValidation = validation.catch(() => undefined);
  return validation;
}
