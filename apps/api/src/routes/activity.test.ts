import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { getHouseholdTopic } from '@roamwell/contracts/topics';
import { DAY_MS, MINUTE_MS } from '@roamwell/domain/time';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { createDaySamples, repeatPlan, USUAL_DAY } from '@roamwell/test/support/activityPlans';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { connectApp } from '@roamwell/test/support/mqttClients';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { runTransaction } from '../core/transaction';
import { runHealthJob } from '../services/health/healthJob';
import { rescheduleHealthJob } from '../services/health/healthSchedule';

const STATES = ['run', 'walk', 'jump', 'rest'];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.setTime('2027-02-10T18:00:00Z'));
afterAll(() => server.close());

const createSample = (time, state = 'rest', steps = 0) => ({
  minuteTs: new Date(time).toISOString(),
  state,
  steps,
});

async function sendSamples(collar, samples) {
  for (let index = 0; index < samples.length; index += 1500) {
    await collar.sendMessage({
      type: 'activitySamples',
      samples: samples.slice(index, index + 1500),
    });
  }
}

describe('samples', () => {
  it('counts a gap as neither rest nor activity', async () => {
    const { collar, getActivity } = await createMonitoredDog(server);
    await sendSamples(collar, [
      createSample('2027-02-10T10:00Z'),
      createSample('2027-02-10T16:00Z'),
    ]);
    const { days, timeline, firstDate } = await getActivity('day');

    expect(days).toMatchObject([
      { date: firstDate, restMinutes: 2, wearMinutes: 2, isValid: false },
    ]);
    expect(timeline.map(({ state }) => state)).toEqual([null, 'rest', null, 'rest', null]);
    expect(timeline.map(({ durationMinutes }) => durationMinutes)).toEqual([600, 1, 359, 1, 119]);
  });

  it('keeps the first sample of a minute, and announces new samples', async () => {
    const { owner, collar, getActivity } = await createMonitoredDog(server);
    const topic = getHouseholdTopic(owner.householdId);
    const app = await connectApp(server, owner, [topic]);
    const samples = [
      createSample('2027-02-10T10:00Z', 'walk', 70),
      createSample('2027-02-10T10:00:30Z', 'run', 200),
    ];
    await sendSamples(collar, samples);
    await sendSamples(collar, samples.toReversed());

    expect((await getActivity('day')).days).toMatchObject([
      { walkMinutes: 1, wearMinutes: 1, steps: 70 },
    ]);
    await expect
      .poll(() => app.getMessages(topic))
      .toContainEqual({ type: 'recordsChanged', resource: 'activity' });
  });

  it('discards samples from the future or older than 30 days, and keeps the others', async () => {
    const { collar, getActivity } = await createMonitoredDog(server);
    const { discardedRecordCount } = server.ingestCounters;
    const times = ['2027-01-11T17:59Z', '2027-01-11T18:05Z', '2027-02-10T18:05Z'];
    await sendSamples(
      collar,
      times.map((time) => createSample(time, 'run', 1e9)),
    );

    expect(server.ingestCounters.discardedRecordCount).toBe(discardedRecordCount + 2);
    expect((await getActivity('day', '2027-01-11')).days).toMatchObject([
      { runMinutes: 1, steps: 65_535 },
    ]);
  });

  it('drops a message with more than 1,500 samples', async () => {
    const { collar, getActivity } = await createMonitoredDog(server);
    const samples = createDaySamples('2027-02-08', 'UTC', { rest: 1501 });
    await collar.sendMessage({ type: 'activitySamples', samples });
    expect(await getActivity('week')).toMatchObject({
      firstDate: null,
      baseline: null,
      means: null,
    });
  });
});

