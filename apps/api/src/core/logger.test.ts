import { expect, test } from 'vitest';

import { createLogger } from './logger';
import { generateSecret } from './secrets';

test("redacts coordinates and secrets from an error's text, and drops its other fields", () => {
  let line = '';
  const logger = createLogger('error', { write: (text) => (line = text) });
  const token = generateSecret();
  const error = new Error(`10.0.0.5:5432 refused {"lat":44.5123,"lng":-93.2456} and ${token}.`);

  logger.error(Object.assign(error, { code: '22P02', detail: 'Row (44.5123)' }), 'Failed');

  expect(JSON.parse(line).err).toMatchObject({
    code: '22P02',
    message: '10.0.0.5:5432 refused {"lat":[redacted],"lng":-[redacted]} and [redacted].',
    stack: expect.stringContaining('logger.test.ts'),
  });
  for (const value of ['44.5', '93.2', token]) expect(line).not.toContain(value);
});
