import { randomUUID } from 'node:crypto';

import { createDog, createFence } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { hasMapShapes } from './support/liveMap';
import { openApp } from './support/openApp';

test('an unknown link and a rendering error both lead back into the app', async ({
  page,
  owner,
}) => {
  // React logs the rendering error that this test causes.
  await page.addInitScript(() => (console.error = () => undefined));
  await page.route('/me', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), user: null } });
  });
  await openApp(page, owner, '/no-such-page');
  await expect(page.getByText("We can't find that page")).toBeVisible();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Back to Roamwell' }).click();
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a link to a missing incident offers the way back instead of a retry', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, `/incidents/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: "We can't find that incident" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a section that fails to load leaves its screen usable, and recovers', async ({
  page,
  owner,
}) => {
  await createDog(owner);
  await page.route('/articles', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
  );
  await openApp(page, owner, '/trainer');
  const notice = page.getByRole('note').filter({ hasText: "That didn't load" });
  await expect(notice.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Recall' })).toBeChecked();
  await expectAccessibleScreen(page);

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByText('Teach a reliable recall')).toBeVisible({ timeout: 60_000 });
});

test('the Map says that its fences did not load, and draws them after a retry', async ({
  page,
  owner,
}) => {
  await createDog(owner);
  await createFence(owner);
  // The app also retries by itself, so the request fails until the page has received a click.
  await page.addInitScript(() =>
    addEventListener('click', () => sessionStorage.setItem('hasClicked', 'true'), true),
  );
  await page.route(
    ({ pathname }) => pathname === '/fences',
    async (route) =>
      (await page.evaluate(() => sessionStorage.getItem('hasClicked')))
        ? route.continue()
        : route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
  );
  await openApp(page, owner);
  const notice = page.getByRole('alert').filter({ hasText: "Couldn't load your fences" });
  await expect(notice).toBeVisible();
  expect(await hasMapShapes(page)).toBe(false);
  await expectAccessibleScreen(page);

  await notice.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => hasMapShapes(page)).toBe(true);
  await expect(notice).toBeHidden();
});
