import { expect, test } from 'vitest';

import { readSettings, settingsSchema, splitUrlList } from './settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/roamwell',
  PUBLIC_URL: ' https://roamwell.example.com/ ',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Roamwell <alerts@example.com>',
};

test('defaults every setting except the four required ones', () => {
  expect(readSettings(settingsSchema, { ...environment, PORT: '' })).toMatchObject({
    publicUrl: 'https://roamwell.example.com',
    host: '127.0.0.1',
    port: 3000,
    mqttPort: 1883,
  });
});

test('splits a list of addresses, and keeps a comma in a password', () => {
  const urls = ['amqps://user:a,b@one', 'amqps://user:a,b@two:5000'];
  const settings = readSettings(settingsSchema, { ...environment, RABBITMQ_URL: urls.join(', ') });
  expect(splitUrlList(settings.rabbitmqUrl)).toEqual(urls);
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL is missing: set it to an address such as postgres:/],
  [
    { DATABASE_URL: 'mysql://localhost' },
    /^DATABASE_URL is invalid: set it to an address such as postgres:/,
  ],
  [{ RABBITMQ_URL: 'amqp://one,two' }, /^RABBITMQ_URL is invalid: set it to an address/],
  [{ RABBITMQ_URL: 'amqp://one,http://two' }, /^RABBITMQ_URL is invalid: set it to an address/],
  [{ MAIL_FROM: 'Roamwell' }, /^MAIL_FROM is invalid: set it to a sender/],
  [{ MQTT_PORT: '70000' }, /^MQTT_PORT is invalid: set it to a port from 0 to 65535\.$/],
])('names the variable and the fix for %o', (overrides, expectedMessage) => {
  expect(() => readSettings(settingsSchema, { ...environment, ...overrides })).toThrow(
    expectedMessage,
  );
});
