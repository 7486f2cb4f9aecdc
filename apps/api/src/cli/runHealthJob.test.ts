import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { RAISED_REST_PLANS } from '@roamwell/test/support/activityPlans';
import { createMonitoredDog } from '@roamwell/test/support/health';
import { getMiddayTimeZone } from '@roamwell/test/support/testClock';
import { startTestServer } from '@roamwell/test/support/testServer';
import { expect, it, onTestFinished } from 'vitest';

it('acceptance check 10: jobs:health warns after rest rises from 12 h to 16.8 h', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  // The command reads the system clock.
  server.clock.setTime(new Date());
  const { sendDays, listReminders, listHealthAlerts, getActivity } = await createMonitoredDog(
    server,
    getMiddayTimeZone(),
  );
  await sendDays(RAISED_REST_PLANS);
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'jobs:health'], { env });

  expect(stdout).toMatch(/^Dogs evaluated: 1\./);
  const reminders = await listReminders();
  expect(reminders).toMatchObject([
    {
      metric: 'rest',
      severity: 'warn',
      status: 'open',
      message: expect.stringContaining('40% above the usual 12 h'),
      evidence: { threshold: 936, days: [{ value: 1008 }, { value: 1008 }] },
    },
  ]);
  const [{ id, title, date }] = reminders;
  expect(await listHealthAlerts()).toMatchObject([{ title, payload: { reminderId: id } }]);
  expect(await getActivity('week')).toMatchObject({
    validDayCount: 14,
    baseline: { restMinutes: 720, activeMinutes: 200 },
    markers: [{ kind: 'reminder', id, date }],
  });
});
