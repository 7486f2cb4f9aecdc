import type { Page } from '@playwright/test';
import { accountEndpoints } from '@roamwell/contracts/accounts';
import { fenceEndpoints } from '@roamwell/contracts/fences';

import { createMember, type TestAccount } from '../support/accounts';
import { createRectangle, getPosition } from '../support/coordinates';
import { createFence, listFences } from '../support/records';
import { createRadialRing } from '../support/rings';
import { pressButton } from './support/buttons';
import { getFenceRow, getFenceStatus, getVertexHandles } from './support/fences';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog } from './support/liveMap';
import { openApp } from './support/openApp';
import { createPointer, getCenter, offsetPoint, type Pointer } from './support/pointer';

/** Cuts the API and MQTT while the app's own files still load, as they do from a phone's storage. */
async function createNetworkSwitch(page: Page) {
  const network = { isReachable: true };
  await page.route('**/*', (route) =>
    network.isReachable || route.request().resourceType() !== 'xhr'
      ? route.fallback()
      : route.abort(),
  );
  await page.routeWebSocket('**/mqtt', (socket) =>
    network.isReachable ? socket.connectToServer() : socket.close(),
  );
  return network;
}

async function renameFence(page: Page, name: string, newName: string, beforeSave?: () => unknown) {
  await getFenceRow(page, name).getByText(name).click();
  await page.getByLabel('Fence name').fill(newName);
  await beforeSave?.();
  await pressButton(page, 'Save');
}

async function swipeRow(page: Page, pointer: Pointer, name: string) {
  await pointer.dragBy(offsetPoint(await getCenter(getFenceRow(page, name)), 80, 0), -180, 0);
}

function createPond(owner: TestAccount, parentId: string) {
  const polygon = createRectangle(10, 10, 60, 60);
  return createFence(owner, { name: 'Pond', type: 'restricted', parentId, polygon });
}