describe('local days', () => {
  it.each([
    ['Europe/Berlin', '2026-10-25', 1500, 25, '2026-10-24T22:00'],
    ['America/New_York', '2027-03-14', 1380, 23, '2027-03-14T05:00'],
    ['America/Santiago', '2026-09-06', 1380, 23, '2026-09-06T04:00'],
    ['America/Havana', '2026-11-01', 1500, 25, '2026-11-01T04:00'],
    ['Australia/Lord_Howe', '2026-10-04', 1410, 24, '2026-10-03T13:30'],
    ['Pacific/Chatham', '2026-09-27', 1380, 24, '2026-09-26T11:15'],
    ['Asia/Kolkata', '2026-10-25', 1440, 24, '2026-10-24T18:30'],
    ['Asia/Kathmandu', '2026-10-25', 1440, 24, '2026-10-24T18:15'],
  ])(
    '%s has, on %s, %i minutes in %i buckets',
    async (timeZone, date, restMinutes, bucketCount, start) => {
      const startMs = Date.parse(`${start}Z`);
      server.clock.setTime(new Date(startMs + 2 * DAY_MS));
      const { collar, getActivity } = await createMonitoredDog(server, timeZone);
      await sendSamples(
        collar,
        Array.from({ length: 1800 }, (_, index) =>
          createSample(startMs + (index - 120) * MINUTE_MS),
        ),
      );
      const { buckets } = await getActivity('day', date);

      expect(buckets).toHaveLength(bucketCount);
      expect(buckets.reduce((sum, bucket) => sum + bucket.restMinutes, 0)).toBe(restMinutes);
      expect((await getActivity('week', date)).buckets[6]).toMatchObject({
        startTs: `${start}:00.000Z`,
        restMinutes,
      });
    },
  );

  it('regroups stored samples and runs the job after a change of time zone', async () => {
    const { owner, collar, sendDays, getActivity, listReminders } =
      await createMonitoredDog(server);
    await sendDays(repeatPlan(10));
    await sendSamples(collar, createDaySamples('2027-02-10', 'UTC', { rest: 900 }));
    await runHealthJob(server.context);
    expect(await listReminders()).toEqual([]);

    await runTransaction(server.context, async (transaction) => {
      const update = transaction.db.updateTable('households').set({ timeZone: 'Australia/Darwin' });
      await update.where('id', '=', owner.householdId).execute();
      await rescheduleHealthJob(transaction, owner.householdId);
    });
    expect((await getActivity('week')).days.slice(-2)).toMatchObject([
      { date: '2027-02-10', restMinutes: 870, activeMinutes: 50, isValid: true },
      { date: '2027-02-11', restMinutes: 30, isValid: false },
    ]);
    await expect.poll(listReminders).toMatchObject([{ metric: 'activity', date: '2027-02-10' }]);
  });

  it('matches a brute-force count by hour, day and month in random time zones', async () => {
    const transitionEnds = [
      ['Europe/London', '2027-03-29'],
      ['America/St_Johns', '2026-11-02'],
      ['America/Santiago', '2027-04-04'],
      ['Australia/Lord_Howe', '2027-04-05'],
      ['Pacific/Chatham', '2027-04-05'],
    ].map(([timeZone, date]) => [timeZone, Date.parse(`${date}T08:00Z`)]);
    const scenarios = fc.tuple(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2028-01-01') }),
    );
    const createRecords = (maxAgeMinutes) =>
      fc.array(
        fc.tuple(
          fc.integer({ min: 1, max: maxAgeMinutes }),
          fc.constantFrom(...STATES),
          fc.nat(400),
        ),
        { minLength: 500, maxLength: 700 },
      );
    const records = fc
      .noBias(fc.tuple(createRecords(2880), createRecords(43_000)))
      .map((lists) => lists.flat());
    const countSamples = (samples) => ({
      ...Object.fromEntries(
        STATES.map((state) => [
          `${state}Minutes`,
          samples.filter((sample) => sample.state === state).length,
        ]),
      ),
      steps: samples.reduce((sum, { steps }) => sum + steps, 0),
    });

    const property = fc.asyncProperty(
      scenarios,
      records,
      async ([timeZone, nowMs], sampleRecords) => {
        server.clock.setTime(new Date(nowMs));
        const { collar, getActivity } = await createMonitoredDog(server, timeZone);
        const samples = sampleRecords.map(([ageMinutes, state, steps]) =>
          createSample((Math.floor(nowMs / MINUTE_MS) - ageMinutes) * MINUTE_MS, state, steps),
        );
        await sendSamples(collar, samples);
        await collar.close();

        // Gives "2027-04-04 02 GMT+13:45", so a date is a prefix of each of its hours.
        const hourFormat = new Intl.DateTimeFormat('sv', {
          timeZone,
          year: 'numeric',
          month: '2-digit',
          day: '2-digit',
          hour: '2-digit',
          timeZoneName: 'longOffset',
        });
        const getHourKey = (ts) => hourFormat.format(new Date(ts));
        const firstSamples = new Map(
          samples.toReversed().map((sample) => [sample.minuteTs, sample]),
        );
        const keyedSamples = [...firstSamples.values()].map((sample) => ({
          ...sample,
          hourKey: getHourKey(sample.minuteTs),
        }));
        const countMatches = (...prefixes) =>
          countSamples(
            keyedSamples.filter(({ hourKey }) =>
              prefixes.some((prefix) => hourKey.startsWith(prefix)),
            ),
          );
        const sumBuckets = ({ buckets }) =>
          Object.fromEntries(
            Object.keys(countSamples([])).map((key) => [
              key,
              buckets.reduce((sum, bucket) => sum + bucket[key], 0),
            ]),
          );

        const today = getHourKey(nowMs).slice(0, 10);
        const dates = Array.from({ length: 30 }, (_, index) =>
          new Date(Date.parse(today) + (index - 29) * DAY_MS).toISOString().slice(0, 10),
        );
        const month = await getActivity('month', today);
        expect(month.buckets).toMatchObject(dates.map((date) => countMatches(date)));
        expect(sumBuckets(month)).toEqual(countMatches(...dates));
        const day = await getActivity('day', dates[28]);
        expect(day.buckets).toMatchObject(
          day.buckets.map(({ startTs }) => countMatches(getHourKey(startTs))),
        );
        expect(sumBuckets(day)).toEqual(countMatches(dates[28]));
        expect(sumBuckets(day).steps).toBeGreaterThan(0);
      },
    );
    const seed = 20_270_107;
    const examples = fc
      .sample(records, { seed, numRuns: transitionEnds.length })
      .map((sampleRecords, index) => [transitionEnds[index], sampleRecords]);
    await fc.assert(property, { seed, examples, numRuns: 25, endOnFailure: true });
  });
});

