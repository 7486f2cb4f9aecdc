import { expect, test } from 'vitest';

import { StartupError, waitForListener } from './startupError';

test('keeps a message that quotes OpenSSL on one line', () => {
  const { message } = new StartupError('Cannot connect (wrong version number:\n): correct it.');
  expect(message).toBe('Cannot connect (wrong version number:): correct it.');
});

test("names the listener's own host setting", async () => {
  const error = Object.assign(new Error('EADDRNOTAVAIL'), { syscall: 'listen' });
  await expect(
    waitForListener(Promise.reject(error), 'INTERNAL_PORT', 9464, 'INTERNAL_HOST'),
  ).rejects.toThrow('check INTERNAL_HOST and INTERNAL_PORT.');
});
