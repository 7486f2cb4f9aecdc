import { accountEndpoints } from '@roamwell/contracts/accounts';

import { getPosition } from '../support/coordinates';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog } from './support/liveMap';
import { openApp } from './support/openApp';

test('acceptance check 9: a beacon edited to Keep close, 5 m shows both after its sync', async ({
  page,
  server,
  owner,
}) => {
  await owner.call(accountEndpoints.updateUser, { body: { units: 'metric' } });
  const { collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  const row = page.getByTestId('beacon-row');
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  async function confirmBeacon() {
    await expect(row).toContainText('Syncing to collar…');
    const [settings] = (await collar.acknowledgeConfig()).beacons;
    await expect(row).toContainText('Syncing to beacon…');
    await collar.sendMessage({ type: 'beaconAck', ...settings, batteryPct: 76 });
    await expect(row).toContainText('Synced');
    return settings;
  }
  await openApp(page, owner, '/more');

  await clickButton('Beacons');
  await expect(page.getByText('No beacons yet')).toBeVisible();
  await clickButton('Add beacon');
  await page.getByRole('textbox', { name: 'Serial number' }).fill(' rb-12 ab ');
  await page.getByRole('textbox', { name: 'Name' }).fill('Campsite');
  await expectAccessibleScreen(page);
  await clickButton('Save');
  expect(await confirmBeacon()).toMatchObject({ serial: 'RB12AB', mode: 'keepAway' });

  await clickButton('Campsite');
  await page.getByRole('radio', { name: 'Keep close' }).click();
  await page.getByRole('slider', { name: 'Radius' }).fill('5');
  await clickButton(/^Save$/);
  expect(await confirmBeacon()).toMatchObject({ version: 2, mode: 'keepClose', radiusM: 5 });
  await expect(row).toContainText('Keep close · 5 m');
  await expect(row).toContainText('76%');
  await expectAccessibleScreen(page);

  await clickButton('Campsite');
  await clickButton('Delete beacon');
  await clickButton(/^Delete$/);
  await expect(row).toContainText('Removing from collar…');
  await collar.acknowledgeConfig();
  await expect(page.getByText('No beacons yet')).toBeVisible();
});
