import { getPosition } from '../support/coordinates';
import { expect, test } from './support/fixtures';
import { createLocatedDog, getDogPin } from './support/liveMap';
import { openApp } from './support/openApp';

const DEFERRED_SCRIPT_URL = /\/(deferredScreens|mqtt)[^/]*\.js$/;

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