it('leaves incomplete days out of the means of both periods', async () => {
  const { sendDays, getActivity } = await createMonitoredDog(server);
  await sendDays([...repeatPlan(7, { ...USUAL_DAY, rest: 800 }), { rest: 599 }, ...repeatPlan(5)]);
  expect(await getActivity('week')).toMatchObject({
    firstDate: '2027-01-28',
    means: { restMinutes: 720, dayCount: 5 },
    previousMeans: { restMinutes: 800, dayCount: 7 },
  });
  expect(await getActivity('month', '1990-01-01')).toMatchObject({
    means: null,
    validDayCount: 12,
  });
});

it('marks a danger incident on its local day', async () => {
  const { collar, getActivity } = await createMonitoredDog(server, 'Asia/Tokyo');
  await collar.sendDanger({ ts: '2027-02-10T17:59:00Z' });
  expect((await getActivity('week')).markers).toMatchObject([
    { kind: 'danger', date: '2027-02-11' },
  ]);
  expect((await getActivity('day', '2027-02-10')).markers).toEqual([]);
});

it('compares today with the usual day up to the same time', async () => {
  server.clock.setTime('2027-02-10T13:00:00Z');
  const { owner, params, collar, sendDays } = await createMonitoredDog(server);
  const getOverview = () => owner.call(activityEndpoints.getHealthOverview, { params });
  await sendSamples(collar, createDaySamples('2027-02-10', 'UTC', { rest: 760, walk: 20 }));
  await sendDays(repeatPlan(6));
  expect(await getOverview()).toMatchObject({
    comparison: 'collecting',
    validDayCount: 6,
    requiredDayCount: 7,
    usualSoFar: null,
  });

  await sendDays(repeatPlan(7));
  expect(await getOverview()).toMatchObject({
    comparison: 'lessActive',
    today: { activeMinutes: 20, wearMinutes: 780, steps: 1200 },
    usualSoFar: { activeMinutes: 60, restMinutes: 720 },
  });
});

it('lets only the owner set a valid goal, and hides the dog from other households', async () => {
  const { owner, params, getActivity } = await createMonitoredDog(server);
  const [member, otherOwner] = [await createMember(server, owner), await createOwner(server)];
  const setGoal = async (account, goalMinutes) =>
    (await account.send(activityEndpoints.setActivityGoal, { params, body: { goalMinutes } }))
      .status;

  expect(await setGoal(owner, 90)).toBe(200);
  expect(await setGoal(member, 60)).toBe(403);
  for (const goalMinutes of [9, 721, 60.5, '60'])
    expect(await setGoal(owner, goalMinutes)).toBe(422);
  expect((await getActivity('day')).goalMinutes).toBe(90);
  for (const endpoint of [activityEndpoints.getActivity, activityEndpoints.getHealthOverview]) {
    expect((await member.send(endpoint, { params })).status).toBe(200);
    expect((await otherOwner.send(endpoint, { params })).status).toBe(404);
  }
});
