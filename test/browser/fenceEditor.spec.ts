import type { Page } from '@playwright/test';

import type { TestAccount } from '../support/accounts';
import { createPolygon, createRectangle, getPosition } from '../support/coordinates';
import { createFence, listFences } from '../support/records';
import type { TestServer } from '../support/testServer';
import { pressButton } from './support/buttons';
import { drawVertices, getFenceRow, getFenceStatus, getVertexHandles } from './support/fences';
import { expect, expectAccessibleScreen, test } from './support/fixtures';
import { createLocatedDog, getPinPoint } from './support/liveMap';
import { openApp } from './support/openApp';
import { createPointer, getCenter, offsetPoint, type Point } from './support/pointer';

const REFERENCE_DISTANCE_M = 200;

/** Opens an empty editor. Two dogs' pins give the returned conversion from metres to the page. */
async function openCalibratedEditor(page: Page, server: TestServer, owner: TestAccount) {
  await createLocatedDog(server, owner, getPosition(0, 0), 'Biscuit');
  await createLocatedDog(server, owner, getPosition(REFERENCE_DISTANCE_M, 0), 'Pepper');
  await openApp(page, owner, '/fences/new');
  const [first, second] = await Promise.all(
    ['Biscuit', 'Pepper'].map(
      async (name) => (await page.getByRole('img', { name: `${name} on the map` }).boundingBox())!,
    ),
  );
  const origin = { x: first.x + first.width / 2, y: first.y + first.height };
  const pixelsPerMeter = (second.x + second.width / 2 - origin.x) / REFERENCE_DISTANCE_M;
  return ([eastM, northM]: number[]) =>
    offsetPoint(origin, eastM * pixelsPerMeter, -northM * pixelsPerMeter);
}

function getHighlightedLabels(page: Page) {
  return page
    .getByRole('img', { name: 'needs to be moved' })
    .evaluateAll((handles) => handles.map(({ ariaLabel }) => ariaLabel!.split(',')[0]));
}

async function getVertexPoints(page: Page) {
  return Promise.all((await getVertexHandles(page).all()).map(getCenter));
}

async function expectVertexPoints(page: Page, expectedPoints: Point[]) {
  await expect(getVertexHandles(page)).toHaveCount(expectedPoints.length);
  await expect
    .poll(() => getVertexPoints(page))
    .toEqual(
      expectedPoints.map(({ x, y }) => ({
        x: expect.closeTo(x, -0.5),
        y: expect.closeTo(y, -0.5),
      })),
    );
}

test('acceptance check 3: a fence of about 0.3 acres is refused and nothing is saved', async ({
  page,
  server,
  owner,
}) => {
  const convertToPage = await openCalibratedEditor(page, server, owner);
  await drawVertices(
    page,
    [
      [80, 0],
      [115, 0],
      [115, 35],
      [80, 35],
    ].map(convertToPage),
  );
  await expect(page.getByTestId('fence-area')).toHaveText(/^0\.(28|29|3|31) acres$/);
  await pressButton(page, 'Save');
  await expect(page.getByText('Fence must be 0.5–100,000 acres', { exact: true })).toBeVisible();
  await expect(page.getByText('use a beacon')).toBeVisible();
  await expectAccessibleScreen(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getVertexHandles(page)).toHaveCount(4);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Fences');
  await expect(page.getByText('No fences yet')).toBeVisible();
  expect(await listFences(owner)).toEqual([]);
});

test('acceptance check 4: a saved Safe fence shows Synced once the collar acknowledges it', async ({
  page,
  server,
  owner,
}) => {
  const { collar } = await createLocatedDog(server, owner, getPosition(50, 50));
  await openApp(page, owner);
  await pressButton(page, 'Draw fence');
  const dogPoint = await getCenter(page.getByRole('img', { name: 'Biscuit on the map' }));
  const offsets = [
    [-120, -100],
    [120, -100],
    [120, 140],
    [-120, 140],
  ];
  await drawVertices(
    page,
    offsets.map(([deltaX, deltaY]) => offsetPoint(dogPoint, deltaX, deltaY)),
  );
  await page.getByLabel('Fence name').fill('   ');
  await pressButton(page, 'Save');
  await expect(page.getByText('Give the fence a name')).toBeVisible();
  await page.getByLabel('Fence name').fill(' Back  field ');
  await pressButton(page, 'Save');

  await expect(getFenceStatus(page, 'Back field')).toHaveText('Syncing to collar…');
  const config = await collar.acknowledgeConfig();
  await expect(getFenceStatus(page, 'Back field')).toHaveText('Synced');
  const [fence] = await listFences(owner);
  expect(fence).toMatchObject({ name: 'Back field', type: 'safe', syncState: 'synced' });
  expect(config.fences).toMatchObject([{ id: fence.id, polygon: fence.polygon }]);
  await expectAccessibleScreen(page);
});

