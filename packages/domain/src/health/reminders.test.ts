import { randomUUID } from 'node:crypto';

import { createSampleSeries } from '@roamwell/dev/activity/sampleSeries';
import {
  createDaySamples,
  RAISED_REST_PLANS,
  repeatPlan,
  RESTFUL_DAY,
  USUAL_DAY,
} from '@roamwell/test/support/activityPlans';
import { describe, expect, it } from 'vitest';

import {
  addDays,
  buildChartGuide,
  buildReminderText,
  computeBaseline,
  createLocalDay,
  evaluateReminders,
  summarizeDay,
} from './index';

const getDate = (dayIndex) => addDays('2026-06-01', dayIndex);

function summarizePlans(plans) {
  const days = plans.map((_, index) => createLocalDay(getDate(index), 'UTC'));
  const samples = plans.flatMap((plan, index) => createDaySamples(getDate(index), 'UTC', plan));
  const series = createSampleSeries(days, samples);
  return days.map((day) => summarizeDay(series, day, Infinity));
}

function evaluatePlans(plans, reminders = []) {
  const days = summarizePlans(plans);
  return evaluateReminders(
    { days, reminders },
    days.map(({ date }) => date),
    randomUUID,
  );
}

/** 14 days of the usual plan, then one day for each of `changes`. */
function createPlans(changes, usualOverrides = {}) {
  const usualDay = { ...USUAL_DAY, ...usualOverrides };
  return [...repeatPlan(14, usualDay), ...changes.map((change) => ({ ...usualDay, ...change }))];
}

const listMetrics = (plans) => evaluatePlans(plans).map(({ metric }) => metric);
/** Keeps the usual 920 minutes of wear, and the usual 40 of running and jumping. */
const createActiveDay = (activeMinutes) => ({
  walk: activeMinutes - 40,
  rest: 920 - activeMinutes,
});

describe('baseline', () => {
  const getBaseline = (plans) => computeBaseline(summarizePlans(plans), getDate(plans.length - 1));

  it('is collecting with 6 valid days and ready with 7', () => {
    const plans = RAISED_REST_PLANS.slice(-7);
    expect(getBaseline(plans.slice(1))).toMatchObject({ validDayCount: 6, baseline: null });
    expect(listMetrics(plans.slice(1))).toEqual([]);
    expect(getBaseline(plans)).toMatchObject({
      validDayCount: 7,
      baseline: { restMinutes: 720, activeMinutes: 200, dayCount: 5, endDate: getDate(4) },
    });
    expect(listMetrics(plans)).toEqual(['rest']);
  });

  it('counts a day with 600 samples and not one with 599', () => {
    expect(getBaseline([{ rest: 599 }, { rest: 600 }]).validDayCount).toBe(1);
  });

  it('averages the valid days among the 14 before the last two', () => {
    const plans = [{ rest: 1400 }, { rest: 850 }, { rest: 100 }, ...RAISED_REST_PLANS];
    expect(getBaseline(plans)).toMatchObject({
      validDayCount: 15,
      baseline: { restMinutes: 730, dayCount: 13, startDate: getDate(1), endDate: getDate(14) },
    });
  });

  it('gives a usual range of 1.5 standard deviations', () => {
    const days = summarizePlans([700, 740, 700, 740, 700, 740, 900, 900].map((rest) => ({ rest })));
    expect(buildChartGuide({ days, reminders: [] }, 'rest', getDate(7))).toEqual({
      baseline: 720,
      usualLow: 690,
      usualHigh: 750,
      warningThreshold: 936,
      isFrozen: false,
      startDate: getDate(0),
      endDate: getDate(5),
    });
  });
});

