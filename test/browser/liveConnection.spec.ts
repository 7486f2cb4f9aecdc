import type { Page } from '@playwright/test';

import { getPosition } from '../support/coordinates';
import { createFence } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog, getDogPin, getDogRow, getPinPoint } from './support/liveMap';
import { blockApiRequests } from './support/network';
import { openApp } from './support/openApp';

const CONNACK_SERVER_UNAVAILABLE = Buffer.from([0x20, 0x02, 0x00, 0x03]);

/** Relays the app's MQTT sockets, and lets a test refuse new ones or silence those that are open. */
async function interceptMqtt(page: Page) {
  const relay = { isRefusing: false, socketCount: 0, silencedSocketCount: 0, fixMessageCount: 0 };
  await page.routeWebSocket(/\/mqtt$/, (socket) => {
    const socketIndex = relay.socketCount++;
    if (relay.isRefusing) return socket.onMessage(() => socket.send(CONNACK_SERVER_UNAVAILABLE));
    const serverSocket = socket.connectToServer();
    serverSocket.onMessage((message) => {
      if (socketIndex < relay.silencedSocketCount) return;
      if (message.includes('/fix')) relay.fixMessageCount++;
      socket.send(message);
    });
    // A handler replaces the forwarding of the close event.
    serverSocket.onClose(() => undefined);
  });
  return relay;
}

async function expectLiveFix(relay: { fixMessageCount: number }, sendFix: () => Promise<unknown>) {
  const initialCount = relay.fixMessageCount;
  await expect
    .poll(() => sendFix().then(() => relay.fixMessageCount))
    .toBeGreaterThan(initialCount);
}

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('polls every 10 s while the broker refuses, then restores its subscriptions', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  const { dog, collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  const relay = await interceptMqtt(page);
  relay.isRefusing = true;
  await page.clock.install();
  const waitForFixes = () =>
    page.waitForResponse((response) => response.url().includes(`/dogs/${dog.id}/fixes?since=`));
  await Promise.all([waitForFixes(), openApp(page, owner)]);
  await expect(page.getByTestId('dog-state')).toHaveText('Inside');

  for (const [eastM, expectedState] of [
    [150, 'Outside'],
    [50, 'Inside'],
  ] as const) {
    await collar.sendFix(getPosition(eastM, 50));
    await Promise.all([
      waitForFixes(),
      page.clock.fastForward(10_000),
      expect(page.getByTestId('dog-state')).toHaveText(expectedState, { timeout: 5000 }),
    ]);
  }
  expect(relay.socketCount).toBeGreaterThan(1);
  expect(relay.fixMessageCount).toBe(0);

  relay.isRefusing = false;
  await page.clock.fastForward(30_000);
  await expectLiveFix(relay, () => collar.sendFix(getPosition(50, 50)));
  // With HTTP stalled, only the subscription can deliver the next state.
  await page.route('**/dogs?*', () => undefined);
  await collar.sendFix(getPosition(150, 50));
  await expect(page.getByTestId('dog-state')).toHaveText('Outside', { timeout: 5000 });
});

test('shows the current pin within 5 s of returning to a dead socket', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  const { collar } = await createLocatedDog(server, owner, getPosition(20, 50));
  const relay = await interceptMqtt(page);
  await page.clock.install();
  await openApp(page, owner);
  await expectLiveFix(relay, () => collar.sendFix(getPosition(20, 50)));
  const start = await getPinPoint(page, 'Biscuit');

  await setVisibility(page, 'hidden');
  relay.silencedSocketCount = Infinity;
  server.clock.advanceTime(300_000);
  await page.clock.fastForward(300_000);
  await expect(page.getByText('updated 5 min ago')).toBeVisible();
  await collar.sendFix(getPosition(80, 50));
  expect((await getPinPoint(page, 'Biscuit')).x).toBe(start.x);

  relay.silencedSocketCount = relay.socketCount;
  await setVisibility(page, 'visible');
  await expect
    .poll(async () => (await getPinPoint(page, 'Biscuit')).x, { timeout: 5000 })
    .toBeGreaterThan(start.x + 80);
  await expectLiveFix(relay, () => collar.sendFix(getPosition(80, 50)));
});

test('starts offline with the cached pin, and does not claim that the dog is inside', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  await createLocatedDog(server, owner, getPosition(50, 50));
  const relay = await interceptMqtt(page);
  await openApp(page, owner);
  await expect(page.getByTestId('dog-state')).toHaveText('Inside');

  relay.isRefusing = true;
  const unblockRequests = await blockApiRequests(page);
  await page.reload();

  await expect(page.getByRole('alert').getByText('Offline', { exact: true })).toBeVisible();
  await expect(getDogPin(page, 'Biscuit')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('dog-state')).toHaveText('Last seen inside');
  await expect(page.getByRole('button', { name: 'Recall Biscuit' })).toBeDisabled();
  await expectAccessibleScreen(page);

  relay.isRefusing = false;
  await unblockRequests();
  await expect(page.getByTestId('dog-state')).toHaveText('Inside');
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
});

test('follows the dog after a database restore has lowered its status revision', async ({
  page,
  server,
  owner,
}) => {
  const { db } = server.context;
  await createFence(owner);
  const { collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  const { state } = await db.selectFrom('dogStates').select('state').executeTakeFirstOrThrow();
  for (const eastM of [51, 52, 53, 54]) await collar.sendFix(getPosition(eastM, 50));
  await openApp(page, owner);
  await expect(getDogRow(page, 'Biscuit')).toContainText('Inside');

  await page.goto('about:blank');
  await db
    .updateTable('dogStates')
    .set({ state: JSON.stringify(state) })
    .execute();
  await collar.sendFix(getPosition(150, 50));
  await page.goto('/');
  await expect(getDogRow(page, 'Biscuit')).toContainText('Outside');
});
