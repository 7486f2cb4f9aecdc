import { dogEndpoints } from '@roamwell/contracts/dogs';
import { activityEndpoints } from '@roamwell/contracts/healthActivity';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { DAY_MS } from '@roamwell/domain/time';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import {
  createDaySamples,
  RAISED_REST_PLANS,
  repeatPlan,
  RESTFUL_DAY,
  USUAL_DAY,
} from '@roamwell/test/support/activityPlans';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { listJobDogs, updateSchedules } from '../../repositories/healthStates';
import { deliverDueNotifications } from '../alerts/notifications';
import { runDueHealthJobs, runHealthJob } from './healthJob';

const INACTIVE_DAY = { rest: 720, walk: 60 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.setTime('2027-02-10T03:00:00Z'));
afterAll(() => server.close());

const runDueJobs = () => runDueHealthJobs(server.context, new AbortController().signal);

async function createEvaluatedDog(plans) {
  const monitored = await createMonitoredDog(server);
  await monitored.sendDays(plans);
  await runHealthJob(server.context);
  return monitored;
}

function listHeldNotifications(dog) {
  return server.context.db
    .selectFrom('notifications')
    .innerJoin('alerts', 'alerts.id', 'alertId')
    .select('channel')
    .where('dogId', '=', dog.id)
    .where('kind', '=', 'health')
    .execute();
}

it('creates one reminder and one alert when run concurrently and again', async () => {
  const { sendDays, listReminders, listHealthAlerts } = await createMonitoredDog(server);
  await sendDays(RAISED_REST_PLANS);
  await Promise.all([1, 2, 3].map(() => runHealthJob(server.context)));
  const reminders = await listReminders();

  expect(await runHealthJob(server.context)).toMatchObject({ reminderCount: 0 });
  expect(reminders).toHaveLength(1);
  expect(await listReminders()).toEqual(reminders);
  expect(await listHealthAlerts()).toHaveLength(1);
});

it('runs after local midnight, and holds the push and the e-mail until 08:00', async () => {
  server.clock.setTime('2027-02-10T23:50:00+05:45');
  const { owner, dog, collar, sendDays, listReminders } = await createMonitoredDog(
    server,
    'Asia/Kathmandu',
  );
  await sendDays(RAISED_REST_PLANS.slice(0, -1));
  const samples = createDaySamples('2027-02-10', 'Asia/Kathmandu', RESTFUL_DAY);
  await collar.sendMessage({ type: 'activitySamples', samples });
  await runHealthJob(server.context);
  expect(await listReminders()).toEqual([]);

  server.clock.setTime('2027-02-11T00:05:00+05:45');
  await expect.poll(listReminders).toMatchObject([{ date: '2027-02-10' }]);
  const [{ id, title }] = await listReminders();
  const countDeliveries = () => [
    server.sentPushes.filter(({ alert }) => alert.dogId === dog.id && alert.kind === 'health')
      .length,
    server.sentMail.filter(({ to, subject }) => to === owner.user.email && subject === title)
      .length,
  ];

  server.clock.setTime('2027-02-11T07:59:00+05:45');
  await deliverDueNotifications(server.context, 'push');
  await deliverDueNotifications(server.context, 'email');
  expect(countDeliveries()).toEqual([0, 0]);

  server.clock.setTime('2027-02-11T08:00:15+05:45');
  await expect.poll(countDeliveries).toEqual([1, 1]);
  expect(server.sentMail.some(({ text }) => text.includes(`/health/reminders/${id}`))).toBe(true);
});

it('catches up on the days that passed while the server was down', async () => {
  const { dog, sendDays, listReminders } = await createMonitoredDog(server);
  await sendDays([...repeatPlan(12), ...repeatPlan(9, RESTFUL_DAY)]);
  const stoppedAt = new Date('2027-02-01T00:05:00Z');
  await server.context.db
    .updateTable('healthStates')
    .set({ evaluatedUntil: stoppedAt, dueAt: stoppedAt })
    .where('dogId', '=', dog.id)
    .execute();
  await server.restart();

  await expect
    .poll(listReminders)
    .toMatchObject([
      { date: '2027-02-02', status: 'open', evidence: { baseline: { value: 720 } } },
    ]);
});

it('judges late samples once their upload has settled', async () => {
  const { sendDays, listReminders } = await createEvaluatedDog([...repeatPlan(12), {}, {}]);
  await sendDays(repeatPlan(2, RESTFUL_DAY));
  await runDueJobs();
  expect(await listReminders()).toEqual([]);

  server.clock.advanceTime(30_000);
  await expect.poll(listReminders).toMatchObject([{ metric: 'rest', status: 'open' }]);
});

it('withdraws a reminder and its held notifications when late samples refute it', async () => {
  const { dog, sendDays, listReminders, getActivity } = await createEvaluatedDog([
    ...repeatPlan(10),
    INACTIVE_DAY,
  ]);
  expect(await listHeldNotifications(dog)).toHaveLength(2);

  await sendDays([USUAL_DAY]);
  await runHealthJob(server.context);
  expect(await listReminders()).toMatchObject([{ metric: 'activity', status: 'corrected' }]);
  expect(await listHeldNotifications(dog)).toEqual([]);
  expect((await getActivity('week')).markers).toEqual([]);
});

