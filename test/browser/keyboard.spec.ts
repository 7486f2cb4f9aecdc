import { getPosition } from '../support/coordinates';
import { expect, test } from './support/fixtures';
import { createLocatedDog } from './support/liveMap';
import { openApp } from './support/openApp';

for (const { path, button, field } of [
  { path: '/', button: 'Search for a place', field: 'Town or coordinates' },
  { path: '/health', button: 'Change goal', field: 'Active minutes a day' },
]) {
  test(`"${button}" keeps its text while a keyboard shrinks the window`, async ({
    page,
    server,
    owner,
  }) => {
    await createLocatedDog(server, owner, getPosition(50, 50));
    await openApp(page, owner, path);
    await page.getByRole('button', { name: button }).click();
    await page.getByLabel(field).fill('90');
    for (const height of [500, 844]) {
      await page.setViewportSize({ width: 390, height });
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await expect(page.getByLabel(field)).toHaveValue('90');
  });
}
