import { getLocalDate } from '@roamwell/api/core/localDays';
import { activityEndpoints, type ActivityRange } from '@roamwell/contracts/healthActivity';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { addDays } from '@roamwell/domain/health';

import { createDaySamples, type DayPlan } from './activityPlans';
import type { TestCollar } from './mqttClients';
import type { TestServer } from './testServer';
import { createTrackedDog } from './trackedDog';

/** Sends one `activitySamples` message per plan. The last plan is yesterday. */
export async function sendDays(
  { clock }: Pick<TestServer, 'clock'>,
  collar: TestCollar,
  plans: DayPlan[],
  timeZone = 'UTC',
) {
  const today = getLocalDate(clock.getNow(), timeZone);
  for (const [index, plan] of plans.entries()) {
    const samples = createDaySamples(addDays(today, index - plans.length), timeZone, plan);
    await collar.sendMessage({ type: 'activitySamples', samples });
  }
}

export async function createMonitoredDog(server: TestServer, timeZone = 'UTC') {
  const trackedDog = await createTrackedDog(server, timeZone);
  const { owner, dog, collar, listAlerts } = trackedDog;
  const params = { id: dog.id };
  return {
    ...trackedDog,
    params,
    sendDays: (plans: DayPlan[]) => sendDays(server, collar, plans, timeZone),
    getActivity: (range: ActivityRange, date?: string) =>
      owner.call(activityEndpoints.getActivity, { params, query: { range, date } }),
    listReminders: async () =>
      (await owner.call(reminderEndpoints.listReminders, { params })).items,
    listHealthAlerts: async () => (await listAlerts()).filter(({ kind }) => kind === 'health'),
  };
}
