import { MINUTE_MS } from '@roamwell/domain/time';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { createAlert } from '../support/alerts';
import { getPosition } from '../support/coordinates';
import { findFreePorts } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';
import { createTrackedDog } from '../support/trackedDog';

const [internalPort] = await findFreePorts(1);
const server = await startTestServer({ internalPort });
afterAll(() => server.close());
const metricsUrl = `http://127.0.0.1:${internalPort}/metrics`;

function simulateBrokerOutage() {
  const isAvailable = vi.spyOn(server.context.broker, 'isAvailable').mockReturnValue(false);
  onTestFinished(() => isAvailable.mockRestore());
  return isAvailable;
}

test('counts requests by route pattern, and uplinks by outcome', async () => {
  const { dog, collar } = await createTrackedDog(server);
  await collar.sendFix(getPosition(50, 50));
  await collar.sendMessage('{');

  await fetch(metricsUrl);
  const metrics = await (await fetch(metricsUrl)).text();

  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'roamwell_http_request_duration_seconds_count{method="GET",route="/dogs/:id",status="200"} 1',
      'roamwell_ingest_duration_seconds_count 3',
      'roamwell_ingest_invalid_messages_total 1',
      'roamwell_broker_available 1',
      'roamwell_notification_lag_seconds 0',
    ]),
  );
  expect(metrics).not.toContain(dog.id);
});

test('serves the process metrics, except those that visit every socket', async () => {
  const metrics = await (await fetch(metricsUrl)).text();
  expect(metrics).toMatch(/^process_resident_memory_bytes \d+$/m);
  expect(metrics).not.toMatch(/open_fds|active_handles|active_resources/);
});

test.each([
  ['GET', '/metrics'],
  ['POST', '/rabbitmq/user'],
])('does not serve %s %s on the public port', async (method, path) => {
  expect((await fetch(server.baseUrl + path, { method })).status).toBe(404);
});

test('is live but not ready while the broker is unavailable', async () => {
  simulateBrokerOutage();
  const response = await fetch(`${server.baseUrl}/healthz`);
  expect([response.status, (await response.json()).code]).toEqual([503, 'brokerUnavailable']);
  expect((await fetch(`${server.baseUrl}/livez`)).status).toBe(200);
});

test('retries a push that was due during a broker outage', async () => {
  const { dog } = await createTrackedDog(server);
  const isAvailable = simulateBrokerOutage();
  const { id } = await createAlert(server, dog);
  const countAttempts = () => server.sentPushes.filter(({ alert }) => alert.id === id).length;
  await expect.poll(countAttempts).toBeGreaterThan(0);

  isAvailable.mockRestore();
  await expect.poll(countAttempts).toBe(countAttempts() + 1);
});

test('raises no offline alert for silence during a broker outage', async () => {
  const { getStatus, listAlertKinds } = await createTrackedDog(server);
  const isAvailable = simulateBrokerOutage();
  await expect.poll(() => isAvailable.mock.calls.length).toBeGreaterThan(0);

  server.clock.advanceTime(11 * MINUTE_MS);

  await expect.poll(getStatus).toMatchObject({ displayState: 'offline' });
  expect(await listAlertKinds()).toEqual([]);
});
