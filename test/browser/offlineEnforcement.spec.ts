import { alertEndpoints } from '@roamwell/contracts/alerts';
import { feedbackEndpoints } from '@roamwell/contracts/feedback';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import { STEP_DURATION_MS } from '@roamwell/dev/collar/device';
import { startCollarSimulator } from '@roamwell/dev/collar/simulator';
import { computeDistanceM } from '@roamwell/domain/geometry';

import { createMember, type TestAccount } from '../support/accounts';
import { getPosition } from '../support/coordinates';
import { createFence, createPairedDog } from '../support/records';
import type { TestServer } from '../support/testServer';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const HOME_POSITION = getPosition(50, 50);
/** A running dog covers less than this between two reported fixes. */
const MAX_FIX_GAP_M = 14;

async function startFencedDog(server: TestServer, owner: TestAccount) {
  await createFence(owner);
  const { dog, collar: credentials } = await createPairedDog(server, owner);
  const { mqttUrl, clock } = server;
  const simulator = startCollarSimulator({
    mqttUrl,
    clock,
    credentials,
    seed: 7,
    home: HOME_POSITION,
  });

  function runSteps(stepCount: number) {
    for (let index = 0; index < stepCount; index++) {
      clock.advanceTime(STEP_DURATION_MS);
      simulator.advanceStep();
    }
  }
  return { dog, simulator, runSteps };
}

test('a collar with no link enforces its fence, then delivers its track, feedback and one alert', async ({
  page,
  server,
  owner,
}) => {
  const since = server.clock.getNow().toISOString();
  const { dog, simulator, runSteps } = await startFencedDog(server, owner);
  const params = { id: dog.id };

  try {
    await expect.poll(() => simulator.getState().config.fences.length).toBe(1);
    runSteps(5);
    await openApp(page, owner);
    await expect(page.getByText('Inside', { exact: true })).toBeVisible();

    simulator.setSilent(true);
    simulator.dog.leaveFence();
    runSteps(40);
    const { log, motion } = simulator.getState();
    const givenFeedback = log.filter((entry) => entry.type === 'fenceFeedback');
    expect(givenFeedback.slice(-4).map(({ kind }) => kind)).toEqual([
      'vibrate',
      'vibrate',
      'vibrate',
      'tone',
    ]);
    expect((await owner.call(feedbackEndpoints.listFeedback, { params })).items).toEqual([]);
    expect((await owner.call(alertEndpoints.listAlerts)).items).toEqual([]);

    simulator.setSilent(false);
    await expect(page.getByText('Outside', { exact: true })).toBeVisible();
    await expect.poll(() => simulator.getState().bufferedMessageCount).toBe(0);

    const { items: fixes } = await owner.call(trackingEndpoints.listFixes, {
      params,
      query: { since },
    });
    const track = [HOME_POSITION, ...fixes, motion.position];
    const gapsM = track.slice(1).map((position, index) => computeDistanceM(track[index], position));
    expect(Math.max(...gapsM)).toBeLessThan(MAX_FIX_GAP_M);
    expect((await owner.call(feedbackEndpoints.listFeedback, { params })).items).toMatchObject(
      givenFeedback.map(({ kind }) => ({ kind })),
    );
    const { items: alerts } = await owner.call(alertEndpoints.listAlerts);
    expect(alerts).toMatchObject([{ kind: 'fenceExit' }]);
    await expect.poll(() => server.sentPushes.length).toBe(1);
    await expect(page.getByLabel('Alerts, 1 unread')).toBeVisible();

    await page.goto('/alerts');
    await expect(page.getByText(alerts[0].title, { exact: true })).toHaveCount(1);
    await page.goto(`/dogs/${dog.id}`);
    await page.getByRole('button', { name: 'Show earlier' }).click();
    await expect(page.getByText('At a fence')).toHaveCount(givenFeedback.length);
  } finally {
    simulator.close();
  }
});

test('an escape during a server outage reaches a member as one alert', async ({
  page,
  server,
  owner,
}) => {
  const member = await createMember(server, owner);
  const { simulator, runSteps } = await startFencedDog(server, owner);
  const dogState = page.getByTestId('dog-state');
  const commandStatus = page.getByTestId('command-status');

  try {
    await expect.poll(() => simulator.getState().config.fences.length).toBe(1);
    runSteps(5);
    await openApp(page, member);
    await expect(dogState).toHaveText('Inside');
    simulator.setSilent(true);
    await page.getByRole('button', { name: 'Recall Biscuit' }).click();
    await expect(commandStatus).toContainText('Reaching the collar…');

    await server.restart(async () => {
      runSteps(30);
      simulator.dog.leaveFence();
      runSteps(40);
      await expect(dogState).toHaveText('Last seen inside');
      await expect(commandStatus).toContainText("Result unknown while you're offline");
    });
    simulator.setSilent(false);

    await expect(dogState).toHaveText('Outside');
    await expect(page.getByLabel('Alerts, 1 unread')).toBeVisible();
    await expect(commandStatus).toContainText('Collar unreachable');
    expect(simulator.getState().log.map(({ type }) => type)).not.toContain('commandExecuted');
    expect((await member.call(alertEndpoints.listAlerts)).items).toMatchObject([
      { kind: 'fenceExit' },
    ]);
  } finally {
    simulator.close();
  }
});