describe('thresholds', () => {
  it.each([
    ['above 130% for two days', [937, 937], ['rest']],
    ['at exactly 130% on one of them', [937, 936], []],
    ['above 130% for one day', [720, 1100], []],
    ['above 130% on days that are not consecutive', [1100, 720, 1100], []],
    ['above 130% on both sides of an invalid day', [1100, 100, 1100], []],
  ])('rest %s', (_name, restMinutes, expectedMetrics) => {
    expect(listMetrics(createPlans(restMinutes.map((rest) => ({ rest }))))).toEqual(
      expectedMetrics,
    );
  });

  it.each([
    ['below 50%', createActiveDay(99), ['activity']],
    ['at exactly 50%', createActiveDay(100), []],
    ['low with exactly 80% of the wear time', { walk: 10, rest: 686 }, ['activity']],
    ['low with less wear time', { walk: 10, rest: 685 }, []],
  ])('activity %s', (_name, change, expectedMetrics) => {
    expect(listMetrics(createPlans([change]))).toEqual(expectedMetrics);
  });

  // The first of the three days is part of the baseline: (13 × 205 + 135) / 14 = 200.
  it.each([
    ['30% down for three days', [135, 140, 140], ['activityTrend']],
    ['less than 30% down on the third day', [135, 140, 141], []],
    ['30% down for two days', [135, 135], []],
  ])('active minutes %s', (_name, activeMinutes, expectedMetrics) => {
    const plans = createPlans(activeMinutes.map(createActiveDay), createActiveDay(205));
    expect(listMetrics(plans)).toEqual(expectedMetrics);
  });

  // The first night is part of the baseline: (13 × 2 + 9) / 14 = 2.5.
  it.each([
    ['exactly doubled', 2, [9, 5, 5], ['nightInterruptions']],
    ['less than doubled', 2, [9, 5, 4], []],
    ['three a night from none', 0, [3, 3, 3], ['nightInterruptions']],
    ['two a night from none', 0, [2, 2, 2], []],
    ['high for two nights', 0, [6, 6], []],
  ])('night interruptions %s', (_name, usualCount, counts, expectedMetrics) => {
    const changes = counts.map((interruptionCount) => ({ interruptionCount }));
    expect(listMetrics(createPlans(changes, { interruptionCount: usualCount }))).toEqual(
      expectedMetrics,
    );
  });

  it.each([
    ['70% down for two days', {}, { run: 12, jump: 0 }, 2, true],
    ['less than 70% down', {}, { run: 12, jump: 1 }, 2, false],
    ['down for one day', {}, { run: 0, jump: 0 }, 1, false],
    ['down from 10 minutes', { run: 10, jump: 0 }, { run: 0 }, 2, true],
    ['down from 9 minutes', { run: 9, jump: 0 }, { run: 0 }, 2, false],
    ['down with half the walking', {}, { run: 0, jump: 0, walk: 80 }, 2, true],
    ['down with less walking', {}, { run: 0, jump: 0, walk: 79 }, 2, false],
  ])('run and jump minutes %s', (_name, usualOverrides, change, dayCount, isExpected) => {
    const plans = createPlans(repeatPlan(dayCount, change), usualOverrides);
    expect(listMetrics(plans).includes('mobility')).toBe(isExpected);
  });

  it('raises nothing for a collar that always reports rest', () => {
    expect(listMetrics(repeatPlan(20, { rest: 1440 }))).toEqual([]);
  });
});

describe('lifecycle', () => {
  it('keeps one reminder open against its frozen baseline through a sustained change', () => {
    const plans = createPlans(repeatPlan(25, RESTFUL_DAY));
    const reminders = evaluatePlans(plans);
    expect(reminders).toMatchObject([{ status: 'open', date: getDate(15), recoveryDayCount: 0 }]);
    expect(
      buildChartGuide({ days: summarizePlans(plans), reminders }, 'rest', getDate(38)),
    ).toMatchObject({ baseline: 720, warningThreshold: 936, isFrozen: true });
  });

  it.each([
    ['stays open after one usual day', [USUAL_DAY], 'open', 1],
    ['recovers after two usual days', repeatPlan(2), 'recovered', 2],
    ['restarts recovery after a relapse', [USUAL_DAY, RESTFUL_DAY], 'open', 0],
    ['does not recover while the collar is off', [{}, {}, {}], 'open', 0],
    ['does not recover through short wear', repeatPlan(2, { rest: 700 }), 'open', 0],
  ])('%s', (_name, laterPlans, status, recoveryDayCount) => {
    expect(evaluatePlans([...RAISED_REST_PLANS, ...laterPlans])).toMatchObject([
      { status, recoveryDayCount },
    ]);
  });

  it('opens a second reminder for a second episode, and repeats neither', () => {
    const plans = [...RAISED_REST_PLANS, ...repeatPlan(3), ...repeatPlan(2, RESTFUL_DAY)];
    const reminders = evaluatePlans(plans);
    expect(reminders.map(({ status }) => status)).toEqual(['recovered', 'open']);
    expect(evaluatePlans(plans, reminders)).toEqual(reminders);
  });

  it('compares with the accepted days after a new normal, with no blind period', () => {
    const [reminder] = evaluatePlans(RAISED_REST_PLANS);
    const accepted = [{ ...reminder, status: 'newNormal', closedDate: reminder.date }];
    expect(evaluatePlans([...RAISED_REST_PLANS, ...repeatPlan(20, RESTFUL_DAY)], accepted)).toEqual(
      accepted,
    );

    const furtherRise = repeatPlan(2, { rest: 1320, walk: 80, run: 40 });
    expect(evaluatePlans([...RAISED_REST_PLANS, ...furtherRise], accepted)[1]).toMatchObject({
      metric: 'rest',
      evidence: { baseline: { value: 1008 } },
    });
  });
});

it.each([
  [1104, false],
  [1105, true],
  [736, false],
  [735, true],
])('mentions wear time of %i minutes against 920: %s', (wearMinutes, isMentioned) => {
  const [{ metric, evidence }] = evaluatePlans(RAISED_REST_PLANS);
  const days = evidence.days.map((day) => ({ ...day, wearMinutes }));
  const { message } = buildReminderText({ metric, evidence: { ...evidence, days } }, 'Biscuit');
  expect(message).toContain('16 h 48 min a day for two days, 40% above the usual 12 h.');
  expect(message.includes('The collar was worn')).toBe(isMentioned);
});
