import { incidentEndpoints } from '@roamwell/contracts/incidents';

import { createFencedDog, sendFlightAndReturn } from './support/danger';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('the history points out a repeat location, and an incident has a replay and a review', async ({
  page,
  server,
  owner,
}) => {
  const { dog, collar } = await createFencedDog(server, owner);
  for (let index = 0; index < 2; index++) {
    const { eventId } = await sendFlightAndReturn(server, collar);
    await owner.call(incidentEndpoints.resumeFeedback, {
      params: { id: dog.id },
      body: { eventId },
    });
    server.clock.advanceTime(60_000);
  }
  await openApp(page, owner, `/dogs/${dog.id}`);
  await page.getByRole('button', { name: 'Incident history' }).click();
  await expect(page.getByText('2 incidents started here')).toBeVisible();
  await expectAccessibleScreen(page);
  await page
    .getByRole('button', { name: /Back inside.*3\d s · 2\d\d m · up to 32 km\/h/ })
    .first()
    .click();

  await page.getByRole('button', { name: 'Replay' }).click();
  const entries = page.getByTestId('timeline-entry');
  await expect(entries).toContainText([
    'Sudden sprint',
    'Left Yard',
    'Back inside Yard',
    'Test Owner tapped Resume',
    'Danger mode ended',
  ]);
  const getPinX = async () => (await page.getByTestId('playback-pin').boundingBox())!.x;
  const startX = await getPinX();
  await entries.nth(1).click();
  await expect.poll(getPinX).toBeGreaterThan(startX + 80);
  await page.getByRole('slider', { name: 'Time' }).fill('4');
  await expect.poll(getPinX).toBe(startX);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(getPinX).toBeGreaterThan(startX);
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Check for injuries' }).click();
  await page.getByRole('checkbox', { name: 'Limping' }).click();
  await expect(page.getByText('Talk to a vet today')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Trouble breathing' }).click();
  await expect(page.getByText('Call a vet now')).toBeInViewport();
  await expectAccessibleScreen(page);
  await page.getByRole('radio', { name: 'Loud noise' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Fireworks <b>next door</b>');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Cause: Loud noise')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Fireworks <b>next door</b>')).toBeVisible();
  await expect(page.getByTestId('vet-notice')).toContainText(/Call a vet now.*Find a vet/);
  await expectAccessibleScreen(page);
});

test('Danger mode reads as off only once the collar confirms, and the vet number is checked', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createFencedDog(server, owner);
  await openApp(page, owner, '/settings');
  await page.getByRole('button', { name: /Biscuit.*Turned on in the collar/ }).click();
  await page.getByRole('switch', { name: 'Lower fences in danger' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  const getVisibleText = (text: string) => page.getByText(text).filter({ visible: true });
  await expect(getVisibleText('Off once the collar confirms')).toBeVisible();
  expect(await collar.acknowledgeConfig()).toMatchObject({ dangerModeEnabled: false });
  await expect(getVisibleText('Turned off in the collar')).toBeVisible();

  const phoneRow = page.getByRole('button', { name: "Vet's phone number" });
  await phoneRow.click();
  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  await phoneField.fill('ask reception');
  await phoneField.press('Enter');
  await expect(page.getByText('Enter one phone number in digits')).toBeVisible();
  await phoneField.fill(' (555) 010-0199 ');
  await phoneField.press('Enter');
  await expect(phoneRow).toContainText('(555) 010-0199');
  await expectAccessibleScreen(page);

  await page.getByRole('button', { name: 'Incident history' }).click();
  await expect(page.getByText('No scares so far')).toBeVisible();
});
