import { EventEmitter } from 'node:events';

import { expect, test, vi } from 'vitest';

import { createLogger } from '../../core/logger';
import { openAmqpConnection } from './connection';

vi.mock('amqplib', () => ({
  async connect() {
    const model = new EventEmitter();
    return Object.assign(model, {
      createChannel: async () => new EventEmitter(),
      close: async () => model.emit('close'),
    });
  },
}));

function openAfterFailure(message) {
  const startSession = vi.fn().mockRejectedValueOnce(new Error(message));
  return openAmqpConnection(['amqp://rabbitmq'], createLogger('silent'), startSession);
}

test('starts once another replica has finished creating a queue', async () => {
  const connection = await openAfterFailure('NOT_FOUND - home node of durable queue is down');
  expect(connection.getChannel()).toBeDefined();
  await connection.close();
});

test('does not start after any other failure', async () => {
  await expect(openAfterFailure('ACCESS_REFUSED')).rejects.toThrow(
    'Cannot connect to RabbitMQ (ACCESS_REFUSED)',
  );
});
