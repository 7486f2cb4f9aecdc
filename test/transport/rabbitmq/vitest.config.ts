import { defineConfig } from 'vitest/config';

import baseConfig from '../../../vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/transport/rabbitmq/*.test.ts'],
    exclude: [],
    fileParallelism: false,
    testTimeout: 180_000,
    expect: { ...baseConfig.test.expect, poll: { timeout: 30_000, interval: 50 } },
  },
});