test('acceptance check 5: a Restricted fence partly outside its parent is blocked, with the vertices highlighted', async ({
  page,
  server,
  owner,
}) => {
  await createFence(owner, { name: 'Meadow', polygon: createRectangle(0, 120, 100, 200) });
  const parent = await createFence(owner);
  const convertToPage = await openCalibratedEditor(page, server, owner);
  await page.getByRole('radio', { name: 'Restricted' }).click();
  const points = [
    [20, 20],
    [130, 20],
    [130, 80],
    [20, 80],
  ].map(convertToPage);
  await drawVertices(page, points);
  await expect(page.getByText('Inside Yard', { exact: true })).toBeVisible();

  // The offending vertices are panned out of view first.
  const pointer = await createPointer(page, 'mouse');
  await pointer.dragBy({ x: 20, y: 200 }, 250, 0);
  await expect(getVertexHandles(page).nth(1)).not.toBeInViewport();
  await pressButton(page, 'Save');
  const message = page.getByText('This fence must be fully inside “Yard”');
  await expect(message).toBeVisible();
  expect(await getHighlightedLabels(page)).toEqual(['Corner 2', 'Corner 3']);
  for (const index of [1, 2])
    await expect(getVertexHandles(page).nth(index)).toBeInViewport({ ratio: 1 });
  expect(await listFences(owner)).toHaveLength(2);

  const deltaX = convertToPage([85, 0]).x - points[1].x;
  for (const index of [1, 2])
    await pointer.dragBy(await getCenter(getVertexHandles(page).nth(index)), deltaX, 0);
  await expect(message).toBeHidden();
  await pressButton(page, 'Save');
  await expect(getFenceStatus(page, 'Restricted area 1')).toHaveText('Syncing to collar…');
  expect((await listFences(owner)).at(-1)).toMatchObject({
    type: 'restricted',
    parentId: parent.id,
  });
});

