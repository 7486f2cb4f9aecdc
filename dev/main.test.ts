import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, it } from 'vitest';

/** Holds a port, and drops every connection. */
const listener = createServer((socket) => socket.destroy());

beforeAll(() => once(listener.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void listener.close());

it.each([
  [
    'an invalid setting',
    () => ({ CONSOLE_PORT: 'abc' }),
    /^CONSOLE_PORT is invalid: set it to .*\n$/,
  ],
  ['a port in use', (port) => ({ APP_PORT: port }), /^Port \d+ is in use: .* APP_PORT .*\n$/],
  ['an unreachable database', () => ({}), /^Cannot connect to PostgreSQL .* DATABASE_URL\.\n$/],
])('exits with one line for %s', async (_name, getOverrides, expectedError) => {
  const { port } = listener.address();
  const env = {
    APP_PORT: '0',
    DATABASE_URL: `postgres://test@127.0.0.1:${port}/test`,
    ...getOverrides(port),
  };

  await expect(
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/main.ts'], { env }),
  ).rejects.toMatchObject({ code: 1, stdout: '', stderr: expect.stringMatching(expectedError) });
});