it('does not commit a run that a late sample overtook', async () => {
  const { dog, sendDays } = await createMonitoredDog(server);
  const { db } = server.context;
  const jobDog = (await listJobDogs(db, undefined, 100)).find(({ dogId }) => dogId === dog.id);
  await sendDays([USUAL_DAY]);
  expect(await updateSchedules(db, [{ ...jobDog, dueAt: server.clock.getNow() }])).toEqual([]);
});

it('closes a recovered reminder and opens the next in one run, listing the open one first', async () => {
  const { sendDays, listReminders, listHealthAlerts } = await createEvaluatedDog(RAISED_REST_PLANS);
  server.clock.advanceTime(5 * DAY_MS);
  await sendDays([...repeatPlan(3), ...repeatPlan(2, RESTFUL_DAY)]);
  await runHealthJob(server.context);

  expect(await listReminders()).toMatchObject([
    { status: 'open', recovery: { dayCount: 0 } },
    { status: 'recovered', closedDate: '2027-02-11', recovery: { dayCount: 2 } },
  ]);
  expect(await listHealthAlerts()).toHaveLength(2);
});

it('lets only the owner accept a new normal, which moves the baseline', async () => {
  const { owner, sendDays, listReminders, getActivity } =
    await createEvaluatedDog(RAISED_REST_PLANS);
  const [reminder] = await listReminders();
  const input = { params: { id: reminder.id } };
  const [member, otherOwner] = [await createMember(server, owner), await createOwner(server)];
  expect((await otherOwner.send(reminderEndpoints.getReminder, input)).status).toBe(404);
  expect((await otherOwner.send(reminderEndpoints.acceptNewNormal, input)).status).toBe(404);
  expect((await member.send(reminderEndpoints.acceptNewNormal, input)).status).toBe(403);
  expect(await member.call(reminderEndpoints.getReminder, input)).toEqual(reminder);

  const accepted = await owner.call(reminderEndpoints.acceptNewNormal, input);
  expect(accepted).toMatchObject({ status: 'newNormal', closedDate: '2027-02-09' });
  server.clock.advanceTime(2 * DAY_MS);
  await sendDays(repeatPlan(2, RESTFUL_DAY));
  await runHealthJob(server.context);

  expect(await owner.call(reminderEndpoints.acceptNewNormal, input)).toEqual(accepted);
  expect(await listReminders()).toEqual([accepted]);
  expect((await getActivity('month')).guides.rest).toMatchObject({
    baseline: 1008,
    isFrozen: false,
  });
});

it('keeps the usual day at the frozen baseline until the new normal is accepted', async () => {
  server.clock.setTime('2027-02-10T23:00:00Z');
  const changedDay = { rest: 1008, walk: 60 };
  const { owner, params, collar, listReminders, getActivity } = await createEvaluatedDog([
    ...repeatPlan(10),
    ...repeatPlan(18, changedDay),
  ]);
  const samples = createDaySamples('2027-02-10', 'UTC', changedDay);
  await collar.sendMessage({ type: 'activitySamples', samples });

  async function expectUsualDay(comparison, usualDay) {
    expect(await owner.call(activityEndpoints.getHealthOverview, { params })).toMatchObject({
      comparison,
      usualDay,
      usualSoFar: usualDay,
    });
    for (const range of ['week', 'month']) {
      expect(await getActivity(range)).toMatchObject({
        usualDay,
        guides: {
          activity: { baseline: usualDay.activeMinutes },
          rest: { baseline: usualDay.restMinutes },
        },
      });
    }
  }

  await expectUsualDay('lessActive', { activeMinutes: 200, restMinutes: 720 });
  const acceptNewNormal = async (metric) => {
    const { id } = (await listReminders()).find((reminder) => reminder.metric === metric);
    await owner.call(reminderEndpoints.acceptNewNormal, { params: { id } });
  };
  await acceptNewNormal('activity');
  await expectUsualDay('usual', { activeMinutes: 60, restMinutes: 720 });
  await acceptNewNormal('rest');
  await expectUsualDay('usual', { activeMinutes: 60, restMinutes: 1008 });
});

it('dates the alert of a reminder that late samples raised', async () => {
  const plans = [...repeatPlan(10), INACTIVE_DAY, ...repeatPlan(9)];
  const { listHealthAlerts } = await createEvaluatedDog(plans);
  expect(await listHealthAlerts()).toMatchObject([
    { message: expect.stringMatching(/^Jan 31: Active time fell to 1 h/) },
  ]);
});

it("deletes a dog's health data with the dog", async () => {
  const { owner, params } = await createEvaluatedDog(RAISED_REST_PLANS);
  await Promise.all([owner.call(dogEndpoints.deleteDog, { params }), runHealthJob(server.context)]);

  for (const table of ['activityBlocks', 'healthStates', 'healthReminders', 'weightEntries']) {
    const query = server.context.db.selectFrom(table).selectAll().where('dogId', '=', params.id);
    expect(await query.execute()).toEqual([]);
  }
});
