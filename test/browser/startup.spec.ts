import { accountEndpoints } from '@roamwell/contracts/accounts';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import type { Page } from '@playwright/test';

import { getPosition } from '../support/coordinates';
import { uploadPhoto } from '../support/photos';
import { createFence } from '../support/records';
import { expect, test } from './support/fixtures';
import { createLocatedDog, getDogPin, getDogRow } from './support/liveMap';
import { openApp } from './support/openApp';

const DEFERRED_SCRIPT_URL = /\/(deferredScreens|mqtt)[^/]*\.js$/;

function listStoredQueryKeys(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('roamwell.query')),
  );
}

function readStoredValues(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join());
}

test.describe('with stored data', () => {
  test.beforeEach(async ({ page, server, owner }) => {
    await createLocatedDog(server, owner, getPosition(50, 50));
    await openApp(page, owner);
    await expect
      .poll(() => listStoredQueryKeys(page))
      .toContainEqual(expect.stringContaining('"dogs"'));
  });

  test('has the pin in view from its first render, without any response', async ({ page }) => {
    await page.route('**/*', (route) =>
      route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
    );
    await page.addInitScript(() => {
      new MutationObserver((_mutations, observer) => {
        const pin = document.querySelector('[data-testid="dog-pin"]');
        if (!pin) return;
        observer.disconnect();
        const { x, y, width, height } = pin.getBoundingClientRect();
        const isInView = pin.contains(document.elementFromPoint(x + width / 2, y + height / 2));
        document.body.dataset.isFirstPinInView = String(isInView);
      }).observe(document, { childList: true, subtree: true });
    });
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-is-first-pin-in-view', 'true');
  });

  test('shows a stored zone as last seen until the server confirms it', async ({ page, owner }) => {
    await createFence(owner);
    const stateChip = getDogRow(page, 'Biscuit').getByTestId('dog-state');
    await expect(stateChip).toContainText('Inside');
    await expect.poll(() => readStoredValues(page)).toContain('"zoneState":"inside"');

    const heldRoutes = [];
    let isHolding = true;
    await page.route('/dogs?*', (route) => (isHolding ? heldRoutes.push(route) : route.fallback()));
    await page.reload();
    await expect(stateChip).toContainText('Last seen inside');

    isHolding = false;
    await Promise.all(heldRoutes.map((route) => route.fallback()));
    await expect(stateChip).toContainText('Inside');
  });

  test("loads the pin's photo once the network returns", async ({ page, server, owner }) => {
    const [dog] = (await owner.call(dogEndpoints.listDogs)).items;
    await uploadPhoto(server, owner, dog.id);
    await expect.poll(() => readStoredValues(page)).toContain(`${dog.id}/photo`);

    await page.route('**/*', (route) =>
      ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback(),
    );
    await page.reload();
    await expect(page.getByText('Showing last known locations.')).toBeVisible();
    const photo = getDogPin(page, 'Biscuit').locator('img');
    await expect(photo).toHaveCount(0);

    await page.unroute('**/*');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(photo).toHaveJSProperty('naturalWidth', 1);
  });

  test('erases the data of a screen that this start never opened when the session has ended', async ({
    page,
    owner,
  }) => {
    await page.goto('/library');
    await expect
      .poll(() => listStoredQueryKeys(page))
      .toContainEqual(expect.stringContaining('"articles"'));
    await page.goto('about:blank');
    await owner.call(accountEndpoints.signOut);

    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('You were signed out');
    await expect.poll(() => listStoredQueryKeys(page)).toEqual([]);
  });
});

test('opens the other screens when the network drops after the Map has loaded', async ({
  context,
  page,
  server,
  owner,
}) => {
  await createLocatedDog(server, owner, getPosition(50, 50));
  const chunkResponse = page.waitForResponse(/\/deferredScreens-/);
  await openApp(page, owner);
  await (await chunkResponse).finished();
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByText('Fences', { exact: true }).last().click();
  await page.getByRole('button', { name: 'Draw fence' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('shows pins without the deferred scripts, and retries them until they load', async ({
  page,
  server,
  owner,
}) => {
  await createLocatedDog(server, owner, getPosition(50, 50));
  await page.route(DEFERRED_SCRIPT_URL, (route) => route.abort());
  await openApp(page, owner);
  await expect(getDogPin(page, 'Biscuit')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  const mqttSocket = page.waitForEvent('websocket');
  await page.unroute(DEFERRED_SCRIPT_URL);
  await expect(page.getByText('Settings', { exact: true })).toBeVisible();
  expect((await mqttSocket).url()).toContain('/mqtt');
});