test('offline edits survive a restart and end at Synced with no duplicate', async ({
  page,
  server,
  owner,
}) => {
  // Large enough to be stored outside localStorage.
  const fence = await createFence(owner, { polygon: createRadialRing(5000, () => 100) });
  const { collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  const network = await createNetworkSwitch(page);
  await openApp(page, owner, '/fences');
  await expect(getFenceStatus(page, 'Yard')).toHaveText('Synced');

  network.isReachable = false;
  const pointer = await createPointer(page, 'touch');
  await renameFence(page, 'Yard', 'Big yard', async () =>
    pointer.dragBy(await getCenter(getVertexHandles(page).first()), -40, 0),
  );
  await expect(getFenceStatus(page, 'Big yard')).toHaveText('Saved on this phone');
  await pressButton(page, 'Draw fence');
  const mapCenter = await getCenter(page.getByTestId('fence-map').getByTestId('map'));
  for (const [deltaX, deltaY] of [
    [-100, 80],
    [100, 80],
    [0, -100],
  ])
    await pointer.tapAt(offsetPoint(mapCenter, deltaX, deltaY));
  await pressButton(page, 'Save');
  await renameFence(page, 'Safe area 1', 'Meadow');
  await expect(getFenceStatus(page, 'Meadow')).toHaveText('Saved on this phone');

  // The address changes after the screen does, since history traversal is asynchronous.
  await expect(page).toHaveURL('/fences');
  await page.reload();
  const statuses = page.getByTestId('fence-status');
  await expect(statuses).toHaveText(['Saved on this phone', 'Saved on this phone']);
  await expect(page.getByText("once you're back online")).toBeVisible();
  expect(await listFences(owner)).toMatchObject([{ name: 'Yard', version: 1 }]);

  network.isReachable = true;
  await expect(statuses).toHaveText(['Syncing to collar…', 'Syncing to collar…']);
  await collar.acknowledgeConfig();
  await expect(statuses).toHaveText(['Synced', 'Synced']);
  const storedFences = await listFences(owner);
  expect(storedFences).toMatchObject([
    { name: 'Big yard', version: 2 },
    { name: 'Meadow', version: 1 },
  ]);
  expect(storedFences[0].polygon[0]).not.toEqual(fence.polygon[0]);
  expect(storedFences[0].polygon.slice(1)).toEqual(fence.polygon.slice(1));
});

test('an offline edit outlives a revoked session, and uploads at the next sign-in', async ({
  page,
  owner,
}) => {
  // Large enough to be stored outside localStorage.
  await createFence(owner, { polygon: createRadialRing(5000, () => 100) });
  const network = await createNetworkSwitch(page);
  await openApp(page, owner, '/fences');
  await renameFence(page, 'Yard', 'Big yard', () => (network.isReachable = false));
  await expect(getFenceStatus(page, 'Big yard')).toHaveText('Saved on this phone');

  await owner.call(accountEndpoints.signOut);
  network.isReachable = true;
  await page.goto('/');
  await page.getByLabel('E-mail').fill(owner.user.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await pressButton(page, 'Sign in');
  await expect(page.getByLabel('Your profile')).toBeVisible();
  await page.goto('/fences');
  await expect(getFenceStatus(page, 'Big yard')).toHaveText('No collar yet');
});

test('names the collar that is missing or rejected a fence, and Retry ends at Synced', async ({
  page,
  server,
  owner,
}) => {
  const first = await createLocatedDog(server, owner, getPosition(40, 50), 'Biscuit');
  const second = await createLocatedDog(server, owner, getPosition(60, 50), 'Pepper');
  await createFence(owner);
  await openApp(page, owner, '/fences');
  const status = getFenceStatus(page, 'Yard');
  await expect(status).toHaveText('Syncing to collar…');

  await first.collar.acknowledgeConfig();
  await expect(status).toHaveText('1 of 2 collars');
  await expect(getFenceRow(page, 'Yard')).toContainText('Waiting for Pepper');
  await second.collar.acknowledgeConfig({ accepted: false, reason: 'Not enough memory' });
  await expect(status).toHaveText('Failed');
  await expect(getFenceRow(page, 'Yard')).toContainText('Pepper: Not enough memory');
  await expectAccessibleScreen(page);

  await pressButton(page, 'Retry');
  await expect(status).toHaveText('1 of 2 collars');
  await second.collar.acknowledgeConfig();
  await expect(status).toHaveText('Synced');
});

test("a conflict with another phone's edit offers Keep mine and Use theirs", async ({
  page,
  owner,
}) => {
  const { id } = await createFence(owner);
  async function renameOnOtherPhone(name: string) {
    const [fence] = await listFences(owner);
    await owner.call(fenceEndpoints.updateFence, { params: { id }, body: { ...fence, name } });
  }
  await openApp(page, owner, '/fences');

  await renameFence(page, 'Yard', 'Garden', () => renameOnOtherPhone('Lawn'));
  await expect(getFenceStatus(page, 'Garden')).toHaveText('Changed on another phone');
  expect(await listFences(owner)).toMatchObject([{ name: 'Lawn' }]);
  await pressButton(page, 'Keep mine');
  await expect(getFenceStatus(page, 'Garden')).toHaveText('No collar yet');
  expect(await listFences(owner)).toMatchObject([{ name: 'Garden', version: 3 }]);

  await renameFence(page, 'Garden', 'Orchard', () => renameOnOtherPhone('Paddock'));
  await pressButton(page, 'Use theirs');
  await pressButton(page, 'Discard');
  await expect(getFenceStatus(page, 'Paddock')).toHaveText('No collar yet');
  expect(await listFences(owner)).toMatchObject([{ name: 'Paddock', version: 4 }]);
});

test('a swipe deletes a fence with its children, pending until the collar acknowledges', async ({
  page,
  server,
  owner,
}) => {
  await createPond(owner, (await createFence(owner)).id);
  await createFence(owner, { name: 'Meadow', polygon: createRectangle(200, 0, 300, 100) });
  const { collar } = await createLocatedDog(server, owner, getPosition(80, 80));
  await openApp(page, owner, '/fences');
  await expect(page.getByTestId('fence-row')).toContainText(['Meadow', 'Yard', 'Pond']);

  await swipeRow(page, await createPointer(page, 'mouse'), 'Meadow');
  await pressButton(page, 'Cancel');
  await expect(page).toHaveURL('/fences');
  expect(await listFences(owner)).toHaveLength(3);
  await swipeRow(page, await createPointer(page, 'touch'), 'Yard');
  await expect(page.getByRole('dialog', { name: 'Delete Yard?' })).toContainText('Pond');
  await pressButton(page, 'Delete');
  await expect(page.getByTestId('pending-deletion')).toHaveCount(2);

  await getFenceRow(page, 'Meadow').click();
  await pressButton(page, 'Delete fence');
  await pressButton(page, 'Delete');
  await expect(page.getByText('may still be active for Biscuit')).toHaveCount(3);
  expect(await listFences(owner)).toEqual([]);
  await collar.acknowledgeConfig();
  await expect(page.getByTestId('pending-deletion')).toHaveCount(0);
});

test('acceptance check 12: a member sees no delete control, and a direct delete is refused', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await createFence(owner);
  const member = await createMember(server, owner);
  await openApp(page, member, '/fences');
  await swipeRow(page, await createPointer(page, 'touch'), 'Yard');
  await expect(page.getByText(/delete/i)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /delete|draw/i })).toHaveCount(0);

  await getFenceRow(page, 'Yard').click();
  await expect(page.getByTestId('fence-map')).toBeVisible();
  await expect(page.getByRole('button', { name: /delete|save/i })).toHaveCount(0);
  await expect(getVertexHandles(page)).toHaveCount(0);

  expect((await member.send(fenceEndpoints.deleteFence, { params: { id } })).status).toBe(403);
  expect(await listFences(owner)).toHaveLength(1);
});
