import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };
export type Pointer = Awaited<ReturnType<typeof createPointer>>;

const DRAG_STEP_COUNT = 8;
/** A touch released in motion is a fling, and Chromium drops the tap that follows one. */
const DRAG_REST_DURATION_MS = 100;

export function offsetPoint({ x, y }: Point, deltaX: number, deltaY: number): Point {
  return { x: x + deltaX, y: y + deltaY };
}

/** The page coordinates of the element's center, once it has stopped moving. */
export async function getCenter(locator: Locator): Promise<Point> {
  await (await locator.elementHandle())!.waitForElementState('stable');
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends trusted input events, so the browser does its own hit testing and click synthesis. */
export async function createPointer(page: Page, pointerType: 'mouse' | 'touch') {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const isTouch = pointerType === 'touch';

  async function moveTo(point: Point) {
    await (isTouch ? sendTouch('touchMove', [point]) : page.mouse.move(point.x, point.y));
  }
  async function pressAt(point: Point) {
    await (isTouch
      ? sendTouch('touchStart', [point])
      : moveTo(point).then(() => page.mouse.down()));
  }
  async function releasePress() {
    await (isTouch ? sendTouch('touchEnd', []) : page.mouse.up());
  }
  async function tapAt({ x, y }: Point) {
    await (isTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
  }
  async function moveBy(start: Point, deltaX: number, deltaY: number) {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      await moveTo(offsetPoint(start, deltaX * fraction, deltaY * fraction));
    }
    await setTimeout(DRAG_REST_DURATION_MS);
  }
  async function dragBy(start: Point, deltaX: number, deltaY: number) {
    await pressAt(start);
    await moveBy(start, deltaX, deltaY);
    await releasePress();
  }
  return { pressAt, moveTo, moveBy, releasePress, tapAt, dragBy };
}
