import { getPosition } from '../support/coordinates';
import { pressButton } from './support/buttons';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog, getDogPin } from './support/liveMap';
import { openApp } from './support/openApp';

/** A process's first search waits for the gazetteer to load. */
const FIRST_SEARCH_TIMEOUT_MS = 45_000;

test('the Map finds a town near its center, and pasted coordinates while offline', async ({
  page,
  context,
  server,
  owner,
}) => {
  const { dog } = await createLocatedDog(server, owner, getPosition(0, 0));
  await openApp(page, owner);
  await expect(getDogPin(page, dog.name)).toBeInViewport();
  const field = page.getByLabel('Town or coordinates');

  await pressButton(page, 'Search for a place');
  await expect(field).toBeFocused();
  await field.pressSequentially('northf');
  const firstResult = page.getByTestId('place-results').getByRole('button').first();
  await expect(firstResult).toContainText(/Northfield.*Minnesota/, {
    timeout: FIRST_SEARCH_TIMEOUT_MS,
  });
  await expect(page.getByText('GeoNames')).toBeAttached();
  await expectAccessibleScreen(page);
  await firstResult.click();
  const resultPin = page.getByTestId('search-result-pin');
  await expect(resultPin).toBeInViewport();
  await expect(getDogPin(page, dog.name)).not.toBeInViewport();

  await pressButton(page, 'Search for a place');
  await field.fill('zzqqxx');
  await expect(page.getByText('No town by that name')).toBeVisible();
  await context.setOffline(true);
  await field.fill('paris');
  await expect(page.getByText('Finding a town needs a connection')).toBeVisible();
  await field.fill('https://maps.app.goo.gl/a1B2c3');
  await expect(page.getByText('That link has no coordinates in it')).toBeVisible();
  await field.fill(`44°30'N 93°12'W`);
  await page.getByRole('button', { name: /44\.50000, -93\.20000/ }).click();
  await expect(resultPin).toContainText('44.50000');
  await expect(getDogPin(page, dog.name)).toBeInViewport();
});

test('the fence editor moves to a submitted link and keeps its map on a small phone', async ({
  page,
  server,
  owner,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { dog } = await createLocatedDog(server, owner, getPosition(0, 0));
  await openApp(page, owner, '/fences/new');
  const dogPin = page.getByRole('img', { name: `${dog.name} on the map` });
  await expect(dogPin).toBeInViewport();
  const initialBox = await page.getByTestId('fence-map').boundingBox();

  async function submitSearch(text) {
    await pressButton(page, 'Search for a place');
    await page.getByLabel('Town or coordinates').fill(text);
    await page.keyboard.press('Enter');
  }
  await submitSearch('geo:48.2,16.37');
  await expect(dogPin).not.toBeInViewport();
  await submitSearch('https://www.google.com/maps/@44.5,-93.2,17z');
  await expect(dogPin).toBeInViewport();
  expect(await page.getByTestId('fence-map').boundingBox()).toEqual(initialBox);
});
