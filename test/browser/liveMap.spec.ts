import { accountEndpoints } from '@roamwell/contracts/accounts';
import { alertEndpoints } from '@roamwell/contracts/alerts';

import { createMember } from '../support/accounts';
import { getPosition } from '../support/coordinates';
import { connectCollar } from '../support/mqttClients';
import { createDog, createFence, createPairedDog } from '../support/records';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import {
  createLocatedDog,
  getDogPin,
  getDogRow,
  getPinPoint,
  isTrailAt,
  panMap,
} from './support/liveMap';
import { openApp } from './support/openApp';
import { createPointer, getCenter } from './support/pointer';

test('acceptance check 1: a new account sees "Add your first dog" and no pins', async ({
  page,
  owner,
}) => {
  await openApp(page, owner);

  await expect(page.getByRole('button', { name: 'Add your first dog' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(page.getByTestId('dog-pin')).toHaveCount(0);
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Add your first dog' }).click();
  await expect(page).toHaveURL('/dogs/new');
});

test('acceptance check 2: a fix moves the pin within 5 s and resets the signal age', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  const { collar } = await createLocatedDog(server, owner, getPosition(30, 50));
  server.clock.advanceTime(30_000);
  await openApp(page, owner);
  const row = getDogRow(page, 'Biscuit');
  await expect(row).toContainText(/updated [345]\d s ago/);
  await expect(row).not.toHaveText((await row.textContent())!);
  const start = await getPinPoint(page, 'Biscuit');

  const { ts } = await collar.sendFix(getPosition(70, 50), { activityState: 'run' });

  await expect
    .poll(async () => (await getPinPoint(page, 'Biscuit')).x, { timeout: 5000 })
    .toBeGreaterThan(start.x + 50);
  await expect(row).toContainText(/updated \d s ago/);
  await expect(row).toContainText('Running');
  await collar.sendMessage({ type: 'collarStatus', ts, batteryPct: 64, charging: false });
  await expect(row.getByLabel('Battery 64%')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('acceptance check 6: an exit shows Outside and sends one push, also after a second exit', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  const { collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  await openApp(page, owner);
  const chip = page.getByTestId('dog-state');
  await expect(chip).toHaveText('Inside');

  await collar.sendFix(getPosition(190, 50), { accuracyM: 10 });
  await expect(chip).toHaveText('Outside');
  await expect(getDogPin(page, 'Biscuit')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => server.sentPushes.length).toBe(1);

  server.clock.advanceTime(20_000);
  await collar.sendFix(getPosition(50, 50), { accuracyM: 10 });
  await expect(chip).toHaveText('Inside');
  server.clock.advanceTime(20_000);
  await collar.sendFix(getPosition(150, 50), { accuracyM: 10 });
  await expect(chip).toHaveText('Outside');

  const { items } = await owner.call(alertEndpoints.listAlerts, { query: {} });
  expect(items.map(({ kind }) => kind)).toEqual(['fenceExit']);
  expect(server.sentPushes.map(({ alert }) => alert.kind)).toEqual(['fenceExit']);
});

test('lists dogs without a fix or a collar beside a located one', async ({
  page,
  server,
  owner,
}) => {
  await createLocatedDog(server, owner, getPosition(50, 50));
  await createPairedDog(server, owner, { name: 'Juniper' });
  const unpairedDog = await createDog(owner, { name: 'Moss' });
  await openApp(page, owner);

  await expect(page.getByTestId('dog-state')).toHaveText([
    'No fence yet',
    'Waiting for location',
    'Pair a collar',
  ]);
  await expect(page.getByTestId('dog-pin')).toHaveCount(1);

  await page.setViewportSize({ width: 320, height: 568 });
  // A locator action on a moving element scrolls the sheet's clipping box, which no finger can.
  const pointer = await createPointer(page, 'mouse');
  const expandButton = page.getByRole('button', { name: 'Show all dogs' });
  await expect(getDogRow(page, 'Moss')).not.toBeInViewport();
  await expect(getDogRow(page, 'Biscuit')).toBeInViewport({ ratio: 1 });
  await pointer.tapAt(await getCenter(expandButton));
  await expect(getDogRow(page, 'Moss')).toBeInViewport({ ratio: 1 });
  await pointer.tapAt(await getCenter(getDogRow(page, 'Moss').getByText('Moss')));
  await expect(page.getByTestId('dog-row').first()).toContainText('Moss');
  await expect(getDogRow(page, 'Moss')).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(page);

  // A drag that starts on a button moves the sheet and does not press the button.
  await pointer.dragBy(await getCenter(page.getByRole('button', { name: 'Draw fence' })), 0, 150);
  await expect(getDogRow(page, 'Moss').getByText('Moss')).not.toBeInViewport();
  await page.getByRole('button', { name: 'Pair collar' }).click();
  await expect(page).toHaveURL(`/dogs/${unpairedDog.id}/pair`);
});

test('frames a fence and dogs on both sides of the antimeridian', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner, {
    polygon: [
      [-16.801, 179.999],
      [-16.801, -179.999],
      [-16.799, -179.999],
      [-16.799, 179.999],
    ],
  });
  const { collar } = await createLocatedDog(server, owner, { lat: -16.8, lng: 179.9992 });
  await createLocatedDog(server, owner, { lat: -16.8, lng: -179.9992 }, 'Juniper');
  await openApp(page, owner);

  await expect(page.getByTestId('dog-state')).toHaveText(['Inside', 'Inside']);
  await expect
    .poll(
      async () => (await getPinPoint(page, 'Juniper')).x - (await getPinPoint(page, 'Biscuit')).x,
    )
    .toBeGreaterThan(150);
  await expect(getDogPin(page, 'Biscuit')).toBeInViewport({ ratio: 1 });
  await expect(getDogPin(page, 'Juniper')).toBeInViewport({ ratio: 1 });

  const start = await getPinPoint(page, 'Biscuit');
  await collar.sendFix({ lat: -16.8, lng: -179.9995 });
  await expect.poll(() => isTrailAt(page, { ...start, x: start.x + 60 })).toBe(true);
  expect(await isTrailAt(page, { ...start, x: start.x - 20 })).toBe(false);
});

test('follows a linked dog from another household until the map is panned', async ({
  page,
  server,
  owner,
}) => {
  const member = await createMember(server, owner);
  const { households } = await member.call(accountEndpoints.getAccount);
  const householdId = households.find(({ role }) => role === 'owner')!.id;
  await createLocatedDog(server, owner, getPosition(5000, 0), 'Moss');
  const referenceDog = await createPairedDog(server, member, { householdId });
  const linkedDog = await createPairedDog(server, member, { householdId, name: 'Juniper' });
  await (await connectCollar(server, referenceDog.collar)).sendFix(getPosition(0, 0));
  const collar = await connectCollar(server, linkedDog.collar);
  await collar.sendFix(getPosition(40, 0));
  const getPinX = async (name: string) => (await getPinPoint(page, name)).x;
  const centerX = page.viewportSize()!.width / 2;

  await openApp(page, member, `/?dogId=${linkedDog.dog.id}`);
  await expect(page.getByRole('button', { name: 'Stop following Juniper' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Recall Juniper' })).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(() => getPinX('Biscuit')).toBeLessThan(centerX - 20);
  const referenceX = await getPinX('Biscuit');

  await collar.sendFix(getPosition(100, 0));
  await expect.poll(() => getPinX('Biscuit')).toBeLessThan(referenceX - 50);
  await expect.poll(() => getPinX('Juniper')).toBeCloseTo(centerX, -1);

  await panMap(page, 30);
  await expect(page.getByRole('button', { name: 'Follow Juniper' })).toBeVisible();
  const [pannedReferenceX, pannedX] = [await getPinX('Biscuit'), await getPinX('Juniper')];
  await collar.sendFix(getPosition(20, 0));
  await expect.poll(() => getPinX('Juniper')).toBeLessThan(pannedX - 50);
  expect(await getPinX('Biscuit')).toBeLessThan(pannedReferenceX + 30);

  const pinPoint = await getPinPoint(page, 'Juniper');
  await page.getByRole('button', { name: 'Details for Juniper' }).click();
  await expect(page).toHaveURL(`/dogs/${linkedDog.dog.id}`);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getDogRow(page, 'Juniper')).toBeInViewport({ ratio: 1 });
  expect(await getPinPoint(page, 'Juniper')).toEqual(pinPoint);
});

test('breaks the trail at a gap and closes it after a backfill', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner);
  const { collar, fix } = await createLocatedDog(server, owner, getPosition(10, 50));
  server.clock.advanceTime(150_000);
  await openApp(page, owner);
  await expect(getDogRow(page, 'Biscuit')).toContainText(/No signal · last good location \d/);

  await collar.sendFix(getPosition(50, 90), { accuracyM: 60 });
  await expect(getDogRow(page, 'Biscuit')).toContainText('Weak GPS');
  await collar.sendFix(getPosition(90, 50));
  await expect(getDogRow(page, 'Biscuit')).not.toContainText('Weak GPS');
  const end = await getPinPoint(page, 'Biscuit');
  const gapPoint = { ...end, x: end.x - 90 };
  expect(await isTrailAt(page, gapPoint)).toBe(false);

  const fixes = [1, 2, 3].map((step) => ({
    ...fix,
    ...getPosition(10 + 20 * step, 50),
    ts: new Date(Date.parse(fix.ts) + 45_000 * step).toISOString(),
  }));
  await collar.sendMessage({ type: 'fixBatch', fixes });
  await expect.poll(() => isTrailAt(page, gapPoint)).toBe(true);
});

test('works with location denied, and gives distance and direction once it is allowed', async ({
  page,
  context,
  server,
  owner,
}) => {
  await createLocatedDog(server, owner, getPosition(100, 100));
  await context.grantPermissions([]);
  await openApp(page, owner);

  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByText('Location is off for Roamwell')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your location' })).toHaveCount(0);
  await expect(getDogPin(page, 'Biscuit')).toBeInViewport();

  async function movePhone(eastM: number, northM: number) {
    const { lat, lng } = getPosition(eastM, northM);
    await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 8 });
  }
  await movePhone(0, 0);
  await context.grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
  await expect(getDogRow(page, 'Biscuit')).toContainText('141 m northeast of you');
  await movePhone(102, 100);
  await expect(getDogRow(page, 'Biscuit')).toContainText('Near you');
});
