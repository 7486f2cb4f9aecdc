import { readSettings, settingsSchema } from '@roamwell/api/core/settings';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../support/testServer';

test.each([
  ['no proxy', undefined, [422, 429, 429]],
  ['another proxy', '192.0.2.0/24', [422, 429, 429]],
  ['this proxy', '192.0.2.0/24, 127.0.0.1', [422, 422, 429]],
])('limits by the right address when it trusts %s', async (_, trustedProxies, expectedCodes) => {
  const server = await startTestServer({ trustedProxies, addressRateLimit: 1 });
  onTestFinished(() => server.close());

  const statusCodes = [];
  // In the last header, the first client has put an address of its own choice before its real one.
  for (const addresses of ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1']) {
    const options = { method: 'POST', headers: { 'x-forwarded-for': addresses } };
    statusCodes.push((await fetch(`${server.baseUrl}/auth/login`, options)).status);
  }
  expect(statusCodes).toEqual(expectedCodes);
});

test.each(['true', 'proxy.example.com', '0.0.0.0/0'])('refuses TRUSTED_PROXIES=%s', (value) => {
  const schema = settingsSchema.pick({ trustedProxies: true });
  expect(() => readSettings(schema, { TRUSTED_PROXIES: value })).toThrow(
    /^TRUSTED_PROXIES is invalid: set it to your proxies' IP addresses/,
  );
});
