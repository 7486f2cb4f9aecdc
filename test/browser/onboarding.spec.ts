import type { Page } from '@playwright/test';
import { provisionCollars } from '@roamwell/api/services/devices/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import sharp from 'sharp';

import { createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { getDogRow } from './support/liveMap';
import { openApp } from './support/openApp';

async function fillDogForm(page: Page) {
  const buffer = await sharp({
    create: { width: 600, height: 400, channels: 3, background: 'peru' },
  })
    .jpeg()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles({ name: 'dog.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('textbox', { name: 'Name' }).fill(' Biscuit ');
  await page.getByLabel('Birth date').fill('2021-04-30');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Weight').fill('12,5 kg');
}

test('a new user signs up, adds a dog with a photo and pairs a collar by its serial', async ({
  page,
  server,
  owner,
}) => {
  const { collar: claimedCollar } = await createPairedDog(server, owner);
  const [collar] = await provisionCollars(server.context, 1);
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in · Roamwell');
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Create an account' }).click();
  const emailField = page.getByRole('textbox', { name: 'E-mail' });
  await page.getByLabel('Your name').fill('New Owner');
  await emailField.fill(owner.user.email.toUpperCase());
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That e-mail address already has an account')).toBeVisible();
  await expect(emailField).toBeFocused();
  await emailField.fill('new@roamwell.test');
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('button', { name: /Add (your first )?dog/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    "Enter your dog's name",
    'Choose a date',
    'Choose male or female',
    'Enter a weight like 28 lb',
  ]);
  await expectAccessibleScreen(page);
  await fillDogForm(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByLabel('Serial number').fill(claimedCollar.serial);
  await page.getByRole('button', { name: 'Pair collar' }).click();
  await expect(page.getByText('Collar is registered to another account')).toBeVisible();
  await expectAccessibleScreen(page);
  await page
    .getByLabel('Serial number')
    .fill(` ${collar.serial.toLowerCase().replaceAll('-', '')}`);
  await page.getByRole('button', { name: 'Pair collar' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(getDogRow(page, 'Biscuit')).toContainText('Waiting for location');
  await expectAccessibleScreen(page);
  await expect(getDogRow(page, 'Biscuit')).toBeInViewport({ ratio: 1 });

  await page.getByRole('tab', { name: 'More' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: /Biscuit/ }).click();
  await expect(page.getByText('27.6 lb')).toBeVisible();
  await expect(page.getByText(collar.serial)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).not.toHaveJSProperty('naturalWidth', 0);
});

test('a lost response and a failed photo upload neither lose nor duplicate the dog', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/dogs/new');
  await fillDogForm(page);
  await page.route('/dogs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.route('/dogs/*/photo', (route) => route.abort(), { times: 1 });
  const continueButton = page.getByRole('button', { name: 'Continue' });

  await continueButton.click();
  await expect(page.getByText("Can't reach Roamwell")).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pepper');
  await continueButton.click();
  await expect(page.getByText("The profile is saved, but the photo isn't")).toBeVisible();
  await continueButton.click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  const { items } = await owner.call(dogEndpoints.listDogs);
  expect(items).toMatchObject([
    { name: 'Pepper', birthDate: '2021-04-30', weightKg: 12.5, photoUrl: expect.any(String) },
  ]);
});

test('a link continues after sign-in, and signing out offline clears the device', async ({
  page,
  context,
  owner,
}) => {
  await page.goto('/settings');
  await page.getByLabel('E-mail').fill(owner.user.email);
  const passwordField = page.getByRole('textbox', { name: 'Password' });
  await passwordField.fill('wrong password');
  await passwordField.press('Enter');
  await expect(page.getByText("That e-mail address and password don't match")).toBeVisible();
  await passwordField.fill(owner.password);
  await passwordField.press('Enter');

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed Owner');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Renamed Owner/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await expectAccessibleScreen(page);

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${owner.token}|${owner.user.id}`));
});
