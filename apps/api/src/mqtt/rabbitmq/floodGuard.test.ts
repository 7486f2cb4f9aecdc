import { beforeEach, expect, test, vi } from 'vitest';

import { BURST_BYTES } from '../uplinkRate';
import { createFloodGuard } from './floodGuard';

/** One second of the rate limit. */
const content = Buffer.alloc(64 * 1024);
const BURST_COUNT = BURST_BYTES / content.length;
const START_MS = Date.parse('2027-01-01T00:00:00Z');

let nowMs, admitUplink, suspendCollar;
beforeEach(() => {
  nowMs = START_MS;
  suspendCollar = vi.fn().mockResolvedValue(undefined);
  const context = { clock: { getNow: () => new Date(nowMs) }, logger: { warn: vi.fn() } };
  admitUplink = createFloodGuard(context, suspendCollar);
});

function countAdmitted(collarId, messageCount, { intervalMs = 0, redelivered = false } = {}) {
  return Array.from({ length: messageCount }, (_, index) => {
    const headers = { timestamp_in_ms: nowMs - (messageCount - index) * intervalMs };
    return admitUplink(collarId, { content, fields: { redelivered }, properties: { headers } });
  }).filter(Boolean).length;
}

test('admits one burst per collar, and then the refill rate', () => {
  expect(countAdmitted('first', BURST_COUNT + 5)).toBe(BURST_COUNT);
  expect(countAdmitted('second', 1)).toBe(1);
  nowMs += 8000;
  expect(countAdmitted('first', 10)).toBe(3);
});

test('suspends a collar at once, and then until the refill has covered its excess', async () => {
  countAdmitted('first', BURST_COUNT + 40);
  await expect
    .poll(() => suspendCollar.mock.calls)
    .toEqual([
      ['first', new Date(START_MS + 10_000)],
      ['first', new Date(START_MS + 40_000)],
    ]);
});

test('admits a collar a minute after a flood of any size', async () => {
  countAdmitted('first', BURST_COUNT * 20);
  await expect
    .poll(() => suspendCollar.mock.lastCall)
    .toEqual(['first', new Date(START_MS + 60_000)]);
  nowMs += 62_000;
  expect(countAdmitted('first', 1)).toBe(1);
});

test.each([
  ['arrived within the rate while no replica consumed them', { intervalMs: 1000 }],
  ['are redelivered', { redelivered: true }],
])('admits any number of messages that %s', (_, options) => {
  expect(countAdmitted('first', BURST_COUNT * 3, options)).toBe(BURST_COUNT * 3);
  expect(suspendCollar).not.toHaveBeenCalled();
});
