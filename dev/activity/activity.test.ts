import { randomUUID } from 'node:crypto';

import { listLocalDays } from '@roamwell/api/core/localDays';
import { uplinkMessageSchema } from '@roamwell/contracts/collarMessages';
import {
  addDays,
  createSeries,
  evaluateReminders,
  getRequiredRange,
  getStateCode,
  summarizeDay,
} from '@roamwell/domain/health';
import { getPosition } from '@roamwell/test/support/coordinates';
import { createConfigMessage } from '@roamwell/test/support/firmwareHarness';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createCollarDevice, STEP_DURATION_MS } from '../collar/device';
import { generateDaySamples } from './dailyRhythm';
import { getSeedRhythm } from './demoRhythms';

function evaluateSeed(dogName, today, seed) {
  const localDays = listLocalDays(addDays(today, -45), addDays(today, -1), 'America/Chicago');
  const series = createSeries(getRequiredRange(localDays));
  for (const [index, day] of localDays.entries()) {
    for (const { minute, state } of generateDaySamples(
      day,
      getSeedRhythm(dogName, 45 - index),
      seed,
    )) {
      series.states[minute - series.startMinute] = getStateCode(state);
    }
  }
  const days = localDays.map((day) => summarizeDay(series, day, Infinity));
  const dates = days.map(({ date }) => date);
  const reminders = evaluateReminders({ days, reminders: [] }, dates, randomUUID);
  return { days, metrics: reminders.map(({ metric }) => metric) };
}

it('gives the steady dog no reminder and the injured dog a warning, on any date', () => {
  const property = fc.property(fc.nat(365), fc.nat(0xffffff), (dayOffset, seed) => {
    const today = addDays('2027-01-01', dayOffset);
    const { days, metrics } = evaluateSeed('Maple', today, seed);
    expect(metrics).toEqual([]);
    expect(days.filter(({ wearMinutes }) => wearMinutes < 1400).length).toBeGreaterThan(20);
    expect(evaluateSeed('Scout', today, seed).metrics).toContain('activity');
  });
  fc.assert(property, { seed: 45, numRuns: 20 });
});

it('buffers one sample per worn minute and sends a backlog as one message', () => {
  let nowMs = Date.parse('2027-01-07T10:00:00Z');
  const clock = { getNow: () => new Date(nowMs) };
  const device = createCollarDevice({ clock, seed: 1, home: getPosition(40, 40) });
  device.handleDownlink(createConfigMessage({ configVersion: 1 }));
  for (const isCharging of [false, false, true, false, false]) {
    device.updateHardware({ isCharging });
    for (let index = 0; index < 60; index++, nowMs += STEP_DURATION_MS) device.advanceStep();
  }

  const messages = [];
  for (let uplink; (uplink = device.firmware.getNextUplink()); uplink.confirmDelivery()) {
    messages.push(uplinkMessageSchema.parse(uplink.message));
  }
  expect(messages.filter(({ type }) => type === 'activitySamples')).toMatchObject([
    { samples: [0, 1, 3].map((minute) => ({ minuteTs: `2027-01-07T10:0${minute}:00.000Z` })) },
  ]);
});
