import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,packages,dev,test}/**/*.test.ts'],
    // These need RabbitMQ: see `npm run test:rabbitmq`.
    exclude: [...configDefaults.exclude, 'test/transport/rabbitmq/**'],
    testTimeout: 120_000,
    // DROP DATABASE waits for a checkpoint, which is slow on a busy disk.
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 40_000, interval: 20 } },
  },
});
