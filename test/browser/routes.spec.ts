import type { Page } from '@playwright/test';

import { getPosition } from '../support/coordinates';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { openApp } from './support/openApp';
import {
  buildRoutePath,
  createPopulatedHousehold,
  listRoutes,
  navigateInApp,
} from './support/routes';

const VARIANTS = [
  {
    role: 'owner',
    dogName: 'Biscuit',
    redirects: {},
    options: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  },
  {
    role: 'member',
    // 40 characters, the maximum length.
    dogName: 'Sir Bartholomew Wigglesworth of Meadowby',
    redirects: { '/fences/new': '/fences' },
    options: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  },
] as const;
const NOT_FOUND_PATTERN = '/+not-found';
const FALLBACK_HEADING = /Something went wrong|We can't find/;

async function expectLoadedScreen(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expectAccessibleScreen(page);
}

/** Starts from the not-found screen. */
async function visitRoutes(
  page: Page,
  requiresSession: boolean,
  params = {},
  redirects: Record<string, string> = {},
) {
  await expect(page.getByRole('heading', { name: FALLBACK_HEADING })).toBeVisible();
  await expectLoadedScreen(page);
  const routes = listRoutes().filter(
    (route) => route.requiresSession === requiresSession && route.pattern !== NOT_FOUND_PATTERN,
  );
  expect(routes).not.toHaveLength(0);
  for (const { pattern } of routes) {
    await test.step(pattern, async () => {
      const path = buildRoutePath(pattern, params);
      // Each screen sets the title when it gains focus.
      await page.evaluate(() => (document.title = ''));
      await navigateInApp(page, path);
      await expect(page).toHaveTitle(/Roamwell/);
      await expectLoadedScreen(page);
      await expect(page.getByRole('heading', { name: FALLBACK_HEADING })).toHaveCount(0);
      await expect(page).toHaveURL(redirects[path] ?? path);
    });
  }
}

for (const { role, dogName, redirects, options } of VARIANTS) {
  test.describe(`${options.colorScheme}, ${options.viewport.width} px wide`, () => {
    test.use(options);

    test(`every signed-in route is accessible to the ${role}`, async ({ page, server }) => {
      test.slow();
      const household = await createPopulatedHousehold(server, dogName);
      await openApp(page, household[role], '/no-such-page');
      await visitRoutes(page, true, household.routeParams, redirects);

      await test.step('live incident', async () => {
        await household.collar.sendDanger(getPosition(50, 60));
        await page.getByTestId('incident-banner').click();
        await expect(page).toHaveURL(/\/incidents\//);
        await expectLoadedScreen(page);
      });
    });

    test('every signed-out route is accessible', async ({ page }) => {
      await page.goto('/no-such-page');
      await visitRoutes(page, false);
    });
  });
}
