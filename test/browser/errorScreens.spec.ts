import { randomUUID } from 'node:crypto';

import { createDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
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
