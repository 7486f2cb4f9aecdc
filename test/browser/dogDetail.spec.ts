import { randomUUID } from 'node:crypto';

import { dogEndpoints } from '@roamwell/contracts/dogs';
import { fenceEndpoints } from '@roamwell/contracts/fences';
import { pauseEndpoints } from '@roamwell/contracts/pauses';

import { createMember } from '../support/accounts';
import { connectCollar } from '../support/mqttClients';
import { createFence, createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('fence feedback and a pause read as confirmed only after the collar acknowledges', async ({
  page,
  server,
  owner,
}) => {
  const { dog, collar: credentials } = await createPairedDog(server, owner);
  const collar = await connectCollar(server, credentials);
  await openApp(page, owner, `/dogs/${dog.id}`);
  const confirmedChip = page.getByText('Confirmed by the collar', { exact: true });
  await expect(page.getByText('Waiting for collar')).toHaveCount(2);
  await expect(confirmedChip).toBeHidden();
  await collar.acknowledgeConfig();
  await expect(confirmedChip).toBeVisible();

  await page.getByRole('button', { name: /Vibrate, intensity 3/ }).click();
  await page.getByRole('radio', { name: 'Static' }).click();
  await expect(page.getByText('banned in some regions')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Intensity' })).toHaveValue('1');
  await page.getByRole('slider', { name: 'Intensity' }).fill('6');
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Use Static at 6' }).click();
  await expect(page.getByText('Not on the collar yet')).toBeVisible();
  expect((await collar.acknowledgeConfig()).fenceFeedback).toEqual({
    kind: 'static',
    intensity: 6,
  });
  await expect(confirmedChip).toBeVisible();

  await collar.sendMessage({
    type: 'feedback',
    eventId: randomUUID(),
    ts: server.clock.getNow().toISOString(),
    source: 'fence',
    kind: 'tone',
  });
  await expect(page.getByText(/^At a fence · /)).toBeVisible();

  await page.getByRole('button', { name: 'Pause fences' }).click();
  await page.getByRole('radio', { name: '8 h' }).click();
  await page.getByRole('button', { name: 'Pause for 8 h' }).click();
  const pauseNotice = page.getByRole('alert').filter({ hasText: 'Paused by you' });
  await expect(pauseNotice).toContainText("The collar hasn't confirmed");
  expect((await collar.acknowledgeConfig()).pausedUntil).not.toBeNull();
  await expect(pauseNotice).toContainText('Confirmed by the collar');
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'End pause' }).click();
  const syncNotice = page.getByRole('alert').filter({ hasText: 'turning fences back on' });
  await expect(syncNotice).toBeVisible();
  expect((await collar.acknowledgeConfig()).pausedUntil).toBeNull();
  await expect(syncNotice).toBeHidden();
});

test('the owner retries a rejected config, edits the dog, releases the collar and deletes the dog', async ({
  page,
  server,
  owner,
}) => {
  const { dog, collar: credentials } = await createPairedDog(server, owner);
  const fence = await createFence(owner, { name: 'Orchard' });
  const collar = await connectCollar(server, credentials);
  await collar.acknowledgeConfig({ accepted: false, reason: 'Storage is full' });
  await openApp(page, owner, `/dogs/${dog.id}`);

  const rejectionNotice = page.getByRole('alert').filter({ hasText: 'Storage is full' });
  await rejectionNotice.getByRole('button', { name: 'Retry' }).click();
  await collar.acknowledgeConfig();
  await expect(page.getByText('Up to date')).toBeVisible();
  await owner.call(fenceEndpoints.deleteFence, { params: { id: fence.id } });
  await expect(page.getByRole('alert')).toContainText(
    'may still enforce the deleted fence Orchard',
  );

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Weight').fill('7 lb');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('3.2 kg')).toBeVisible();
  await page.getByRole('button', { name: /Vibrate, intensity 3/ }).click();
  await expect(page.getByRole('radio', { name: 'Static' })).toBeDisabled();
  await expect(page.getByText("Static isn't safe for dogs under 3.6 kg")).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Release' }).click();
  await page.getByRole('button', { name: 'Release collar' }).click();
  await expect(page.getByRole('button', { name: 'Pair a collar' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete dog' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  expect((await owner.call(dogEndpoints.listDogs)).items).toEqual([]);
});

test("a member can pause for up to 2 hours and sees none of the owner's controls", async ({
  page,
  server,
  owner,
}) => {
  const { dog } = await createPairedDog(server, owner);
  await owner.call(pauseEndpoints.startPause, {
    params: { id: dog.id },
    body: { durationMinutes: 480 },
  });
  await openApp(page, await createMember(server, owner), `/dogs/${dog.id}`);

  await expect(page.getByRole('alert').filter({ hasText: 'Paused by Test Owner' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Edit|Vibrate|Replace|Release|Delete/ }),
  ).toHaveCount(0);
  await page.getByRole('button', { name: 'End pause' }).click();
  await page.getByRole('button', { name: 'Pause fences' }).click();
  await expect(page.getByRole('radio')).toHaveText(['30 min', '2 h']);

  await page.goto(`/dogs/${dog.id}/edit`);
  await expect(page.getByText('Only the owner can do this')).toBeVisible();
});
