import { randomUUID } from 'node:crypto';

import { listLocalDays } from '@roamwell/api/core/localDays';
import {
  addDays,
  createSeries,
  evaluateReminders,
  getRequiredRange,
  getStateCode,
  summarizeDay,
} from '@roamwell/domain/health';
import fc from 'fast-check';
import { expect, it } from 'vitest';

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
