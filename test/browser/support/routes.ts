import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import type { Page } from '@playwright/test';
import { runHealthJob } from '@roamwell/api/services/health/healthJob';
import { adviceEndpoints } from '@roamwell/contracts/advice';
import { commandEndpoints } from '@roamwell/contracts/commands';
import { healthRecordEndpoints } from '@roamwell/contracts/healthRecords';
import { reminderEndpoints } from '@roamwell/contracts/healthReminders';
import { incidentEndpoints } from '@roamwell/contracts/incidents';

import { createInvite, createMember, createOwner } from '../../support/accounts';
import { createDaySamples, RAISED_REST_PLANS } from '../../support/activityPlans';
import { createAlert, LOW_BATTERY } from '../../support/alerts';
import { createBeacon } from '../../support/beacons';
import { createRectangle, getPosition } from '../../support/coordinates';
import { sendDays } from '../../support/health';
import { createDog, createFence, getDog } from '../../support/records';
import type { TestServer } from '../../support/testServer';
import { sendFeedbackMode, sendFlightAndReturn } from './danger';
import { createLocatedDog } from './liveMap';

const ROUTES_DIRECTORY = new URL('../../../apps/mobile/app', import.meta.url);
const TODAY = '2030-05-16';

/** Lists expo-router's routes, with patterns such as `/dogs/[dogId]/edit`. */
export function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .sort()
    .map((path) => {
      const segments = path.replace(/\.tsx$/, '').split(sep);
      return {
        pattern: `/${segments.filter((segment) => !/^(\(.*\)|index)$/.test(segment)).join('/')}`,
        requiresSession: segments[0] === '(app)',
      };
    });
}

export function buildRoutePath(pattern: string, params: Record<string, string>) {
  return pattern.replace(/\[(\w+)\]/g, (_, name) => {
    if (!params[name]) throw new Error(`No value for parameter ${name} of route ${pattern}`);
    return params[name];
  });
}

/** Navigates as the browser's history buttons do, which avoids the cost of a page load. */
export function navigateInApp(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** A household with a record for every route parameter and an entry in every list. */
export async function createPopulatedHousehold(server: TestServer, dogName: string) {
  server.clock.setTime(`${TODAY}T15:00:00Z`);
  const owner = await createOwner(server);
  const member = await createMember(server, owner);
  await createInvite(owner);
  const fence = await createFence(owner);
  const polygon = createRectangle(5, 5, 95, 35);
  await createFence(owner, { name: 'Pond', type: 'restricted', parentId: fence.id, polygon });
  const beacon = await createBeacon(owner);
  const { dog, collar } = await createLocatedDog(server, owner, getPosition(50, 50), dogName);
  await createDog(owner, { name: 'Willow' });
  const dogId = dog.id;
  const params = { id: dogId };

  await sendDays(server, collar, RAISED_REST_PLANS);
  const samples = createDaySamples(TODAY, 'UTC', { rest: 780, walk: 100, run: 20 });
  await collar.sendMessage({ type: 'activitySamples', samples });
  await runHealthJob(server.context);
  const [reminder] = (await owner.call(reminderEndpoints.listReminders, { params })).items;
  const noteId = randomUUID();
  await owner.call(healthRecordEndpoints.saveNote, {
    params: { ...params, noteId },
    body: { date: TODAY, text: 'Limping after the morning walk' },
  });
  await owner.call(healthRecordEndpoints.saveWeight, {
    params,
    body: { date: '2030-04-01', weightKg: 11.5 },
  });

  await owner.call(commandEndpoints.createCommand, { body: { dogId, kind: 'tone' } });
  const { eventId } = await sendFlightAndReturn(server, collar);
  const { incidentId } = (await getDog(owner, dogId)).status.danger!;
  await owner.call(incidentEndpoints.resumeFeedback, { params, body: { eventId } });
  server.clock.advanceTime(90_000);
  await sendFeedbackMode(server, collar, 'normal');
  await collar.sendFix(getPosition(50, 60), { activityState: 'walk' });
  await createAlert(server, dog, LOW_BATTERY);

  const answer = await owner.call(adviceEndpoints.askAssistant, {
    body: { dogId, planKind: 'nutrition' },
  });
  const plan = await owner.call(adviceEndpoints.createPlan, {
    body: { dogId, kind: 'nutrition', title: 'Winter meals', body: answer.text },
  });

  const routeParams = {
    articleId: 'recall',
    beaconId: beacon.id,
    dogId,
    fenceId: fence.id,
    incidentId,
    noteId,
    planId: plan.id,
    reminderId: reminder.id,
  };
  return { owner, member, collar, routeParams };
}
