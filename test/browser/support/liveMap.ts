import type { Locator, Page } from '@playwright/test';
import type { Position } from '@roamwell/domain/geometry';

import type { TestAccount } from '../../support/accounts';
import { connectCollar } from '../../support/mqttClients';
import { createPairedDog } from '../../support/records';
import type { TestServer } from '../../support/testServer';
import type { Point } from './pointer';

/** A paired dog whose collar has acknowledged its config and sent one fix. */
export async function createLocatedDog(
  server: TestServer,
  owner: TestAccount,
  position: Position,
  name = 'Biscuit',
) {
  const { dog, collar: credentials } = await createPairedDog(server, owner, { name });
  const collar = await connectCollar(server, credentials);
  await collar.acknowledgeConfig();
  return { dog, collar, fix: await collar.sendFix(position) };
}

export function getDogRow(page: Page, name: string) {
  return page.getByTestId('dog-row').filter({ hasText: name });
}

export function getDogPin(page: Page, name: string) {
  return page.getByRole('button', { name: `${name} on the map` });
}

/** The page coordinates of the pin's tip, once it has stopped moving. */
export async function getPinTip(locator: Locator): Promise<Point> {
  const pin = (await locator.elementHandle())!;
  await pin.waitForElementState('stable');
  const { x, y, width, height } = (await pin.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height) };
}

export function getPinPoint(page: Page, name: string): Promise<Point> {
  return getPinTip(getDogPin(page, name));
}

/** True when the trail's orange is drawn within 3 px of `point`. */
export function isTrailAt(page: Page, point: Point): Promise<boolean> {
  return page
    .getByRole('region', { name: 'Map' })
    .locator('.leaflet-overlay-pane canvas')
    .evaluate((canvas: HTMLCanvasElement, { x, y }) => {
      const { left, top } = canvas.getBoundingClientRect();
      // Chromium logs a warning after repeated reads from the map's own context.
      const context = new OffscreenCanvas(7, 7).getContext('2d')!;
      context.drawImage(canvas, Math.round(left - x + 3), Math.round(top - y + 3));
      const { data } = context.getImageData(0, 0, 7, 7);
      return data.some((red, index) => index % 4 === 0 && red > 220 && data[index + 2] < 110);
    }, point);
}

/** True when the map has drawn any fence, circle or trail. */
export function hasMapShapes(page: Page): Promise<boolean> {
  return page.locator('.leaflet-overlay-pane canvas').evaluateAll((canvases: HTMLCanvasElement[]) =>
    canvases.some((canvas) => {
      const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d')!;
      context.drawImage(canvas, 0, 0);
      return context.getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean);
    }),
  );
}

/** Drags the map from its left edge, where no control or framed pin is. */
export async function panMap(page: Page, distancePx: number): Promise<void> {
  const { x, y } = (await page.getByRole('region', { name: 'Map' }).boundingBox())!;
  await page.mouse.move(x + 10, y + 150);
  await page.mouse.down();
  await page.mouse.move(x + 10 + distancePx, y + 150, { steps: 5 });
  await page.mouse.up();
}
