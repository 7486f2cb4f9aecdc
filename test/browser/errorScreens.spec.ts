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