test('refuses a Restricted fence whose vertices are inside its parent and whose edge is not', async ({
  page,
  server,
  owner,
}) => {
  const polygon = createPolygon([
    [0, 0],
    [200, 0],
    [200, 100],
    [100, 100],
    [100, 200],
    [0, 200],
  ]);
  await createFence(owner, { polygon });
  const convertToPage = await openCalibratedEditor(page, server, owner);
  await drawVertices(
    page,
    [
      [50, 50],
      [180, 80],
      [80, 180],
    ].map(convertToPage),
  );
  await page.getByRole('radio', { name: 'Restricted' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('This fence must be fully inside “Yard”')).toBeVisible();
  expect(await getHighlightedLabels(page)).toEqual(['Corner 2', 'Corner 3']);
  expect(await listFences(owner)).toHaveLength(1);
});

for (const pointerType of ['mouse', 'touch'] as const) {
  test(`tap, drag and long press do not conflict with a ${pointerType} pointer`, async ({
    page,
    owner,
  }) => {
    const fence = await createFence(owner);
    await openApp(page, owner, `/fences/${fence.id}`);
    await expect(getVertexHandles(page)).toHaveCount(4);
    const pointer = await createPointer(page, pointerType);
    const area = page.getByTestId('fence-area');
    const releaseHint = page.getByText('Let go to delete this corner');
    const [first, second, third, fourth] = await getVertexPoints(page);

    await pointer.tapAt(first);
    await expectVertexPoints(page, [first, second, third, fourth]);

    const movedSecond = offsetPoint(second, -48, 40);
    await pointer.pressAt(second);
    await pointer.moveBy(second, -48, 40);
    await expect(area).not.toHaveText('2.47 acres');
    await pointer.releasePress();
    await expectVertexPoints(page, [first, movedSecond, third, fourth]);

    await pointer.pressAt(third);
    await expect(releaseHint).toBeVisible();
    await pointer.releasePress();
    await expectVertexPoints(page, [first, movedSecond, fourth]);
    await pressButton(page, 'Undo');

    // A press that rests before it moves is still a drag.
    const movedThird = offsetPoint(third, 0, 48);
    await pointer.pressAt(third);
    await expect(releaseHint).toBeVisible();
    await pointer.moveBy(third, 0, 48);
    await pointer.releasePress();
    await expectVertexPoints(page, [first, movedSecond, movedThird, fourth]);

    const midpoint = await getCenter(page.getByTestId('edge-handle').first());
    await pointer.dragBy(midpoint, 0, 40);
    const tapPoint = offsetPoint(fourth, 70, -40);
    await pointer.tapAt(tapPoint);
    const points = [first, offsetPoint(midpoint, 0, 40), movedSecond, movedThird, tapPoint, fourth];
    await expectVertexPoints(page, points);

    const mapCenter = await getCenter(page.getByTestId('fence-map'));
    await pointer.pressAt(mapCenter);
    await pointer.moveBy(mapCenter, 32, 24);
    await expectVertexPoints(
      page,
      points.map((point) => offsetPoint(point, 32, 24)),
    );
    await pointer.releasePress();

    await page.mouse.move(mapCenter.x, mapCenter.y);
    await page.mouse.wheel(0, 240);
    await expect
      .poll(async () => {
        const zoomedPoints = await getVertexPoints(page);
        return zoomedPoints[0].y - zoomedPoints[5].y;
      })
      .toBeLessThan(0.8 * (first.y - fourth.y));

    const areaText = await area.innerText();
    await pressButton(page, 'Save');
    await expect(getFenceStatus(page, 'Yard')).toHaveText('No collar yet');
    await expect(getFenceRow(page, 'Yard')).toContainText(`Safe · ${areaText}`);
    expect((await listFences(owner))[0].polygon).toHaveLength(6);
  });
}

test('a fence can be drawn with the keyboard alone on a small screen', async ({
  page,
  server,
  owner,
}) => {
  await createLocatedDog(server, owner, getPosition(50, 50));
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, owner, '/fences/new');
  expect((await page.getByTestId('fence-map').boundingBox())!.height).toBeGreaterThan(568 / 2);
  const activateButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).press('Enter');

  await activateButton('Edit corners with buttons');
  await activateButton('Add square');
  await expect(page.getByTestId('fence-area')).toHaveText('1.01 acres');
  await activateButton('Add corner');
  await expect(page.getByText('Corner 2 of 5')).toBeVisible();
  await activateButton('Step size');
  await activateButton(/^Move .+ north$/);
  await expect(page.getByTestId('fence-area')).toHaveText(/^1\.(19|21) acres$/);
  await activateButton('Next corner');
  await activateButton('Delete this corner');
  await expect(page.getByText('Corner 2 of 4')).toBeVisible();
  await expectAccessibleScreen(page);
  await activateButton('Done');
  await page.getByRole('switch', { name: 'Enabled' }).press('Enter');
  await activateButton('Save');

  await expect(getFenceStatus(page, 'Safe area 1')).toHaveText('Syncing to collar…');
  expect(await listFences(owner)).toMatchObject([{ name: 'Safe area 1', enabled: false }]);
});

test('a new fence starts centered on the part of the map above the sheet', async ({
  page,
  server,
  owner,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await createLocatedDog(server, owner, getPosition(0, 0));
  await openApp(page, owner);
  await getPinPoint(page, 'Biscuit');
  await pressButton(page, 'Draw fence');

  const pinCenter = await getCenter(page.getByRole('img', { name: 'Biscuit on the map' }));
  const mapCenter = await getCenter(page.getByRole('region', { name: 'Map' }));
  expect(Math.abs(pinCenter.y - mapCenter.y)).toBeLessThan(40);
});
