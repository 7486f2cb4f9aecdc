import { commandEndpoints } from '@roamwell/contracts/commands';

import { createMember } from '../support/accounts';
import { getPosition } from '../support/coordinates';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog } from './support/liveMap';
import { openApp } from './support/openApp';

test('acceptance check 7: Static at intensity 4 fails after 60 s when the collar never replies', async ({
  page,
  server,
  owner,
}) => {
  const { dog, collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  const slider = page.getByRole('slider', { name: 'Intensity' });
  const status = page.getByTestId('command-status');
  await openApp(page, owner, '/trainer');

  await page.getByRole('radio', { name: 'Tone' }).click();
  await expect(slider).toBeDisabled();
  await page.getByRole('radio', { name: 'Static' }).click();
  await expect(page.getByText('banned in some regions')).toBeVisible();
  await slider.fill('4');
  await page.getByRole('button', { name: 'Send Static' }).click();
  await expect(page.getByRole('button', { name: /Static again in \d+ s/ })).toBeDisabled();
  await expect(status).toContainText('Queued');
  await expect
    .poll(() => collar.downlinkMessages.filter(({ type }) => type === 'command'))
    .toMatchObject([{ kind: 'static', intensity: 4 }]);

  server.clock.advanceTime(60_000);
  await expect(status).toContainText('Failed');
  await expect(status).toContainText('Collar unreachable');
  await expect(page.getByText('Static, intensity 4')).toBeVisible();

  const member = await createMember(server, owner);
  await member.call(commandEndpoints.createCommand, { body: { dogId: dog.id, kind: 'recall' } });
  await collar.sendDanger();
  await page.reload();
  await expect(page.getByText('Test Member · ')).toBeVisible();
  await expect(page.getByText('Static is off during Danger mode')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Static' })).toBeDisabled();
  await expectAccessibleScreen(page);
});
