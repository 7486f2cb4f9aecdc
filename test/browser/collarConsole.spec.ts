import { expect, test } from '@playwright/test';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { DEMO_OWNER } from '@roamwell/dev/seed/demoData';

import { startTestDevStack } from '../support/devStack';
import { createDog } from '../support/records';
import { expectAccessibleScreen } from './support/fixtures';

const MARKUP_NAME = '<mark>Maple</mark>';

test.use({ viewport: { width: 1280, height: 900 } });

test('the collar console drives the selected collar, and shows names as text', async ({ page }) => {
  const stack = await startTestDevStack();
  try {
    const owner = await stack.signIn(DEMO_OWNER);
    const params = { id: (await owner.call(dogEndpoints.listDogs)).items[0].id };
    await owner.call(dogEndpoints.updateDog, { params, body: { name: MARKUP_NAME } });

    await page.goto(stack.consoleUrl);
    await page.getByRole('button', { name: MARKUP_NAME }).click();
    await expect(page.getByRole('heading', { name: MARKUP_NAME })).toBeVisible();
    await expect(page.getByText(/Accepted config \d+ with 2 fences/)).toBeVisible();
    await expect(page.getByAltText(/^QR code of collar RW-/)).toHaveCount(3);

    await page.getByRole('slider', { name: 'Battery' }).fill('15');
    await expect(page.getByRole('list', { name: 'Pushes' })).toContainText(MARKUP_NAME);
    await expect(page.locator('mark')).toHaveCount(0);

    await page.getByLabel('Go silent').check();
    await expect(page.getByText(/No link, \d+ buffered/)).toBeVisible();
    await page.locator('#map').click({ position: { x: 80, y: 300 } });
    await expect(page.getByText('chasing')).toBeVisible();
    await expectAccessibleScreen(page);

    const newDog = await createDog(owner);
    const altText = await page
      .getByAltText(/^QR code of collar RW-/)
      .first()
      .getAttribute('alt');
    const serial = altText!.split(' ').at(-1);
    await owner.call(collarEndpoints.claimCollar, { body: { dogId: newDog.id, serial } });
    await expect(page.getByRole('heading', { name: newDog.name })).toBeVisible();
  } finally {
    await stack.close();
  }
});
